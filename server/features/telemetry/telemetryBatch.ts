import type { StateChange } from '@fanstead/domain/commands/commandLifecycle';
import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import { extractReadingValues } from '@fanstead/domain/devices/readingValues';
import type { ReadingValues } from '@fanstead/domain/devices/readingValues';
import { applyReport, isErrorOnlyReport } from '@fanstead/domain/devices/reportedState';
import type { ControllerIdentity, DeviceReport } from '../../mqtt/drivers/driver';
import type { DeviceCache } from './deviceCache';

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

export interface DeviceStateChange extends StateChange {
  device: DeviceSnapshot;
}

/** Everything that one batch of reports writes. */
export interface TelemetryBatch {
  readings: NewReading[];
  stateChanges: DeviceStateChange[];
  /** Devices that a controller reported for the first time. */
  claimedDevices: DeviceSnapshot[];
  /** Live reports that match no device, or a device of another controller. */
  discoveries: ReceivedReport[];
}

function addLiveReport(batch: TelemetryBatch, device: DeviceSnapshot, received: ReceivedReport): void {
  const { report, receivedAtMs, readingTimeUs } = received;
  const current = isErrorOnlyReport(report) ? device.reported : applyReport(device.reported, report, receivedAtMs);
  if (current === null) return;
  batch.stateChanges.push({ device, report, receivedAtMs, previous: device.reported, current });
  device.reported = current;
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

/** Applies the reports, in order, to the cached devices. If the batch is not committed, invalidate their companies. */
export function applyReports(deviceCache: DeviceCache, reports: ReceivedReport[], retentionMs: number): TelemetryBatch {
  const batch: TelemetryBatch = { readings: [], stateChanges: [], claimedDevices: [], discoveries: [] };
  for (const received of reports) {
    const { controller, hardwareId, report } = received;
    const device = deviceCache.findDevice(controller.companyId, hardwareId);
    if (device?.controllerId === null) {
      device.controllerId = controller.id;
      batch.claimedDevices.push(device);
    }
    if (device?.controllerId !== controller.id) {
      if (!report.ts) batch.discoveries.push(received);
    } else if (report.ts) {
      addHistoryReport(batch, device, received, retentionMs);
    } else {
      addLiveReport(batch, device, received);
    }
  }
  return batch;
}
