import { DomainError } from '@fanstead/domain/errors';
import type { PasswordChange, ResetConfirmation, Session } from '@fanstead/domain/schemas/auth';
import { formatTimestamp, HOUR_MS } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { MailContext } from '../../mail/outbox';
import { hashSecret } from '../../secrets';
import { generateAccountCode, requireValidCode } from './accountCodes';
import { createResetMail } from './accountMails';
import type { AccountLink } from './accountMails';
import type { Caller } from './caller';
import { hashPassword, verifyPassword } from './passwords';
import { countResets, deleteExpiredResets, deleteResets, findResetByCode, insertReset } from './resetRepository';
import { deleteOtherSessions } from './sessionRepository';
import { startSession } from './sessionService';
import { findUserByEmail, getUser, lockUser, updateUser } from './userRepository';
import type { User } from './userRepository';

const RESET_LIFETIME_MS = HOUR_MS;
const MAX_VALID_RESET_COUNT = 5;

function formatResetMailKey(userId: string): string {
  return `reset:${userId}`;
}

/** Stores a reset code and enqueues its mail. Earlier codes stay valid, because anyone can request a new one. */
export async function issueReset(
  { config, clock, mailOutbox }: MailContext,
  transaction: Database,
  { id: userId, email, language }: User,
): Promise<AccountLink> {
  const link: AccountLink = { kind: 'reset', code: generateAccountCode(), language, publicUrl: config.PUBLIC_URL };
  const expiresAt = formatTimestamp(clock.getTimeMs() + RESET_LIFETIME_MS);
  await insertReset(transaction, { codeHash: hashSecret(link.code), userId, expiresAt });
  await mailOutbox.enqueueMail(transaction, {
    recipient: email,
    content: createResetMail(link, email),
    expiresAt,
    cancellationKey: formatResetMailKey(userId),
  });
  return link;
}

/** Resolves in the same way for an unknown `email`, and for an account that has too many valid codes. */
export async function requestReset(context: ServerContext, email: string): Promise<void> {
  const user = await findUserByEmail(context.database, email);
  if (!user) return;
  await context.database.transaction().execute(async (transaction) => {
    await lockUser(transaction, user.id);
    await deleteExpiredResets(transaction, user.id, formatTimestamp(context.clock.getTimeMs()));
    if ((await countResets(transaction, user.id)) < MAX_VALID_RESET_COUNT) await issueReset(context, transaction, user);
  });
  void context.mailOutbox.deliverDueMails();
}

async function replacePassword(
  { mailOutbox }: ServerContext,
  transaction: Database,
  userId: string,
  passwordHash: string,
): Promise<void> {
  await updateUser(transaction, userId, { passwordHash });
  await deleteResets(transaction, userId);
  await mailOutbox.cancelMails(transaction, formatResetMailKey(userId));
}

/** Sets the password, revokes every session and reset code of the user, and starts a new session. */
export async function confirmReset(
  context: ServerContext,
  { code, password }: ResetConfirmation,
  ipAddress: string,
): Promise<Session> {
  const { database, clock, realtime } = context;
  const codeHash = hashSecret(code);
  const { userId } = requireValidCode(await findResetByCode(database, codeHash), clock.getTimeMs());
  const passwordHash = await hashPassword(password);
  const { session, revokedSessionIds } = await database.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    // The previous holder of the lock may have used the code.
    requireValidCode(await findResetByCode(transaction, codeHash), clock.getTimeMs());
    await replacePassword(context, transaction, userId, passwordHash);
    return {
      revokedSessionIds: await deleteOtherSessions(transaction, userId, null),
      session: await startSession(context, transaction, userId, ipAddress),
    };
  });
  for (const sessionId of revokedSessionIds) realtime.disconnectSession(sessionId);
  return session;
}

function createWrongPasswordError(): DomainError {
  return new DomainError('wrongPassword', 'currentPassword is wrong');
}

/** Sets the password, and revokes the reset codes and every session except the caller's. */
export async function changePassword(context: ServerContext, caller: Caller, request: PasswordChange): Promise<void> {
  const user = await getUser(context.database, caller.id);
  if (!(await verifyPassword(user.passwordHash, request.currentPassword))) throw createWrongPasswordError();
  const passwordHash = await hashPassword(request.newPassword);
  const revokedSessionIds = await context.database.transaction().execute(async (transaction) => {
    const lockedUser = await lockUser(transaction, user.id);
    if (lockedUser.passwordHash !== user.passwordHash) throw createWrongPasswordError();
    await replacePassword(context, transaction, user.id, passwordHash);
    return deleteOtherSessions(transaction, user.id, caller.sessionId);
  });
  for (const sessionId of revokedSessionIds) context.realtime.disconnectSession(sessionId);
}
