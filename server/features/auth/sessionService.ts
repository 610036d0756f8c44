import { randomBytes } from 'node:crypto';
import { DomainError } from '@fanstead/domain/errors';
import { userProfileSchema } from '@fanstead/domain/schemas/auth';
import type { LoginRequest, Session } from '@fanstead/domain/schemas/auth';
import { DAY_MS, formatTimestamp } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { hashSecret } from '../../secrets';
import { findMemberships } from '../members/membershipRepository';
import { signAccessToken } from './accessTokens';
import { verifyPassword } from './passwords';
import {
  deleteReplacedTokens,
  deleteSession,
  deleteUnusedSessions,
  findSessionByToken,
  insertRefreshToken,
  insertSession,
  markSessionUsed,
} from './sessionRepository';
import type { SessionRow } from './sessionRepository';
import { findUserByEmail, lockUser, updateUser } from './userRepository';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;
const REFRESH_TOKEN_BYTES = 32;

interface TokenRequest {
  session: SessionRow;
  ipAddress: string;
  predecessorHash: string | null;
}

async function issueTokens(
  context: ServerContext,
  transaction: Database,
  { session, ipAddress, predecessorHash }: TokenRequest,
): Promise<Session> {
  const refreshToken = randomBytes(REFRESH_TOKEN_BYTES).toString('base64url');
  await insertRefreshToken(transaction, {
    tokenHash: hashSecret(refreshToken),
    sessionId: session.id,
    predecessorHash,
  });
  const user = await updateUser(transaction, session.userId, { lastIpAddress: ipAddress });
  return {
    accessToken: await signAccessToken(context, session.id),
    refreshToken,
    user: userProfileSchema.parse(user),
    memberships: await findMemberships(transaction, user.id),
  };
}

/** Signs in a user whose identity the caller has verified. */
export async function startSession(
  context: ServerContext,
  transaction: Database,
  userId: string,
  ipAddress: string,
): Promise<Session> {
  const nowMs = context.clock.getTimeMs();
  await deleteUnusedSessions(transaction, userId, formatTimestamp(nowMs - SESSION_IDLE_TIMEOUT_MS));
  const session = await insertSession(transaction, userId, formatTimestamp(nowMs));
  return issueTokens(context, transaction, { session, ipAddress, predecessorHash: null });
}

function createCredentialsError(): DomainError {
  return new DomainError('invalidCredentials', 'email or password is wrong');
}

export async function signIn(context: ServerContext, request: LoginRequest, ipAddress: string): Promise<Session> {
  const user = await findUserByEmail(context.database, request.email);
  const isPasswordValid = await verifyPassword(user?.passwordHash, request.password);
  if (!user || !isPasswordValid) throw createCredentialsError();
  return context.database.transaction().execute(async (transaction) => {
    // A password change during the verification has revoked every session and must prevent this one too.
    const { passwordHash } = await lockUser(transaction, user.id);
    if (passwordHash !== user.passwordHash) throw createCredentialsError();
    return startSession(context, transaction, user.id, ipAddress);
  });
}

async function requireActiveSession(database: Database, tokenHash: string, nowMs: number): Promise<SessionRow> {
  const session = await findSessionByToken(database, tokenHash);
  if (!session || Date.parse(session.lastUsedAt) + SESSION_IDLE_TIMEOUT_MS <= nowMs) {
    throw new DomainError('unauthenticated', 'refreshToken is unknown, replaced, revoked or expired');
  }
  return session;
}

/** `refreshToken` stays valid until one of its successors is used, so a client can retry after a lost response. */
export function refreshSession(context: ServerContext, refreshToken: string, ipAddress: string): Promise<Session> {
  const tokenHash = hashSecret(refreshToken);
  const nowMs = context.clock.getTimeMs();
  return context.database.transaction().execute(async (transaction) => {
    const { userId } = await requireActiveSession(transaction, tokenHash, nowMs);
    await lockUser(transaction, userId);
    // The previous holder of the lock may have revoked the session.
    const session = await requireActiveSession(transaction, tokenHash, nowMs);
    await markSessionUsed(transaction, session.id, formatTimestamp(nowMs));
    await deleteReplacedTokens(transaction, session.id, tokenHash);
    return issueTokens(context, transaction, { session, ipAddress, predecessorHash: tokenHash });
  });
}

/** Does nothing for an unknown `refreshToken`, so a client can repeat the request. */
export async function signOut({ database, realtime }: ServerContext, refreshToken: string): Promise<void> {
  const session = await findSessionByToken(database, hashSecret(refreshToken));
  if (!session) return;
  await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, session.userId);
    await deleteSession(transaction, session.id);
  });
  realtime.disconnectSession(session.id);
}
