import { formatAccountCode } from '@fanstead/domain/accounts/accountCodes';
import type { AccountLinkKind } from '@fanstead/domain/accounts/accountLinks';
import type { Language, Role } from '@fanstead/domain/schemas/common';
import type { MailBlock, MailContent } from '../../mail/layout';
import { createTranslator } from '../../mail/translator';
import ar from './translations/ar.json';
import de from './translations/de.json';
import en from './translations/en.json';
import ru from './translations/ru.json';
import tr from './translations/tr.json';

export const getTranslate = createTranslator({ en, tr, ar, ru, de });

export interface AccountLink {
  kind: AccountLinkKind;
  code: string;
  language: Language;
  publicUrl: string;
}

/** Mail clients do not open a custom URL scheme, so the mailed link leads to a page of this server. */
export function formatLinkUrl({ kind, code, language, publicUrl }: AccountLink): string {
  return `${publicUrl}/${kind}?code=${code}&lang=${language}`;
}

export function createManualEntryBlocks({ kind, code, language, publicUrl }: AccountLink): MailBlock[] {
  const t = getTranslate(language);
  return [
    { type: 'paragraph', text: t(`${kind}.codeHint`) },
    { type: 'literal', text: formatAccountCode(code) },
    { type: 'paragraph', text: t('serverAddress') },
    { type: 'literal', text: publicUrl },
  ];
}

function createLinkBlocks(link: AccountLink): MailBlock[] {
  const t = getTranslate(link.language);
  return [
    { type: 'button', label: t(`${link.kind}.action`), url: formatLinkUrl(link) },
    ...createManualEntryBlocks(link),
    { type: 'note', text: t(`${link.kind}.validity`) },
  ];
}

export function createInvitationMail(link: AccountLink, companyName: string, role: Role): MailContent {
  const t = getTranslate(link.language);
  return {
    language: link.language,
    subject: t('invitation.subject', { companyName }),
    blocks: [
      { type: 'paragraph', text: t('invitation.introduction', { companyName }) },
      { type: 'paragraph', text: t('invitation.role', { role: t(`roles.${role}`) }) },
      ...createLinkBlocks(link),
    ],
  };
}

export function createResetMail(link: AccountLink, email: string): MailContent {
  const t = getTranslate(link.language);
  return {
    language: link.language,
    subject: t('reset.subject'),
    blocks: [{ type: 'paragraph', text: t('reset.introduction', { email }) }, ...createLinkBlocks(link)],
  };
}
