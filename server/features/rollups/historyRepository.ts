import type { ChartWindow } from '@fanstead/domain/chartRanges';
import type { DashboardPoint } from '@fanstead/domain/schemas/dashboard';
import type { Reading } from '@fanstead/domain/schemas/reading';
import { formatTimestamp, HOUR_MS } from '@fanstead/domain/time';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';

/** A barn, or the whole farm when `barnId` is absent. */
interface Area {
  companyId: string;
  barnId?: string;
}

const ENERGY_KWH = sql<number | null>`round((sum(energy_wh) / 1000)::numeric, 6)::float8`.as('energyKwh');

function createAverage(quantity: string, fractionDigits: number): RawBuilder<number | null> {
  const average = `sum(${quantity}_sum) / nullif(sum(${quantity}_weight), 0)`;
  return sql.raw(`round((${average})::numeric, ${fractionDigits})::float8`);
}

function createPointTime({ intervalMs }: ChartWindow): RawBuilder<string> {
  return sql`date_bin(${intervalMs} * interval '1 millisecond', bucket_start, 'epoch')`;
}

function createWindowFilter({ startMs, intervalMs }: ChartWindow): RawBuilder<boolean> {
  return sql`interval_min = ${intervalMs % HOUR_MS === 0 ? 60 : 5} AND bucket_start >= ${formatTimestamp(startMs)}`;
}

/** Returns the averages of each device and interval that has data, oldest first. */
export async function findDeviceReadings(
  database: Database,
  companyId: string,
  deviceIds: string[],
  window: ChartWindow,
): Promise<Reading[]> {
  const { rows } = await sql<Reading>`
    SELECT device_id, ${createPointTime(window)} AS ts,
      ${createAverage('rpm', 0)} AS rpm, ${createAverage('power', 2)} AS power_w,
      ${createAverage('temp', 2)} AS temp_c, ${createAverage('humidity', 2)} AS humidity_pct
    FROM device_rollups
    WHERE company_id = ${companyId} AND device_id = ANY(${deviceIds}) AND ${createWindowFilter(window)}
      AND num_nonnulls(rpm_sum, power_sum, temp_sum, humidity_sum) > 0
    GROUP BY ts, device_id ORDER BY ts, device_id
  `.execute(database);
  return rows;
}

/** Returns one point per interval that has data, oldest first. `rpm` is 0 when fans reported and none was running. */
export async function findAreaSeries(
  database: Database,
  { companyId, barnId }: Area,
  window: ChartWindow,
): Promise<DashboardPoint[]> {
  const { rows } = await sql<DashboardPoint>`
    SELECT ${createPointTime(window)} AS ts,
      ${createAverage('temp', 2)} AS temp_c, ${createAverage('power', 2)} AS power_w,
      CASE WHEN sum(rpm_weight) > 0 THEN coalesce(${createAverage('running_rpm', 0)}, 0) END AS rpm
    FROM area_rollups
    WHERE company_id = ${companyId} AND area_id = ${barnId ?? companyId} AND ${createWindowFilter(window)}
      AND num_nonnulls(rpm_sum, power_sum, temp_sum) > 0
    GROUP BY ts ORDER BY ts
  `.execute(database);
  return rows;
}

/** Sums the 5-minute buckets that start in `startMs`..`endMs` (exclusive). Returns null without a power reading. */
export async function sumDeviceEnergyKwh(
  database: Database,
  companyId: string,
  deviceIds: string[],
  startMs: number,
  endMs: number,
): Promise<number | null> {
  const { energyKwh } = await database
    .selectFrom('deviceRollups')
    .select(ENERGY_KWH)
    .where('companyId', '=', companyId)
    .where('deviceId', '=', sql<string>`ANY(${deviceIds})`)
    .where('intervalMin', '=', 5)
    .where('bucketStart', '>=', formatTimestamp(startMs))
    .where('bucketStart', '<', formatTimestamp(endMs))
    .executeTakeFirstOrThrow();
  return energyKwh;
}

/** Sums the 5-minute buckets that start at or after `startMs`. Returns null without a power reading. */
export async function sumAreaEnergyKwh(
  database: Database,
  { companyId, barnId }: Area,
  startMs: number,
): Promise<number | null> {
  const { energyKwh } = await database
    .selectFrom('areaRollups')
    .select(ENERGY_KWH)
    .where('companyId', '=', companyId)
    .where('areaId', '=', barnId ?? companyId)
    .where('intervalMin', '=', 5)
    .where('bucketStart', '>=', formatTimestamp(startMs))
    .executeTakeFirstOrThrow();
  return energyKwh;
}
