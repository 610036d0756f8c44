import type { Insertable, Selectable } from 'kysely';
import type { Database } from '../database/connection';
import type { MailTables } from './tables';

export type OutboxRow = Selectable<MailTables['outboxMails']>;

export async function insertMail(database: Database, mail: Insertable<MailTables['outboxMails']>): Promise<void> {
  await database.insertInto('outboxMails').values(mail).execute();
}

/** Returns due mails, oldest first, and hides them from other processes (the server, the CLI) until `leasedUntil`. */
export async function leaseDueMails(
  database: Database,
  now: string,
  leasedUntil: string,
  limit: number,
): Promise<OutboxRow[]> {
  const mails = await database
    .with('dueMails', (query) =>
      query
        .selectFrom('outboxMails')
        .select('id')
        .where('nextAttemptAt', '<=', now)
        .orderBy('attemptCount')
        .orderBy('id')
        .limit(limit)
        .forUpdate()
        .skipLocked(),
    )
    .updateTable('outboxMails')
    .set((expression) => ({ nextAttemptAt: leasedUntil, attemptCount: expression('attemptCount', '+', 1) }))
    .where('id', 'in', (query) => query.selectFrom('dueMails').select('id'))
    .returningAll()
    .execute();
  return mails.sort((first, second) => first.id - second.id);
}

export async function rescheduleMail(database: Database, id: number, nextAttemptAt: string): Promise<void> {
  await database.updateTable('outboxMails').set({ nextAttemptAt }).where('id', '=', id).execute();
}

export async function deleteMail(database: Database, id: number): Promise<void> {
  await database.deleteFrom('outboxMails').where('id', '=', id).execute();
}

export async function deleteMailsByKey(database: Database, cancellationKey: string): Promise<void> {
  await database.deleteFrom('outboxMails').where('cancellationKey', '=', cancellationKey).execute();
}
