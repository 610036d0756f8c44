import { sql } from 'kysely';
import type { Selectable } from 'kysely';
import type { Database } from '../../database/connection';
import type { AlarmTables } from './tables';

export type WebhookDelivery = Selectable<AlarmTables['webhookDeliveries']>;

export async function insertDeliveries(database: Database, payloads: object[], now: string): Promise<void> {
  await sql`
    INSERT INTO webhook_deliveries (body, created_at, next_attempt_at)
    SELECT payload::text, ${now}, ${now} FROM json_array_elements(${JSON.stringify(payloads)}) AS payload
  `.execute(database);
}

/** First attempts come first, so that a payload which the receiver refuses does not delay a new alarm. */
export function findDueDeliveries(database: Database, now: string, limit: number): Promise<WebhookDelivery[]> {
  return database
    .selectFrom('webhookDeliveries')
    .selectAll()
    .where('nextAttemptAt', '<=', now)
    .orderBy('attemptCount')
    .orderBy('id')
    .limit(limit)
    .execute();
}

export async function rescheduleDelivery(database: Database, id: number, nextAttemptAt: string): Promise<void> {
  await database
    .updateTable('webhookDeliveries')
    .set((expression) => ({ nextAttemptAt, attemptCount: expression('attemptCount', '+', 1) }))
    .where('id', '=', id)
    .execute();
}

export async function deleteDelivery(database: Database, id: number): Promise<void> {
  await database.deleteFrom('webhookDeliveries').where('id', '=', id).execute();
}

/** Returns the number of deleted rows. */
export async function deleteDeliveriesCreatedBefore(database: Database, timestamp: string): Promise<number> {
  const result = await database.deleteFrom('webhookDeliveries').where('createdAt', '<', timestamp).executeTakeFirst();
  return Number(result.numDeletedRows);
}
