import { formatTimestamp, HOUR_MS, SECOND_MS } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { Database } from '../../database/connection';
import { sendHttpRequest } from '../../http/sendHttpRequest';
import { calculateRetryDelayMs } from '../../mail/retryPolicy';
import type { PeriodicJob } from '../../time/periodicJob';
import {
  deleteDeliveriesCreatedBefore,
  deleteDelivery,
  findDueDeliveries,
  insertDeliveries,
  rescheduleDelivery,
} from './webhookRepository';
import type { WebhookDelivery } from './webhookRepository';

const WEBHOOK_INTERVAL_MS = 2 * SECOND_MS;
const REQUEST_TIMEOUT_MS = 5 * SECOND_MS;
const DELIVERY_LIFETIME_MS = HOUR_MS;
const MAX_DELIVERIES_PER_RUN = 100;

/** Stores the payloads in the transaction of their cause, if ALARM_WEBHOOK_URL is set. */
export async function enqueueWebhooks(
  { config, clock }: ServerContext,
  transaction: Database,
  payloads: object[],
): Promise<void> {
  if (config.ALARM_WEBHOOK_URL) await insertDeliveries(transaction, payloads, formatTimestamp(clock.getTimeMs()));
}

async function attemptDelivery(context: ServerContext, url: string, delivery: WebhookDelivery): Promise<void> {
  const { database, clock, logger } = context;
  try {
    await sendHttpRequest(url, { method: 'POST', jsonBody: delivery.body, timeoutMs: REQUEST_TIMEOUT_MS });
  } catch (error) {
    const attemptCount = delivery.attemptCount + 1;
    logger.warn({ err: error, attemptCount }, 'request to ALARM_WEBHOOK_URL failed and will be retried');
    const nextAttemptAt = formatTimestamp(clock.getTimeMs() + calculateRetryDelayMs(attemptCount));
    return rescheduleDelivery(database, delivery.id, nextAttemptAt);
  }
  await deleteDelivery(database, delivery.id);
}

async function deliverDueWebhooks(context: ServerContext): Promise<void> {
  const { config, database, clock, logger } = context;
  if (!config.ALARM_WEBHOOK_URL) return;
  const startMs = clock.getTimeMs();
  const expiredCount = await deleteDeliveriesCreatedBefore(database, formatTimestamp(startMs - DELIVERY_LIFETIME_MS));
  if (expiredCount > 0) logger.error({ expiredCount }, 'alarms for ALARM_WEBHOOK_URL expired before delivery');

  // One request at a time, because a siren or an SMS modem accepts few connections.
  for (const delivery of await findDueDeliveries(database, formatTimestamp(startMs), MAX_DELIVERIES_PER_RUN)) {
    // A shutdown waits for the current run, so a slow receiver gets the rest in later runs.
    if (clock.getTimeMs() - startMs >= WEBHOOK_INTERVAL_MS) return;
    await attemptDelivery(context, config.ALARM_WEBHOOK_URL, delivery);
  }
}

/** A job of its own, so that a slow receiver never delays the evaluation of alarms. */
export function createWebhookJob(context: ServerContext): PeriodicJob {
  return { name: 'alarmWebhook', intervalMs: WEBHOOK_INTERVAL_MS, run: () => deliverDueWebhooks(context) };
}
