import type { Generated } from 'kysely';

export interface MailTables {
  outboxMails: {
    id: Generated<number>;
    cancellationKey: string | null;
    recipient: string;
    encryptedMessage: Buffer;
    attemptCount: Generated<number>;
    nextAttemptAt: string;
    expiresAt: string;
  };
}
