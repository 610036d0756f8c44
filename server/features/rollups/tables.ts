import type { GeneratedAlways } from 'kysely';

/** The columns that the query builder reads. The sums and weights are only used in SQL statements. */
interface RollupColumns {
  companyId: string;
  bucketStart: string;
  intervalMin: 5 | 60;
  energyWh: number | null;
}

export interface RollupTables {
  dirtyBuckets: { id: GeneratedAlways<number>; bucketStart: string; deviceIds: string[] };
  deviceRollups: RollupColumns & { deviceId: string; barnId: string };
  /** `areaId` is the id of a barn, or the id of the company for the whole farm. */
  areaRollups: RollupColumns & { areaId: string };
}
