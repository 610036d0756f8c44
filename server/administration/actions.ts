import { formatAccountCode } from '@fanstead/domain/accounts/accountCodes';
import { requireRecord } from '@fanstead/domain/errors';
import type { Language } from '@fanstead/domain/schemas/common';
import type { CompanyRequest } from '@fanstead/domain/schemas/company';
import type { InvitationRequest } from '@fanstead/domain/schemas/member';
import { formatTimestamp } from '@fanstead/domain/time';
import type { Database } from '../database/connection';
import { formatLinkUrl } from '../features/auth/accountMails';
import type { AccountLink } from '../features/auth/accountMails';
import { issueReset } from '../features/auth/passwordService';
import { findUserByEmail } from '../features/auth/userRepository';
import { findAllCompanies, insertCompany } from '../features/companies/repository';
import { issueInvitation } from '../features/members/invitationService';
import type { MailContext } from '../mail/outbox';

/** One CLI command. It resolves to the lines to print after the commit of `transaction`. */
export type Action<Options> = (context: MailContext, transaction: Database, options: Options) => Promise<string[]>;

function formatLinkLines(link: AccountLink): string[] {
  return [`Link: ${formatLinkUrl(link)}`, `Code: ${formatAccountCode(link.code)}`];
}

export async function inviteMember(
  context: MailContext,
  transaction: Database,
  { companyId, ...request }: InvitationRequest & { companyId: string; language: Language },
): Promise<string[]> {
  const { invitation, link } = await issueInvitation(context, transaction, companyId, request);
  return [
    `Invited ${invitation.email} as ${invitation.role}, valid until ${invitation.expiresAt}`,
    ...formatLinkLines(link),
  ];
}

export async function createCompany(
  context: MailContext,
  transaction: Database,
  { name, timezone, adminEmail, language }: CompanyRequest & { adminEmail: string; language: Language },
): Promise<string[]> {
  const createdAt = formatTimestamp(context.clock.getTimeMs());
  const { id: companyId } = await insertCompany(transaction, { name, timezone, createdAt });
  return [
    `Created company "${name}" with id ${companyId}`,
    ...(await inviteMember(context, transaction, { companyId, email: adminEmail, role: 'admin', language })),
  ];
}

export async function listCompanies(_context: MailContext, transaction: Database): Promise<string[]> {
  return (await findAllCompanies(transaction)).map(({ id, timezone, name }) => [id, timezone, name].join('\t'));
}

export async function resetPassword(
  context: MailContext,
  transaction: Database,
  { email }: { email: string },
): Promise<string[]> {
  const user = requireRecord(await findUserByEmail(transaction, email), 'user', email);
  return [
    `Created a password reset code for ${email}`,
    ...formatLinkLines(await issueReset(context, transaction, user)),
  ];
}
