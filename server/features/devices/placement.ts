import { DomainError, requireRecord } from '@fanstead/domain/errors';
import type { Floor } from '@fanstead/domain/schemas/barn';
import type { Device } from '@fanstead/domain/schemas/device';

type Placement = Pick<Device, 'barnId' | 'floorId' | 'posX' | 'posY'>;

export function createEmptyPlacement(barnId: string): Placement {
  return { barnId, floorId: null, posX: null, posY: null };
}

/** A position is valid only on its floor, and a floor only in its barn. */
function getRetainedPlacement(current: Placement, change: Partial<Placement>): Placement {
  const { barnId = current.barnId, floorId = current.floorId } = change;
  return barnId === current.barnId && floorId === current.floorId ? current : createEmptyPlacement(barnId);
}

/** Applies `change` to `current` and validates the result against the company's `floors`. */
export function resolvePlacement(current: Placement, change: Partial<Placement>, floors: Floor[]): Placement {
  const { barnId, floorId, posX, posY } = { ...getRetainedPlacement(current, change), ...change };
  if ((posX === null) !== (posY === null)) {
    const message = `posX and posY must be set together, received ${posX} and ${posY}`;
    throw new DomainError('invalidRequest', message, { field: posX === null ? 'posX' : 'posY' });
  }
  // Every barn has a floor.
  const firstFloor = requireRecord(
    floors.find((floor) => floor.barnId === barnId),
    'barn',
    barnId,
  );
  if (floorId === null) return { barnId, floorId: posX === null ? null : firstFloor.id, posX, posY };

  const floor = requireRecord(
    floors.find(({ id }) => id === floorId),
    'floor',
    floorId,
  );
  if (floor.barnId !== barnId) {
    throw new DomainError('barnMismatch', `floor ${floorId} is not in barn ${barnId}`, { name: floor.label });
  }
  return { barnId, floorId, posX, posY };
}
