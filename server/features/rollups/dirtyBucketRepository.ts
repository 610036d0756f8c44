import { sql } from 'kysely';
import type { Database } from '../../database/connection';

const MAX_DEVICES_PER_MARK = 1_000;

/** One row of `dirty_buckets`. */
export interface DirtyMark {
  id: number;
  deviceCount: number;
}

/** Rewrites the marks so that each device occurs once per bucket. Returns them with the newest bucket first. */
export async function deduplicateDirtyMarks(database: Database): Promise<DirtyMark[]> {
  const { rows } = await sql<DirtyMark>`
    WITH deleted AS (
      DELETE FROM dirty_buckets RETURNING bucket_start, device_ids
    ), numbered AS (
      SELECT *, row_number() OVER (PARTITION BY bucket_start) - 1 AS device_index
      FROM (SELECT DISTINCT bucket_start, unnest(device_ids) AS device_id FROM deleted) AS dirty
    ), inserted AS (
      INSERT INTO dirty_buckets (bucket_start, device_ids)
      SELECT bucket_start, array_agg(device_id) FROM numbered
      GROUP BY bucket_start, device_index / ${MAX_DEVICES_PER_MARK}
      RETURNING id, bucket_start, cardinality(device_ids) AS device_count
    )
    SELECT id, device_count FROM inserted ORDER BY bucket_start DESC
  `.execute(database);
  return rows;
}
