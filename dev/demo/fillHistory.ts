import { DAY_MS, formatTimestamp } from '@fanstead/domain/time';
import type { ServerContext } from '@fanstead/server/context';
import type { Database } from '@fanstead/server/database/connection';
import { createIngest } from '@fanstead/server/features/telemetry/ingest';
import { findCredentialsByUsername } from '@fanstead/server/mqtt/credentialRepository';
import type { ControllerIdentity } from '@fanstead/server/mqtt/drivers/driver';
import { sql } from 'kysely';
import { waitUntil } from '../launcher/waitUntil';
import { DEMO_BARNS } from './demoCompanies';
import { HISTORY_INTERVAL_MS, simulateHistory } from './demoModel';
import type { DemoBarn } from './demoTypes';

const HISTORY_DAY_COUNT = 30;

interface HistoryTarget {
  barn: DemoBarn;
  controller: ControllerIdentity;
  storedIntervals: Set<string>;
}

/** Returns the start of each history interval in whose first minute a sensor of the controller has a reading. */
async function findStoredIntervals(database: Database, controllerId: string): Promise<Set<string>> {
  const intervalStart = sql<string>`date_bin(${`${HISTORY_INTERVAL_MS} ms`}::interval, readings.ts, 'epoch')`;
  const rows = await database
    .selectFrom('readings')
    .innerJoin('devices', 'devices.id', 'readings.deviceId')
    .select(intervalStart.as('intervalStart'))
    .distinct()
    .where('devices.controllerId', '=', controllerId)
    .where('devices.type', '=', 'sensor')
    .where('readings.ts', '<', sql<string>`${intervalStart} + interval '1 minute'`)
    .execute();
  return new Set(rows.map(({ intervalStart }) => intervalStart));
}

async function findHistoryTargets(database: Database): Promise<HistoryTarget[]> {
  const controllers = await findCredentialsByUsername(
    database,
    DEMO_BARNS.map((barn) => barn.controllerUsername),
  );
  const targets: HistoryTarget[] = [];
  for (const barn of DEMO_BARNS) {
    const controller = controllers.get(barn.controllerUsername);
    if (controller)
      targets.push({ barn, controller, storedIntervals: await findStoredIntervals(database, controller.id) });
  }
  return targets;
}

/**
 * Stores simulated readings, newest day first, for each interval of the last 30 days that has none. They go to the
 * server's ingest directly, because the broker's rate limit would stretch their transfer to minutes.
 */
export async function fillHistory(context: ServerContext, signal?: AbortSignal): Promise<void> {
  const ingest = createIngest(context);
  const targets = await findHistoryTargets(context.database);
  const endMs = Math.ceil(context.clock.getTimeMs() / HISTORY_INTERVAL_MS) * HISTORY_INTERVAL_MS;
  for (let dayNumber = 1; dayNumber <= HISTORY_DAY_COUNT && !signal?.aborted; dayNumber += 1) {
    const startMs = endMs - dayNumber * DAY_MS;
    for (const { barn, controller, storedIntervals } of targets) {
      const reports = simulateHistory(barn, startMs, startMs + DAY_MS);
      const missingReports = reports.filter(({ report }) => report.ts && !storedIntervals.has(report.ts));
      if (missingReports.length > 0) await ingest.submitReports(controller, missingReports);
    }
  }
}

/** Resolves when the server's rollup job has brought the stored history into the charts. */
export function waitForHistoryRollups({ database, clock }: ServerContext): Promise<void> {
  // Live reports keep marking the two latest intervals.
  const liveStart = formatTimestamp(clock.getTimeMs() - 2 * HISTORY_INTERVAL_MS);
  const dirtyBucketQuery = database
    .selectFrom('dirtyBuckets')
    .select('id')
    .where('bucketStart', '<', liveStart)
    .limit(1);
  return waitUntil('the rollups of the history', async () => (await dirtyBucketQuery.execute()).length === 0);
}
