import type { Device } from '@fanstead/domain/schemas/device';
import { MAX_SCALE, type Position, type Size } from './planGeometry';

export const MARKER_SIZE = 30;
const COMPACT_MARKER_SIZE = 20;
const MAX_FULL_SIZE_MARKER_COUNT = 40;
const LABEL_SIZE: Size = { width: 48, height: 15 };

export type PlacedDevice = Device & Position;

export function selectPlacedDevices(devices: Device[], floorId: string): PlacedDevice[] {
  return devices.filter((device): device is PlacedDevice => device.floorId === floorId && device.posX !== null);
}

export function selectUnplacedDevices(devices: Device[]): Device[] {
  return devices.filter(({ posX }) => posX === null);
}

/** In points, at every scale. */
export function getMarkerSize(markerCount: number): number {
  return markerCount > MAX_FULL_SIZE_MARKER_COUNT ? COMPACT_MARKER_SIZE : MARKER_SIZE;
}

/** Returns for each position whether the label below its marker is clear of the other markers and labels. */
export function calculateLabelVisibility(positions: Position[], plan: Size, scale: number): boolean[] {
  const markerSize = getMarkerSize(positions.length);

  function isLabelCovered(position: Position, other: Position): boolean {
    const distanceX = Math.abs(other.posX - position.posX) * plan.width * scale;
    const offsetY = (other.posY - position.posY) * plan.height * scale;
    const overlapsLabel = distanceX < LABEL_SIZE.width && Math.abs(offsetY) < LABEL_SIZE.height;
    const overlapsMarker =
      distanceX < (LABEL_SIZE.width + markerSize) / 2 && offsetY > 0 && offsetY < markerSize + LABEL_SIZE.height;
    return other !== position && (overlapsLabel || overlapsMarker);
  }

  return positions.map(
    (position) => scale === MAX_SCALE || !positions.some((other) => isLabelCovered(position, other)),
  );
}
