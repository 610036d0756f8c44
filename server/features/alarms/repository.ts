import type { Alarm, AlarmQuery, AlarmStatus } from '@fanstead/domain/schemas/alarm';
import { sql } from 'kysely';
import type { RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { AlarmRow } from './tables';

const CONDITION_BY_STATUS: Record<AlarmStatus, RawBuilder<boolean>> = {
  active: sql`cleared_at IS NULL`,
  clearedUnacknowledged: sql`cleared_at IS NOT NULL AND ack_at IS NULL`,
  resolved: sql`cleared_at IS NOT NULL AND ack_at IS NOT NULL`,
};

/** Returns one page: the uncleared or unacknowledged alarms and then the resolved ones, each newest first. */
export function findAlarms(database: Database, companyId: string, filter: AlarmQuery): Promise<AlarmRow[]> {
  let query = database.selectFrom('alarms').selectAll().where('companyId', '=', companyId);
  if (filter.status) query = query.where(CONDITION_BY_STATUS[filter.status]);
  else query = query.orderBy(CONDITION_BY_STATUS.resolved);
  if (filter.kind) query = query.where('kind', '=', filter.kind);
  if (filter.barnId) query = query.where('barnId', '=', filter.barnId);
  if (filter.createdBefore) query = query.where('raisedAt', '<', filter.createdBefore);
  return query.orderBy('raisedAt', 'desc').limit(filter.limit).execute();
}

export function findAlarmsById(database: Database, companyId: string, ids: string[]): Promise<AlarmRow[]> {
  return database.selectFrom('alarms').selectAll().where('companyId', '=', companyId).where('id', 'in', ids).execute();
}

export async function countActiveAlarms(database: Database, companyId: string, barnId?: string): Promise<number> {
  let query = database
    .selectFrom('alarms')
    .select(({ fn }) => fn.countAll<number>().as('alarmCount'))
    .where('companyId', '=', companyId)
    .where(CONDITION_BY_STATUS.active);
  if (barnId) query = query.where('barnId', '=', barnId);
  return (await query.executeTakeFirstOrThrow()).alarmCount;
}

/** Returns the alarms that changed. An earlier acknowledgement is kept. */
export function saveAcknowledgements(
  database: Database,
  companyId: string,
  ids: string[],
  acknowledgement: Pick<Alarm, 'ackBy' | 'ackByName' | 'ackAt'>,
): Promise<AlarmRow[]> {
  return database
    .updateTable('alarms')
    .set(acknowledgement)
    .where('companyId', '=', companyId)
    .where('id', 'in', ids)
    .where('ackAt', 'is', null)
    .returningAll()
    .execute();
}
