import type { DeviceControl } from '@fanstead/domain/devices/deviceSnapshot';
import { commandSchema } from '@fanstead/domain/schemas/command';
import type { Command } from '@fanstead/domain/schemas/command';
import type { PageQuery } from '@fanstead/domain/schemas/common';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { PREPARED } from '../../database/preparedStatements';

const COMMAND_COLUMNS = commandSchema.keyof().options;

interface PendingCommandRow {
  companyId: string;
  deviceId: string;
  dispatchAt: string;
}

/**
 * Inserts or updates the commands, in order, and the control fields of the devices in one atomic
 * statement. The row lock skips a device that is being deleted instead of failing the others.
 */
export async function saveCommandsAndControls(
  database: Database,
  companyId: string,
  commands: Command[],
  controls: { id: string; control: DeviceControl }[],
): Promise<void> {
  await sql`
    WITH saved_commands AS (
      INSERT INTO commands (
        company_id, id, device_id, action, value, issued_by, issued_by_name, source, status,
        failure_reason, failure_detail, created_at, dispatch_at
      )
      SELECT ${companyId}, * FROM json_to_recordset(${JSON.stringify(commands)}) AS command (
        id uuid, "deviceId" uuid, action text, value integer, "issuedBy" uuid, "issuedByName" text, source text,
        status text, "failureReason" text, "failureDetail" text, "createdAt" timestamptz, "dispatchAt" timestamptz
      )
      ON CONFLICT (id) DO UPDATE
      SET status = excluded.status, failure_reason = excluded.failure_reason, failure_detail = excluded.failure_detail
    )
    INSERT INTO device_controls (company_id, device_id, control)
    SELECT ${companyId}, * FROM json_to_recordset(${JSON.stringify(controls)}) AS device (id uuid, control json)
    WHERE EXISTS (SELECT FROM devices WHERE devices.id = device.id FOR KEY SHARE)
    ON CONFLICT (device_id) DO UPDATE SET control = excluded.control
    ${PREPARED}
  `.execute(database);
}

export function findCommand(database: Database, companyId: string, id: string): Promise<Command | undefined> {
  return database
    .selectFrom('commands')
    .select(COMMAND_COLUMNS)
    .where('companyId', '=', companyId)
    .where('id', '=', id)
    .executeTakeFirst();
}

/** Returns a device's commands, newest first. */
export function findDeviceCommands(
  database: Database,
  companyId: string,
  deviceId: string,
  { limit, createdBefore }: PageQuery,
): Promise<Command[]> {
  return database
    .selectFrom('commands')
    .select(COMMAND_COLUMNS)
    .where('companyId', '=', companyId)
    .where('deviceId', '=', deviceId)
    .where('createdAt', '<', createdBefore ?? 'infinity')
    .orderBy('createdAt', 'desc')
    .orderBy('sequenceNumber', 'desc')
    .limit(limit)
    .execute();
}

export function findAllPendingCommands(database: Database): Promise<PendingCommandRow[]> {
  return database
    .selectFrom('commands')
    .select(['companyId', 'deviceId', 'dispatchAt'])
    .where('status', '=', 'pending')
    .execute();
}

export async function expireCommandsOfDeletedDevices(database: Database): Promise<void> {
  await sql`
    UPDATE commands SET status = 'timeout'
    WHERE status = 'pending' AND NOT EXISTS (SELECT FROM devices WHERE devices.id = commands.device_id)
  `.execute(database);
}
