import { compareNames } from '@fanstead/domain/names';
import type { Membership } from '@fanstead/domain/schemas/auth';
import type { Role } from '@fanstead/domain/schemas/common';
import type { Member } from '@fanstead/domain/schemas/member';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';

/** Returns a user's companies in name order. */
export async function findMemberships(database: Database, userId: string): Promise<Membership[]> {
  const activeAlarmCount = sql<number>`(
    SELECT count(*) FROM alarms WHERE alarms.company_id = companies.id AND alarms.cleared_at IS NULL
  )`;
  const memberships = await database
    .selectFrom('memberships')
    .innerJoin('companies', 'companies.id', 'memberships.companyId')
    .select(['companyId', 'companies.name as companyName', 'timezone', 'role', 'alarmMailEnabled'])
    .select(activeAlarmCount.as('activeAlarmCount'))
    .where('userId', '=', userId)
    .execute();
  return memberships.sort((first, second) => compareNames(first.companyName, second.companyName));
}

/** Returns a company's members in name order. */
export async function findMembers(database: Database, companyId: string): Promise<Member[]> {
  const members = await database
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['userId', 'companyId', 'email', 'displayName', 'role', 'alarmMailEnabled'])
    .where('companyId', '=', companyId)
    .orderBy('email')
    .execute();
  return members.sort((first, second) => compareNames(first.displayName, second.displayName));
}

export async function insertMembership(
  database: Database,
  companyId: string,
  userId: string,
  role: Role,
): Promise<void> {
  await database.insertInto('memberships').values({ companyId, userId, role }).execute();
}

export async function updateMembership(
  database: Database,
  companyId: string,
  userId: string,
  changes: Partial<Pick<Member, 'role' | 'alarmMailEnabled'>>,
): Promise<void> {
  await database
    .updateTable('memberships')
    .set(changes)
    .where('companyId', '=', companyId)
    .where('userId', '=', userId)
    .execute();
}

export async function deleteMembership(database: Database, companyId: string, userId: string): Promise<void> {
  await database.deleteFrom('memberships').where('companyId', '=', companyId).where('userId', '=', userId).execute();
}
