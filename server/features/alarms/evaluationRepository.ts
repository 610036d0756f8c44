import type { AlarmDelay, AlarmInput, NewAlarm } from '@fanstead/domain/alarms/evaluateAlarms';
import type { MailableAlarm } from '@fanstead/domain/alarms/mailSchedule';
import { OFFLINE_THRESHOLD_MS } from '@fanstead/domain/devices/freshness';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { findAllDeviceSnapshots } from '../devices/snapshotRepository';
import { findActivePrograms } from '../programs/repository';
import type { AlarmRow } from './tables';

export type ActiveAlarm = AlarmRow & MailableAlarm;

/** Returns the active alarms of every company, newest first. */
export function findActiveAlarms(database: Database): Promise<ActiveAlarm[]> {
  const lastMailedAt = sql<string | null>`
    CASE WHEN kind = 'heatStress'
      THEN (SELECT max(mailed_at) FROM alarms AS earlier WHERE earlier.barn_id = alarms.barn_id AND kind = 'heatStress')
      ELSE mailed_at
    END`;
  return database
    .selectFrom('alarms')
    .innerJoin('companies', 'companies.id', 'alarms.companyId')
    .selectAll('alarms')
    .select(['timezone', lastMailedAt.as('lastMailedAt')])
    .where('clearedAt', 'is', null)
    .orderBy('raisedAt', 'desc')
    .execute();
}

/** Leaves out most devices: the online fans and valves in which no condition of `deriveFault` has begun. */
async function findDeviceIdsToEvaluate(database: Database, nowMs: number): Promise<string[]> {
  const { rows } = await sql<{ id: string }>`
    SELECT id FROM devices
    LEFT JOIN device_states ON device_states.device_id = id
    LEFT JOIN device_controls ON device_controls.device_id = id
    LEFT JOIN json_to_record(reported)
      AS state ("updatedAtMs" float8, "on" boolean, fault text, "zeroRpmSinceMs" float8) ON true
    WHERE type = 'sensor'
      OR reported IS NULL
      OR abs(${nowMs} - "updatedAtMs") >= ${OFFLINE_THRESHOLD_MS}
      OR fault IS NOT NULL
      OR "zeroRpmSinceMs" IS NOT NULL
      OR (type = 'sprinkler' AND "on")
      OR (control ->> 'programFailureCount')::integer > 0
  `.execute(database);
  return rows.map(({ id }) => id);
}

/** Reads every company from one snapshot, so that a concurrent edit cannot look like a missing sensor or barn. */
export function loadAlarmInput(
  database: Database,
  nowMs: number,
): Promise<Omit<AlarmInput, 'activeAlarms'> & { activeAlarms: ActiveAlarm[] }> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => ({
      barns: await transaction.selectFrom('barns').selectAll().execute(),
      devices: await findAllDeviceSnapshots(transaction, { ids: await findDeviceIdsToEvaluate(transaction, nowMs) }),
      activePrograms: await findActivePrograms(transaction),
      activeAlarms: await findActiveAlarms(transaction),
      delays: await transaction.selectFrom('alarmDelays').selectAll().execute(),
    }));
}

export async function insertAlarms(database: Database, alarms: NewAlarm[]): Promise<AlarmRow[]> {
  const { rows } = await sql<AlarmRow>`
    INSERT INTO alarms (company_id, barn_id, device_id, program_id, kind, params, raised_at)
    SELECT * FROM json_to_recordset(${JSON.stringify(alarms)}) AS alarm (
      "companyId" uuid, "barnId" uuid, "deviceId" uuid, "programId" uuid, kind text, params json, "raisedAt" timestamptz
    )
    RETURNING *
  `.execute(database);
  return rows;
}

export function clearAlarms(database: Database, ids: string[], clearedAt: string): Promise<AlarmRow[]> {
  return database
    .updateTable('alarms')
    .set({ clearedAt })
    .where('id', '=', sql<string>`ANY(${ids})`)
    .returningAll()
    .execute();
}

export async function saveAlarmDelays(database: Database, started: AlarmDelay[], ended: AlarmDelay[]): Promise<void> {
  await sql`
    WITH deleted AS (
      DELETE FROM alarm_delays USING json_to_recordset(${JSON.stringify(ended)}) AS ended ("barnId" uuid, kind text)
      WHERE barn_id = "barnId" AND alarm_delays.kind = ended.kind
    )
    INSERT INTO alarm_delays (company_id, barn_id, kind, started_at)
    SELECT * FROM json_to_recordset(${JSON.stringify(started)})
      AS started ("companyId" uuid, "barnId" uuid, kind text, "startedAt" timestamptz)
  `.execute(database);
}
