import type { Database } from '../../database/connection';
import type { AccountTables } from './tables';

type PasswordReset = AccountTables['passwordResets'];

export async function insertReset(database: Database, reset: PasswordReset): Promise<void> {
  await database.insertInto('passwordResets').values(reset).execute();
}

export function findResetByCode(database: Database, codeHash: string): Promise<PasswordReset | undefined> {
  return database.selectFrom('passwordResets').selectAll().where('codeHash', '=', codeHash).executeTakeFirst();
}

export async function countResets(database: Database, userId: string): Promise<number> {
  const resets = await database.selectFrom('passwordResets').select('userId').where('userId', '=', userId).execute();
  return resets.length;
}

export async function deleteExpiredResets(database: Database, userId: string, now: string): Promise<void> {
  await database.deleteFrom('passwordResets').where('userId', '=', userId).where('expiresAt', '<=', now).execute();
}

export async function deleteResets(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('passwordResets').where('userId', '=', userId).execute();
}
