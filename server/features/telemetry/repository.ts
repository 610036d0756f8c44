import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { PREPARED } from '../../database/preparedStatements';
import type { NewReading, NewState, TelemetryBatch } from './telemetryBatch';

type ClaimedDevice = Pick<DeviceSnapshot, 'id' | 'companyId' | 'controllerId'>;

/** Writes the readings, their dirty rollup buckets and the devices' reported state in one atomic statement. */
export async function saveTelemetry(database: Database, readings: NewReading[], states: NewState[]): Promise<void> {
  if (readings.length === 0 && states.length === 0) return;
  const readingRows = readings.map(({ device: { id, companyId, barnId }, timeUs, values }) => {
    const { rpm, powerW, tempC, humidityPct } = values;
    return { id, companyId, barnId, timeUs, rpm, powerW, tempC, humidityPct };
  });
  await sql`
    WITH new_readings AS (
      INSERT INTO readings (device_id, company_id, barn_id, ts, rpm, power_w, temp_c, humidity_pct)
      SELECT id, "companyId", "barnId", to_timestamp("timeUs" / 1e6), rpm, "powerW", "tempC", "humidityPct"
      FROM json_to_recordset(${JSON.stringify(readingRows)}) AS reading (
        id uuid, "companyId" uuid, "barnId" uuid, "timeUs" float8,
        rpm integer, "powerW" float8, "tempC" float8, "humidityPct" float8
      )
      ON CONFLICT DO NOTHING
      RETURNING device_id, ts
    ), new_dirty_buckets AS (
      INSERT INTO dirty_buckets (bucket_start, device_ids)
      SELECT date_bin('5 minutes', ts, 'epoch'), array_agg(DISTINCT device_id) FROM new_readings GROUP BY 1
    )
    INSERT INTO device_states (device_id, company_id, reported)
    SELECT * FROM json_to_recordset(${JSON.stringify(states)}) AS state (id uuid, "companyId" uuid, reported json)
    ON CONFLICT (device_id) DO UPDATE SET reported = excluded.reported
    ${PREPARED}
  `.execute(database);
}

/** Gives each device its claiming controller, unless it got another meanwhile. Returns the stored assignments. */
export async function claimDevices(
  database: Database,
  claims: TelemetryBatch['claimsByDeviceId'],
): Promise<ClaimedDevice[]> {
  if (claims.size === 0) return [];
  const claimRows = [...claims].map(([id, controller]) => ({ id, controllerId: controller.id }));
  const { rows } = await sql<ClaimedDevice>`
    UPDATE devices SET controller_id = coalesce(controller_id, controllers.id)
    FROM json_to_recordset(${JSON.stringify(claimRows)}) AS claim (id uuid, "controllerId" uuid)
    JOIN controllers ON controllers.id = claim."controllerId"
    WHERE devices.id = claim.id
    RETURNING devices.id, devices.company_id, controller_id
  `.execute(database);
  return rows;
}
