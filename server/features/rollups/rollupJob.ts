import { SECOND_MS } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { PeriodicJob } from '../../time/periodicJob';
import { deduplicateDirtyMarks } from './dirtyBucketRepository';
import type { DirtyMark } from './dirtyBucketRepository';
import { recomputeRollups } from './rollupRepository';

const ROLLUP_INTERVAL_MS = 15 * SECOND_MS;
const MAX_DEVICE_BUCKETS_PER_CHUNK = 5_000;

// A large history upload is spread over several runs, so that it delays neither live readings nor a shutdown.
const MAX_CHUNKS_PER_RUN = 20;

function splitIntoChunks(marks: DirtyMark[]): number[][] {
  const chunks: number[][] = [];
  let remainingCapacity = 0;
  for (const { id, deviceCount } of marks) {
    if (deviceCount > remainingCapacity) {
      chunks.push([]);
      remainingCapacity = MAX_DEVICE_BUCKETS_PER_CHUNK;
    }
    chunks.at(-1)?.push(id);
    remainingCapacity -= deviceCount;
  }
  return chunks;
}

async function processDirtyBuckets(database: Database, nowMs: number, maxChunkCount: number): Promise<void> {
  const chunks = splitIntoChunks(await deduplicateDirtyMarks(database));
  for (const markIds of chunks.slice(0, maxChunkCount)) await recomputeRollups(database, markIds, nowMs);
}

export function processAllDirtyBuckets(database: Database, nowMs: number): Promise<void> {
  return processDirtyBuckets(database, nowMs, Infinity);
}

export function createRollupJob({ database, clock }: ServerContext): PeriodicJob {
  return {
    name: 'rollups',
    intervalMs: ROLLUP_INTERVAL_MS,
    run: () => processDirtyBuckets(database, clock.getTimeMs(), MAX_CHUNKS_PER_RUN),
  };
}
