import type { Command, CommandSource } from '../schemas/command';
import type { Device } from '../schemas/device';
import type { ReportedState } from './reportedState';

export interface MaintenanceLock {
  note: string;
  lockedBy: string;
  lockedByName: string;
  lockedAt: string;
  stopConfirmed: boolean;
}

/** The part of a device that commands change. */
export interface DeviceControl {
  pendingCommand: Command | null;
  /** The latest command if it timed out, kept to recognize that the device applied it late. */
  timedOutCommand: Command | null;
  overrideUntil: string | null;
  overrideByName: string | null;
  valveCloseAt: string | null;
  maintenanceLock: MaintenanceLock | null;
  /** The latest stop command of a maintenance lock. It starts no override, even if it is acked after the unlock. */
  lockStopId: string | null;
  /** The source of the last applied command that set the device running; null after an applied stop. */
  startedBy: CommandSource | null;
  /** Consecutive program commands that failed or timed out while the device was online. */
  programFailureCount: number;
}

/** Everything that is stored about a device. The rules read it; `deriveDevice` gives the API record. */
export interface DeviceSnapshot extends Omit<Device, 'state' | 'maintenanceLock'>, DeviceControl {
  reported: ReportedState | null;
}

/** Returns only the control fields of `source`, with the initial value for each absent one. */
export function extractDeviceControl(source: Partial<DeviceControl>): DeviceControl {
  return {
    pendingCommand: source.pendingCommand ?? null,
    timedOutCommand: source.timedOutCommand ?? null,
    overrideUntil: source.overrideUntil ?? null,
    overrideByName: source.overrideByName ?? null,
    valveCloseAt: source.valveCloseAt ?? null,
    maintenanceLock: source.maintenanceLock ?? null,
    lockStopId: source.lockStopId ?? null,
    startedBy: source.startedBy ?? null,
    programFailureCount: source.programFailureCount ?? 0,
  };
}
