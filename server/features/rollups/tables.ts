import type { GeneratedAlways } from 'kysely';

export interface RollupTables {
  dirtyBuckets: { id: GeneratedAlways<number>; bucketStart: string; deviceIds: string[] };
}
