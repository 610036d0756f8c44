import type { Database } from '../../database/connection';
import { ensureReadingPartition, getUtcDayStartMs } from './partitionRepository';

interface PartitionCache {
  ensurePartitions(timesMs: number[]): Promise<void>;
}

/** Caches the days that have a partition, so that only the first reading of a day costs a query. */
export function createPartitionCache(database: Database): PartitionCache {
  const knownDayStartsMs = new Set<number>();
  return {
    async ensurePartitions(timesMs) {
      for (const dayStartMs of timesMs.map(getUtcDayStartMs)) {
        if (knownDayStartsMs.has(dayStartMs)) continue;
        await ensureReadingPartition(database, dayStartMs);
        knownDayStartsMs.add(dayStartMs);
      }
    },
  };
}
