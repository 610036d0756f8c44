import { isAlarmRecipient } from '@fanstead/domain/accounts/memberRules';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Reader } from './alarmText';

export interface AlarmRecipient extends Reader {
  email: string;
  companyId: string;
  companyName: string;
  timezone: string;
}

export async function findAlarmRecipients(database: Database, companyIds: string[]): Promise<AlarmRecipient[]> {
  const members = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .select(['email', 'language', 'tempUnit', 'role', 'alarmMailEnabled'])
    .select(['companyId', 'companies.name as companyName', 'timezone'])
    .where('companyId', '=', sql<string>`ANY(${companyIds})`)
    .execute();
  return members.filter(isAlarmRecipient);
}

export async function markAlarmsMailed(database: Database, ids: string[], mailedAt: string): Promise<void> {
  await database
    .updateTable('alarms')
    .set({ mailedAt })
    .where('id', '=', sql<string>`ANY(${ids})`)
    .execute();
}
