import { DomainError } from '@fanstead/domain/errors';
import type {
  AcceptedInvitation,
  Invitation,
  InvitationAcceptance,
  InvitationPreview,
} from '@fanstead/domain/schemas/member';
import { formatTimestamp } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { hashSecret } from '../../secrets';
import { requireValidCode } from '../auth/accountCodes';
import { hashPassword } from '../auth/passwords';
import { startSession } from '../auth/sessionService';
import { findUserByEmail, insertUser, lockEmail } from '../auth/userRepository';
import type { User } from '../auth/userRepository';
import { getCompany, lockCompany } from '../companies/repository';
import { findInvitationByCode } from './invitationRepository';
import { discardInvitation } from './invitationService';
import { insertMembership } from './membershipRepository';

async function getValidInvitation(database: Database, code: string, nowMs: number): Promise<Invitation> {
  return requireValidCode(await findInvitationByCode(database, hashSecret(code)), nowMs);
}

export async function previewInvitation({ database, clock }: ServerContext, code: string): Promise<InvitationPreview> {
  const { companyId, email, role } = await getValidInvitation(database, code, clock.getTimeMs());
  const company = await getCompany(database, companyId);
  const user = await findUserByEmail(database, email);
  return { email, role, companyName: company.name, hasAccount: user !== undefined };
}

async function createInvitedUser(
  transaction: Database,
  { email, language }: Invitation,
  { displayName, password }: InvitationAcceptance,
  nowMs: number,
): Promise<User> {
  if (!displayName || !password) {
    const field = displayName ? 'password' : 'displayName';
    throw new DomainError('invalidRequest', `${field} is required for a new user`, { field });
  }
  const passwordHash = await hashPassword(password);
  return insertUser(transaction, { email, displayName, passwordHash, language, createdAt: formatTimestamp(nowMs) });
}

/** Adds the membership. Only a user that this call creates is signed in; an existing account stays unchanged. */
export async function acceptInvitation(
  context: ServerContext,
  request: InvitationAcceptance,
  ipAddress: string,
): Promise<AcceptedInvitation> {
  const { database, clock, realtime } = context;
  const nowMs = clock.getTimeMs();
  const { companyId, email } = await getValidInvitation(database, request.code, nowMs);
  const { userId, session } = await database.transaction().execute(async (transaction) => {
    await lockCompany(transaction, companyId);
    await lockEmail(transaction, email);
    // The previous holder of the company lock may have used, replaced or canceled the code.
    const invitation = await getValidInvitation(transaction, request.code, nowMs);
    const existingUser = await findUserByEmail(transaction, email);
    const { id } = existingUser ?? (await createInvitedUser(transaction, invitation, request, nowMs));
    await insertMembership(transaction, companyId, id, invitation.role);
    await discardInvitation(context, transaction, invitation);
    return { userId: id, session: existingUser ? null : await startSession(context, transaction, id, ipAddress) };
  });
  realtime.publishRecordsChanged(companyId, ['members', 'invitations']);
  realtime.publishMembershipsChanged(userId);
  return { companyId, email, session };
}
