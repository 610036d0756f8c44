import { sql } from 'kysely';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { AccountTables } from './tables';

type UserTable = AccountTables['users'];
export type User = Selectable<UserTable>;

export function findUserByEmail(database: Database, email: string): Promise<User | undefined> {
  return database.selectFrom('users').selectAll().where('email', '=', email).executeTakeFirst();
}

export function getUser(database: Database, id: string): Promise<User> {
  return database.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirstOrThrow();
}

/** Serializes the transactions that change a user's password, sessions or reset codes. Each calls it first. */
export function lockUser(transaction: Database, id: string): Promise<User> {
  return transaction.selectFrom('users').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirstOrThrow();
}

/** Serializes the transactions that create the user with this address if it does not exist. */
export async function lockEmail(transaction: Database, email: string): Promise<void> {
  await sql`SELECT pg_advisory_xact_lock(hashtextextended(${email}, 0))`.execute(transaction);
}

export function insertUser(database: Database, user: Insertable<UserTable>): Promise<User> {
  return database.insertInto('users').values(user).returningAll().executeTakeFirstOrThrow();
}

export function updateUser(database: Database, id: string, changes: Updateable<UserTable>): Promise<User> {
  return database.updateTable('users').set(changes).where('id', '=', id).returningAll().executeTakeFirstOrThrow();
}
