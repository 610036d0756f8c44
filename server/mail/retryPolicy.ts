import { MINUTE_MS, SECOND_MS } from '@fanstead/domain/time';

export const FIRST_RETRY_DELAY_MS = 10 * SECOND_MS;
// Short, because an alarm must follow soon after the end of an outage.
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

/** The fields that nodemailer adds when the SMTP server refuses a command. */
export interface SmtpError extends Error {
  command?: string;
  response?: string;
}

export function calculateRetryDelayMs(attemptCount: number): number {
  return Math.min(FIRST_RETRY_DELAY_MS * 2 ** (attemptCount - 1), MAX_RETRY_DELAY_MS);
}

/** The status 5.7.x ("relay access denied") concerns the SMTP account, not the recipient, and can be corrected. */
export function isRecipientRefused({ command, response = '' }: SmtpError): boolean {
  return command === 'RCPT TO' && /^5\d\d(?![ -]5\.7\.)/.test(response);
}
