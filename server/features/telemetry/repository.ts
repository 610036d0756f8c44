import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { NewReading } from './telemetryBatch';

/** Writes the readings, their dirty rollup buckets and the devices' reported state in one atomic statement. */
export async function saveTelemetry(
  database: Database,
  readings: NewReading[],
  devices: DeviceSnapshot[],
): Promise<void> {
  if (readings.length === 0 && devices.length === 0) return;
  const readingRows = readings.map(({ device: { id, companyId, barnId }, timeUs, values }) => ({
    id,
    companyId,
    barnId,
    timeUs,
    ...values,
  }));
  const stateRows = devices.map(({ id, companyId, reported }) => ({ id, companyId, reported }));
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
    SELECT * FROM json_to_recordset(${JSON.stringify(stateRows)}) AS state (id uuid, "companyId" uuid, reported json)
    ON CONFLICT (device_id) DO UPDATE SET reported = excluded.reported
  `.execute(database);
}

/**
 * Stores the `controllerId` of devices that had none. Returns the ids of the companies in which a
 * claim failed because the device was reassigned, or the controller deleted, meanwhile.
 */
export async function claimDevices(database: Database, devices: DeviceSnapshot[]): Promise<string[]> {
  if (devices.length === 0) return [];
  const claims = devices.map(({ id, controllerId }) => ({ id, controllerId }));
  const { rows } = await sql<{ id: string }>`
    UPDATE devices SET controller_id = controllers.id
    FROM json_to_recordset(${JSON.stringify(claims)}) AS claim (id uuid, "controllerId" uuid)
    JOIN controllers ON controllers.id = claim."controllerId"
    WHERE devices.id = claim.id AND devices.controller_id IS NULL
    RETURNING devices.id
  `.execute(database);
  const claimedIds = new Set(rows.map(({ id }) => id));
  return devices.filter(({ id }) => !claimedIds.has(id)).map(({ companyId }) => companyId);
}
