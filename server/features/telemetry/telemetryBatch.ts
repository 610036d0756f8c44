import type { StateChange } from '@fanstead/domain/commands/commandLifecycle';
import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import { extractReadingValues } from '@fanstead/domain/devices/readingValues';
import type { ReadingValues } from '@fanstead/domain/devices/readingValues';
import { applyReport, isErrorOnlyReport } from '@fanstead/domain/devices/reportedState';
import type { ControllerIdentity, DeviceReport } from '../../mqtt/drivers/driver';
import type { CompanyDevices } from '../devices/deviceCache';

export interface ReceivedReport extends DeviceReport {
  controller: ControllerIdentity;
  receivedAtMs: number;
  /** The receive time in microseconds, made unique so that two readings in one millisecond are both stored. */
  readingTimeUs: number;
}

export interface NewReading {
  device: DeviceSnapshot;
  timeUs: number;
  values: ReadingValues;
}

export type NewState = Pick<DeviceSnapshot, 'id' | 'companyId' | 'reported'>;

export interface DeviceStateChange extends StateChange {
  device: DeviceSnapshot;
}

/** Everything that one batch of reports writes. */
export interface TelemetryBatch {
  readings: NewReading[];
  stateChanges: DeviceStateChange[];
  /** The state of each device after its last report in the batch. */
  statesByDeviceId: Map<string, NewState>;
  /** Devices without a controller, each with the first one that reported it. */
  claimsByDeviceId: Map<string, ControllerIdentity>;
  /** Live reports that match no device, or a device of another controller. */
  discoveries: ReceivedReport[];
}

function addLiveReport(batch: TelemetryBatch, device: DeviceSnapshot, received: ReceivedReport): void {
  const { id, companyId } = device;
  const { report, receivedAtMs, readingTimeUs } = received;
  const previous = (batch.statesByDeviceId.get(id) ?? device).reported;
  const current = isErrorOnlyReport(report) ? previous : applyReport(previous, report, receivedAtMs);
  if (current === null) return;
  batch.stateChanges.push({ device, report, receivedAtMs, previous, current });
  batch.statesByDeviceId.set(id, { id, companyId, reported: current });
  const values = extractReadingValues(device, report, current);
  if (values) batch.readings.push({ device, timeUs: readingTimeUs, values });
}

function addHistoryReport(
  batch: TelemetryBatch,
  device: DeviceSnapshot,
  { report, receivedAtMs }: ReceivedReport,
  retentionMs: number,
): void {
  const timeMs = Date.parse(report.ts ?? '');
  const isWithinRetention = timeMs <= receivedAtMs && timeMs >= receivedAtMs - retentionMs;
  const values = extractReadingValues(device, report, applyReport(null, report, timeMs));
  if (isWithinRetention && values) batch.readings.push({ device, timeUs: timeMs * 1_000, values });
}

/** Returns the id of the device's controller. A device without one is claimed by the first `reporter`. */
function resolveControllerId(batch: TelemetryBatch, device: DeviceSnapshot, reporter: ControllerIdentity): string {
  if (device.controllerId !== null) return device.controllerId;
  const controller = batch.claimsByDeviceId.get(device.id) ?? reporter;
  batch.claimsByDeviceId.set(device.id, controller);
  return controller.id;
}

/** Applies the reports in order. The devices are not modified. */
export function createTelemetryBatch(
  devicesByCompanyId: Map<string, CompanyDevices>,
  reports: ReceivedReport[],
  retentionMs: number,
): TelemetryBatch {
  const batch: TelemetryBatch = {
    readings: [],
    stateChanges: [],
    statesByDeviceId: new Map(),
    claimsByDeviceId: new Map(),
    discoveries: [],
  };
  for (const received of reports) {
    const { controller, hardwareId, report } = received;
    const device = devicesByCompanyId.get(controller.companyId)?.byHardwareId.get(hardwareId);
    if (!device || resolveControllerId(batch, device, controller) !== controller.id) {
      if (!report.ts) batch.discoveries.push(received);
    } else if (report.ts) {
      addHistoryReport(batch, device, received, retentionMs);
    } else {
      addLiveReport(batch, device, received);
    }
  }
  return batch;
}
