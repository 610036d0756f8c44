import type { DeviceSnapshot, MaintenanceLock } from '../devices/deviceSnapshot';
import { isOnline } from '../devices/deviceState';
import { getValveDeadlineMs } from '../devices/valveDeadlines';
import type { StateChange } from './commandLifecycle';
import type { CommandInput } from './issueCommand';

/** The source is `user`, so that a gateway's fallback never starts the device either. */
export function createLockStop(lock: MaintenanceLock): CommandInput {
  const issuer = { id: lock.lockedBy, name: lock.lockedByName };
  return { request: { action: 'off' }, source: 'user', issuer, isLockStop: true };
}

/**
 * A locked device is stopped again while it reports on or has not confirmed a stop,
 * and after an offline period, in which its controller may have been reinstalled.
 */
export function requiresLockStop(
  { maintenanceLock, pendingCommand }: DeviceSnapshot,
  { previous, current }: StateChange,
): boolean {
  if (maintenanceLock === null || pendingCommand !== null) return false;
  const wasOffline = current.onlineSinceMs !== previous?.onlineSinceMs;
  return current.on === true || !maintenanceLock.stopConfirmed || wasOffline;
}

/** A valve that is open at or after its deadline is closed by the server. */
export function requiresValveStop(device: DeviceSnapshot, nowMs: number): boolean {
  const deadlineMs = getValveDeadlineMs(device);
  return deadlineMs !== null && nowMs >= deadlineMs && device.pendingCommand === null && isOnline(device, nowMs);
}
