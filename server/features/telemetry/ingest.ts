import { groupByKey } from '@fanstead/domain/collections';
import { convertReportedState } from '@fanstead/domain/devices/deviceState';
import { sanitizeReport } from '@fanstead/domain/devices/sanitizeReport';
import { DAY_MS } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import { createBatchQueue } from '../../database/batchQueue';
import { isForeignKeyViolation } from '../../database/errors';
import type { ControllerIdentity, DeviceReport } from '../../mqtt/drivers/driver';
import { saveDiscoveries } from './discoveryRepository';
import { createPartitionCache } from './partitionCache';
import { claimDevices, saveTelemetry } from './repository';
import { createTelemetryBatch } from './telemetryBatch';
import type { ReceivedReport, TelemetryBatch } from './telemetryBatch';

const MAX_ATTEMPT_COUNT = 3;

export interface Ingest {
  /** Resolves after the commit of the reports. Rejects when they could not be stored. */
  submitReports(controller: ControllerIdentity, reports: DeviceReport[]): Promise<unknown>;
  waitUntilIdle(): Promise<unknown>;
}

export function createIngest(context: ServerContext): Ingest {
  const { config, database, clock, logger, deviceCache, realtime } = context;
  const partitionCache = createPartitionCache(database);
  const queue = createBatchQueue(storeReports, announceStateChanges);
  let lastReceivedAtMs = 0;
  let offsetUs = 0;

  async function saveBatch({
    readings,
    statesByDeviceId,
    claimsByDeviceId,
    discoveries,
  }: TelemetryBatch): Promise<void> {
    const states = [...statesByDeviceId.values()];
    await partitionCache.ensurePartitions(readings.map(({ timeUs }) => timeUs / 1_000));
    const claimedDevices = await claimDevices(database, claimsByDeviceId);
    for (const companyId of await saveDiscoveries(database, discoveries)) {
      realtime.publishRecordsChanged(companyId, ['discovered-devices']);
    }
    await saveTelemetry(database, readings, states);
    for (const [companyId, updates] of groupByKey([...claimedDevices, ...states], (update) => update.companyId)) {
      await deviceCache.updateDevices(companyId, updates);
    }
  }

  async function storeReports(reports: ReceivedReport[], attemptNumber = 1): Promise<TelemetryBatch> {
    const companyIds = [...new Set(reports.map(({ controller }) => controller.companyId))];
    try {
      if (!context.databaseLock.isHeld()) throw new Error('the database lock is not held');
      const devicesByCompanyId = await deviceCache.getCompanies(companyIds);
      const batch = createTelemetryBatch(devicesByCompanyId, reports, config.READING_RETENTION_DAYS * DAY_MS);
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

  function announceStateChanges({ stateChanges }: TelemetryBatch): void {
    for (const { device, current, receivedAtMs } of stateChanges) {
      realtime.publishDeviceState(device.companyId, device.barnId, convertReportedState(device, current, receivedAtMs));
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
    submitReports(controller, reports) {
      const answersCommand = reports.some(({ report }) => report.commandId);
      const receivedReports = reports.map((report) => createReceivedReport(controller, report));
      return queue.addItems(receivedReports, answersCommand);
    },
    waitUntilIdle: queue.waitUntilIdle,
  };
}
