import type { DeviceSnapshot } from './deviceSnapshot';

/** Returns the end of the valve's latest run, or 0 if it has had none. */
export function getRunDeadlineMs({ valveCloseAt }: Pick<DeviceSnapshot, 'valveCloseAt'>): number {
  return valveCloseAt === null ? 0 : Date.parse(valveCloseAt);
}

/**
 * Returns the time since which an open valve should be closed, or null for a closed valve or another device.
 * A valve that opened without a command has no run time, so it is due when it opens.
 */
export function getValveDeadlineMs({
  type,
  reported,
  valveCloseAt,
}: Pick<DeviceSnapshot, 'type' | 'reported' | 'valveCloseAt'>): number | null {
  if (type !== 'sprinkler' || reported?.on !== true) return null;
  const openedAtMs = reported.switchedAtMs ?? reported.onlineSinceMs;
  return Math.max(openedAtMs, getRunDeadlineMs({ valveCloseAt }));
}
