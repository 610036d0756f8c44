import type { Device } from '@fanstead/domain/schemas/device';
import type { DevicePosition } from '@fanstead/domain/schemas/deviceSetup';
import type { MarkerPosition, Position } from './planGeometry';

/** Returns the last edited position of each of `devices`. A device that was deleted meanwhile must not fail the save. */
export function mergeEdits(edits: DevicePosition[][], devices: Device[]): DevicePosition[] {
  const positionsByDeviceId = new Map(edits.flat().map((position) => [position.deviceId, position]));
  return devices.flatMap(({ id }) => positionsByDeviceId.get(id) ?? []);
}

export function applyPositions(devices: Device[], floorId: string, positions: DevicePosition[]): Device[] {
  const positionsByDeviceId = new Map(positions.map(({ deviceId, ...position }) => [deviceId, position]));
  return devices.map((device) => {
    const position = positionsByDeviceId.get(device.id);
    return position ? { ...device, ...position, floorId } : device;
  });
}

/** Spaces the devices evenly, the first at `start` and the last at `end`. */
export function distributeAlongRow(deviceIds: string[], start: Position, end: Position): MarkerPosition[] {
  const intervalCount = Math.max(deviceIds.length - 1, 1);
  return deviceIds.map((deviceId, index) => ({
    deviceId,
    // Unlike `start + fraction * (end - start)`, a weighted mean cannot round to a value outside 0..1.
    posX: (start.posX * (intervalCount - index) + end.posX * index) / intervalCount,
    posY: (start.posY * (intervalCount - index) + end.posY * index) / intervalCount,
  }));
}

/** Returns the unplaced device `firstId` and the unplaced devices of its type that follow it in name order. */
export function getRowCandidates(unplacedDevices: Device[], firstId: string | null): Device[] {
  const first = unplacedDevices.find(({ id }) => id === firstId);
  if (first === undefined) return [];
  return unplacedDevices.slice(unplacedDevices.indexOf(first)).filter(({ type }) => type === first.type);
}
