import { DAY_MS, formatTimestamp } from '@fanstead/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

export function getUtcDayStartMs(timeMs: number): number {
  return Math.floor(timeMs / DAY_MS) * DAY_MS;
}

/** The names, such as `readings_20270108`, sort by date. */
function formatPartitionName(timeMs: number): string {
  return `readings_${formatTimestamp(timeMs).slice(0, 10).replaceAll('-', '')}`;
}

async function findPartitionNames(database: Database): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`
    SELECT inhrelid::regclass::text AS name FROM pg_inherits WHERE inhparent = 'readings'::regclass
  `.execute(database);
  return rows.map(({ name }) => name);
}

/** Creates the partition of `readings` for the UTC day that contains `timeMs`, unless it exists. */
export async function ensureReadingPartition(database: Database, timeMs: number): Promise<void> {
  const name = formatPartitionName(timeMs);
  if ((await findPartitionNames(database)).includes(name)) return;
  const startMs = getUtcDayStartMs(timeMs);
  // ATTACH, unlike CREATE ... PARTITION OF, does not wait for readers such as a running pg_dump.
  await sql`
    CREATE TABLE ${sql.id(name)} (LIKE readings);
    ALTER TABLE readings ATTACH PARTITION ${sql.id(name)}
      FOR VALUES FROM (${sql.lit(formatTimestamp(startMs))}) TO (${sql.lit(formatTimestamp(startMs + DAY_MS))})
  `.execute(database);
}

/** Drops the partitions whose whole day lies before `timeMs`. */
export async function dropReadingPartitionsBefore(database: Database, timeMs: number): Promise<void> {
  const expiredNames = (await findPartitionNames(database)).filter((name) => name < formatPartitionName(timeMs));
  if (expiredNames.length === 0) return;
  await database.transaction().execute(async (transaction) => {
    // A DROP that waits for a reader also blocks ingest, so it times out and the next run retries.
    await sql`SET LOCAL lock_timeout = '1s'`.execute(transaction);
    await sql`DROP TABLE ${sql.join(expiredNames.map((name) => sql.id(name)))}`.execute(transaction);
  });
}
