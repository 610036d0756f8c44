import { SECOND_MS } from '@fanstead/domain/time';
import { createTransport } from 'nodemailer';
import type { MailTransport } from '../context';

/** With nodemailer's default timeouts, one stalled connection would delay the next mails by up to 10 min. */
export function createSmtpTransport(smtpUrl: string): MailTransport {
  return createTransport({
    url: smtpUrl,
    dnsTimeout: 10 * SECOND_MS,
    connectionTimeout: 10 * SECOND_MS,
    greetingTimeout: 15 * SECOND_MS,
    socketTimeout: 30 * SECOND_MS,
  });
}
