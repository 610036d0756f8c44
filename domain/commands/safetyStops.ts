import type { DeviceSnapshot, MaintenanceLock } from '../devices/deviceSnapshot';
import { isOnline } from '../devices/deviceState';
import { getValveDeadlineMs } from '../devices/faults';
import type { CommandInput } from './issueCommand';

/** The source is `user`, so that a gateway's fallback never starts the device either. */
export function createLockStop(lock: MaintenanceLock): CommandInput {
  return { request: { action: 'off' }, source: 'user', issuer: { id: lock.lockedBy, name: lock.lockedByName } };
}

/** A locked device is stopped again while it reports on or has not confirmed a stop. */
export function requiresLockStop({ maintenanceLock, pendingCommand, reported }: DeviceSnapshot): boolean {
  if (maintenanceLock === null || pendingCommand !== null) return false;
  return reported?.on === true || !maintenanceLock.stopConfirmed;
}

/** A valve that is open at or after its deadline is closed by the server. */
export function requiresValveStop(device: DeviceSnapshot, nowMs: number): boolean {
  const deadlineMs = getValveDeadlineMs(device);
  return deadlineMs !== null && nowMs >= deadlineMs && device.pendingCommand === null && isOnline(device, nowMs);
}
