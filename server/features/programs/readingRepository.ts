import { CONTROL_INTERVAL_MS } from '@fanstead/domain/programs/evaluateProgram';
import { TEST_HISTORY_MS } from '@fanstead/domain/programs/historyTest';
import type { TemperatureReading } from '@fanstead/domain/programs/historyTest';
import type { Program } from '@fanstead/domain/schemas/program';
import { formatTimestamp } from '@fanstead/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/** Returns each sensor's last temperature before each control cycle of the 24 h up to `nowMs`, oldest first. */
export async function findTestReadings(
  database: Database,
  { companyId, sensorIds }: Program,
  nowMs: number,
): Promise<TemperatureReading[]> {
  const { rows } = await sql<TemperatureReading>`
    SELECT DISTINCT ON (device_id, cycle_age) device_id, time_ms, temp_c
    FROM readings,
      LATERAL (SELECT floor(extract(epoch FROM ts) * 1000)::bigint AS time_ms) AS reading_time,
      LATERAL (SELECT (${nowMs} - time_ms) / ${CONTROL_INTERVAL_MS} AS cycle_age) AS reading_cycle
    WHERE company_id = ${companyId} AND device_id = ANY(${sensorIds}) AND temp_c IS NOT NULL
      AND ts >= ${formatTimestamp(nowMs - TEST_HISTORY_MS)} AND time_ms <= ${nowMs}
    ORDER BY device_id, cycle_age DESC, ts DESC
  `.execute(database);
  return rows;
}
