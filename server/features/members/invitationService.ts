import { DomainError, requireRecord } from '@fanstead/domain/errors';
import type { Invitation, InvitationRequest } from '@fanstead/domain/schemas/member';
import { DAY_MS, formatTimestamp } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import type { MailContext } from '../../mail/outbox';
import { hashSecret } from '../../secrets';
import { generateAccountCode } from '../auth/accountCodes';
import { createInvitationMail } from '../auth/accountMails';
import type { AccountLink } from '../auth/accountMails';
import { findUserByEmail, getUser } from '../auth/userRepository';
import { lockCompany } from '../companies/repository';
import { deleteInvitation, findInvitation, upsertInvitation } from './invitationRepository';
import { findMembers } from './membershipRepository';

const INVITATION_LIFETIME_MS = 7 * DAY_MS;

function formatInvitationMailKey(invitationId: string): string {
  return `invitation:${invitationId}`;
}

/** Stores an invitation with a new code, which replaces any earlier one, and enqueues its mail. */
export async function issueInvitation(
  { config, clock, mailOutbox }: MailContext,
  transaction: Database,
  companyId: string,
  { email, role, language }: Pick<Invitation, 'email' | 'role' | 'language'>,
): Promise<{ invitation: Invitation; link: AccountLink }> {
  const company = await lockCompany(transaction, companyId);
  if ((await findMembers(transaction, companyId)).some((member) => member.email === email)) {
    throw new DomainError('alreadyMember', `${email} is already a member of the company`, { email });
  }
  const code = generateAccountCode();
  const codeHash = hashSecret(code);
  const expiresAt = formatTimestamp(clock.getTimeMs() + INVITATION_LIFETIME_MS);
  const invitation = await upsertInvitation(transaction, { companyId, email, role, language, codeHash, expiresAt });

  // The record keeps the requested language, so it does not tell the admin whether the account exists.
  const mailLanguage = (await findUserByEmail(transaction, email))?.language ?? language;
  const link: AccountLink = { kind: 'invitation', code, language: mailLanguage, publicUrl: config.PUBLIC_URL };
  const content = createInvitationMail(link, company.name, role);
  const cancellationKey = formatInvitationMailKey(invitation.id);
  await mailOutbox.cancelMails(transaction, cancellationKey);
  await mailOutbox.enqueueMail(transaction, { recipient: email, content, expiresAt, cancellationKey });
  return { invitation, link };
}

/** Deletes an invitation together with its undelivered mail. */
export async function discardInvitation(
  { mailOutbox }: ServerContext,
  transaction: Database,
  { companyId, id }: Invitation,
): Promise<void> {
  await deleteInvitation(transaction, companyId, id);
  await mailOutbox.cancelMails(transaction, formatInvitationMailKey(id));
}

async function lockInvitation(transaction: Database, companyId: string, id: string): Promise<Invitation> {
  await lockCompany(transaction, companyId);
  return requireRecord(await findInvitation(transaction, companyId, id), 'invitation', id);
}

async function commitInvitationChange<T>(
  { database, realtime, mailOutbox }: ServerContext,
  companyId: string,
  applyChange: (transaction: Database) => Promise<T>,
): Promise<T> {
  const result = await database.transaction().execute(applyChange);
  realtime.publishRecordsChanged(companyId, ['invitations']);
  void mailOutbox.deliverDueMails();
  return result;
}

export function inviteUser(
  context: ServerContext,
  companyId: string,
  inviterId: string,
  request: InvitationRequest,
): Promise<Invitation> {
  return commitInvitationChange(context, companyId, async (transaction) => {
    const language = request.language ?? (await getUser(transaction, inviterId)).language;
    return (await issueInvitation(context, transaction, companyId, { ...request, language })).invitation;
  });
}

export function resendInvitation(context: ServerContext, companyId: string, id: string): Promise<Invitation> {
  return commitInvitationChange(context, companyId, async (transaction) => {
    const invitation = await lockInvitation(transaction, companyId, id);
    return (await issueInvitation(context, transaction, companyId, invitation)).invitation;
  });
}

export function cancelInvitation(context: ServerContext, companyId: string, id: string): Promise<void> {
  return commitInvitationChange(context, companyId, async (transaction) =>
    discardInvitation(context, transaction, await lockInvitation(transaction, companyId, id)),
  );
}
