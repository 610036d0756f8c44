import { deriveDeviceState } from '@fanstead/domain/devices/deviceState';
import { sanitizeReport } from '@fanstead/domain/devices/sanitizeReport';
import { DAY_MS } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import { createBatchQueue } from '../../database/batchQueue';
import { isForeignKeyViolation } from '../../database/errors';
import type { ControllerIdentity, DeviceReport } from '../../mqtt/drivers/driver';
import { saveDiscoveries } from './discoveryRepository';
import { createPartitionCache } from './partitionCache';
import { claimDevices, saveTelemetry } from './repository';
import { applyReports } from './telemetryBatch';
import type { ReceivedReport, TelemetryBatch } from './telemetryBatch';

const MAX_ATTEMPT_COUNT = 3;

export interface Ingest {
  /** Resolves after the commit of the reports. Rejects when they could not be stored. */
  submitReports(controller: ControllerIdentity, reports: DeviceReport[]): Promise<void>;
  waitUntilIdle(): Promise<unknown>;
}

export function createIngest(context: ServerContext): Ingest {
  const { config, database, clock, logger, deviceCache, realtime } = context;
  const partitionCache = createPartitionCache(database);
  const queue = createBatchQueue(processReports);
  let lastReceivedAtMs = 0;
  let offsetUs = 0;

  async function saveBatch(batch: TelemetryBatch): Promise<void> {
    await partitionCache.ensurePartitions(batch.readings.map(({ timeUs }) => timeUs / 1_000));
    for (const companyId of await claimDevices(database, batch.claimedDevices))
      deviceCache.invalidateCompany(companyId);
    for (const companyId of await saveDiscoveries(database, batch.discoveries)) {
      realtime.publishRecordsChanged(companyId, ['discovered-devices']);
    }
    await saveTelemetry(database, batch.readings, [...new Set(batch.stateChanges.map(({ device }) => device))]);
  }

  async function storeReports(reports: ReceivedReport[], attemptNumber = 1): Promise<TelemetryBatch> {
    const companyIds = new Set(reports.map(({ controller }) => controller.companyId));
    try {
      if (!context.databaseLock.isHeld()) throw new Error('the database lock is not held');
      await deviceCache.loadCompanies(companyIds);
      const batch = applyReports(deviceCache, reports, config.READING_RETENTION_DAYS * DAY_MS);
      await saveBatch(batch);
      return batch;
    } catch (error) {
      companyIds.forEach(deviceCache.invalidateCompany);
      // A device or controller was deleted after it was cached. That must not fail the other reports.
      if (isForeignKeyViolation(error) && attemptNumber < MAX_ATTEMPT_COUNT) {
        return storeReports(reports, attemptNumber + 1);
      }
      logger.error({ err: error, reportCount: reports.length }, 'reports not stored');
      throw error;
    }
  }

  async function processReports(reports: ReceivedReport[]): Promise<void> {
    const { stateChanges } = await storeReports(reports);
    for (const { device, current, receivedAtMs } of stateChanges) {
      const state = deriveDeviceState({ ...device, reported: current }, receivedAtMs);
      if (state) realtime.publishDeviceState(device.companyId, device.barnId, state);
    }
    context.dispatcher.handleStateChanges(stateChanges);
  }

  function createReceivedReport(controller: ControllerIdentity, { hardwareId, report }: DeviceReport): ReceivedReport {
    const receivedAtMs = clock.getTimeMs();
    offsetUs = receivedAtMs === lastReceivedAtMs ? offsetUs + 1 : 0;
    lastReceivedAtMs = receivedAtMs;
    const readingTimeUs = receivedAtMs * 1_000 + offsetUs;
    return { controller, hardwareId, report: sanitizeReport(report), receivedAtMs, readingTimeUs };
  }

  return {
    submitReports: (controller, reports) =>
      queue.addItems(reports.map((report) => createReceivedReport(controller, report))),
    waitUntilIdle: queue.waitUntilIdle,
  };
}
