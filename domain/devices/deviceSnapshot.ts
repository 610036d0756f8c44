import type { CommandSource } from '../schemas/command';
import type { Device } from '../schemas/device';
import type { ReportedState } from './reportedState';

export interface MaintenanceLock {
  note: string;
  lockedBy: string;
  lockedByName: string;
  lockedAt: string;
  stopConfirmed: boolean;
}

/** Everything that is stored about a device. The rules read it; `deriveDevice` gives the API record. */
export interface DeviceSnapshot extends Omit<Device, 'state' | 'maintenanceLock'> {
  reported: ReportedState | null;
  maintenanceLock: MaintenanceLock | null;
  /** The source of the last applied command that set the device running; null after an applied stop. */
  startedBy: CommandSource | null;
  /** Consecutive program commands that failed or timed out while the device was online. */
  programFailureCount: number;
}
