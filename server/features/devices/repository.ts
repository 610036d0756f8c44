import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import type { DevicePosition } from '@fanstead/domain/schemas/deviceSetup';
import { sql } from 'kysely';
import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { DeviceTables } from './tables';

type NewDeviceRow = Insertable<DeviceTables['devices']>;

export async function findDeviceByHardwareIds(
  database: Database,
  companyId: string,
  hardwareIds: string[],
): Promise<{ hardwareId: string } | undefined> {
  return database
    .selectFrom('devices')
    .select('hardwareId')
    .where('companyId', '=', companyId)
    .where('hardwareId', 'in', hardwareIds)
    .executeTakeFirst();
}

export async function insertDeviceRows(database: Database, rows: NewDeviceRow[]): Promise<void> {
  await database.insertInto('devices').values(rows).execute();
}

export async function updateDeviceRow(
  database: Database,
  companyId: string,
  id: string,
  values: Updateable<DeviceTables['devices']>,
): Promise<void> {
  await database.updateTable('devices').set(values).where('companyId', '=', companyId).where('id', '=', id).execute();
}

export async function deleteDeviceRow(database: Database, companyId: string, id: string): Promise<void> {
  await database.deleteFrom('devices').where('companyId', '=', companyId).where('id', '=', id).execute();
}

export async function deleteReportedState(database: Database, companyId: string, deviceId: string): Promise<void> {
  await database
    .deleteFrom('deviceStates')
    .where('companyId', '=', companyId)
    .where('deviceId', '=', deviceId)
    .execute();
}

/** Skips the devices without a state. */
export async function saveReportedStates(
  database: Database,
  companyId: string,
  devices: Pick<DeviceSnapshot, 'id' | 'reported'>[],
): Promise<void> {
  const rows = devices.flatMap(({ id: deviceId, reported }) =>
    reported ? { deviceId, companyId, reported: JSON.stringify(reported) } : [],
  );
  if (rows.length === 0) return;
  await database
    .insertInto('deviceStates')
    .values(rows)
    .onConflict((conflict) => conflict.column('deviceId').doUpdateSet({ reported: sql`excluded.reported` }))
    .execute();
}

export async function updateDevicePositions(
  database: Database,
  companyId: string,
  floorId: string,
  positions: DevicePosition[],
): Promise<void> {
  await sql`
    UPDATE devices
    SET floor_id = CASE WHEN "posX" IS NOT NULL THEN ${floorId}::uuid END, pos_x = "posX", pos_y = "posY"
    FROM json_to_recordset(${JSON.stringify(positions)}) AS positions ("deviceId" uuid, "posX" float8, "posY" float8)
    WHERE company_id = ${companyId} AND id = "deviceId"
  `.execute(database);
}

export async function clearFloorPositions(database: Database, companyId: string, floorId: string): Promise<void> {
  await database
    .updateTable('devices')
    .set({ posX: null, posY: null })
    .where('companyId', '=', companyId)
    .where('floorId', '=', floorId)
    .execute();
}
