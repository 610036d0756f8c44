import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { AccountTables } from './tables';

export type SessionRow = Selectable<AccountTables['sessions']>;

export function insertSession(database: Database, userId: string, lastUsedAt: string): Promise<SessionRow> {
  return database.insertInto('sessions').values({ userId, lastUsedAt }).returningAll().executeTakeFirstOrThrow();
}

export function findSessionByToken(database: Database, tokenHash: string): Promise<SessionRow | undefined> {
  return database
    .selectFrom('refreshTokens')
    .innerJoin('sessions', 'sessions.id', 'refreshTokens.sessionId')
    .selectAll('sessions')
    .where('tokenHash', '=', tokenHash)
    .executeTakeFirst();
}

export async function markSessionUsed(database: Database, id: string, lastUsedAt: string): Promise<void> {
  await database.updateTable('sessions').set({ lastUsedAt }).where('id', '=', id).execute();
}

export async function deleteSession(database: Database, id: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', id).execute();
}

export async function deleteUnusedSessions(database: Database, userId: string, unusedSince: string): Promise<void> {
  await database.deleteFrom('sessions').where('userId', '=', userId).where('lastUsedAt', '<=', unusedSince).execute();
}

/** Returns the ids of the deleted sessions. */
export async function deleteOtherSessions(
  database: Database,
  userId: string,
  keptSessionId: string | null,
): Promise<string[]> {
  const sessions = await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId)
    .returning('id')
    .execute();
  return sessions.map(({ id }) => id);
}

export async function insertRefreshToken(database: Database, token: AccountTables['refreshTokens']): Promise<void> {
  await database.insertInto('refreshTokens').values(token).execute();
}

/** Deletes every refresh token of a session except `usedTokenHash` and its successors. */
export async function deleteReplacedTokens(
  database: Database,
  sessionId: string,
  usedTokenHash: string,
): Promise<void> {
  await database
    .deleteFrom('refreshTokens')
    .where('sessionId', '=', sessionId)
    .where('tokenHash', '!=', usedTokenHash)
    .where('predecessorHash', 'is distinct from', usedTokenHash)
    .execute();
}
