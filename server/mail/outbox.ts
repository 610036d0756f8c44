import { formatTimestamp, MINUTE_MS } from '@fanstead/domain/time';
import type { ServerDependencies } from '../context';
import type { Database } from '../database/connection';
import { renderHtml, renderText } from './layout';
import type { MailContent } from './layout';
import { decryptMessage, encryptMessage } from './messageEncryption';
import { deleteMail, deleteMailsByKey, insertMail, leaseDueMails, rescheduleMail } from './outboxRepository';
import type { OutboxRow } from './outboxRepository';
import { calculateRetryDelayMs, isRecipientRefused } from './retryPolicy';
import type { SmtpError } from './retryPolicy';

const CONCURRENT_DELIVERY_COUNT = 3;
// Longer than an SMTP attempt. If the process ends during the attempt, the mail is due again after this time.
const LEASE_DURATION_MS = 2 * MINUTE_MS;
// RFC 3834: suppresses out-of-office replies.
const HEADERS = { 'Auto-Submitted': 'auto-generated' };

interface OutgoingMail {
  recipient: string;
  content: MailContent;
  /** A mail that is still undelivered at this time is dropped. */
  expiresAt: string;
  cancellationKey?: string;
}

export interface MailOutbox {
  /** Stores `mail` in the transaction of its cause. Call `deliverDueMails` after the commit. */
  enqueueMail(transaction: Database, mail: OutgoingMail): Promise<void>;
  /** Drops the undelivered mails that were enqueued with `cancellationKey`. */
  cancelMails(transaction: Database, cancellationKey: string): Promise<void>;
  /** Never rejects. A request must not await it, because an SMTP attempt can take many seconds. */
  deliverDueMails(): Promise<void>;
  /** Finishes the attempts in progress and starts no others. */
  close(): Promise<void>;
}

/** What the server and the CLI both have for sending mail. */
export type MailContext = ServerDependencies & { mailOutbox: MailOutbox };

function dropMail({ database, logger }: ServerDependencies, mail: OutboxRow, reason: string): Promise<void> {
  logger.error({ recipient: mail.recipient }, `mail dropped: ${reason}`);
  return deleteMail(database, mail.id);
}

function handleFailure(dependencies: ServerDependencies, mail: OutboxRow, error: SmtpError): Promise<void> {
  if (isRecipientRefused(error)) return dropMail(dependencies, mail, error.message);
  const { database, clock, logger } = dependencies;
  const { id, recipient, attemptCount } = mail;
  logger.warn({ recipient, attemptCount }, `mail delivery failed and will be retried: ${error.message}`);
  return rescheduleMail(database, id, formatTimestamp(clock.getTimeMs() + calculateRetryDelayMs(attemptCount)));
}

async function deliverMail(dependencies: ServerDependencies, mail: OutboxRow): Promise<void> {
  const { config, database, mailTransport, clock } = dependencies;
  if (Date.parse(mail.expiresAt) <= clock.getTimeMs()) return dropMail(dependencies, mail, 'expired before delivery');
  const message = decryptMessage(mail.encryptedMessage, config.JWT_SECRET);
  if (message === null) return dropMail(dependencies, mail, 'encrypted with another JWT_SECRET');
  try {
    await mailTransport.sendMail({ ...message, from: config.MAIL_FROM, to: mail.recipient, headers: HEADERS });
  } catch (error) {
    return handleFailure(dependencies, mail, error as SmtpError);
  }
  await deleteMail(database, mail.id);
}

export function createMailOutbox(dependencies: ServerDependencies): MailOutbox {
  const { config, database, clock, logger } = dependencies;
  let lastRun = Promise.resolve();
  let isClosed = false;

  async function drainOutbox(): Promise<void> {
    while (!isClosed) {
      const nowMs = clock.getTimeMs();
      const leasedUntil = formatTimestamp(nowMs + LEASE_DURATION_MS);
      const mails = await leaseDueMails(database, formatTimestamp(nowMs), leasedUntil, CONCURRENT_DELIVERY_COUNT);
      if (mails.length === 0) return;
      await Promise.all(mails.map((mail) => deliverMail(dependencies, mail)));
    }
  }

  return {
    enqueueMail(transaction, { content, ...mail }) {
      const message = { subject: content.subject, text: renderText(content), html: renderHtml(content) };
      return insertMail(transaction, {
        ...mail,
        encryptedMessage: encryptMessage(message, config.JWT_SECRET),
        nextAttemptAt: formatTimestamp(clock.getTimeMs()),
      });
    },
    cancelMails: deleteMailsByKey,
    deliverDueMails() {
      lastRun = lastRun.then(drainOutbox).catch((error) => logger.error({ err: error }, 'mail outbox failed'));
      return lastRun;
    },
    close() {
      isClosed = true;
      return lastRun;
    },
  };
}
