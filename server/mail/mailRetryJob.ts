import type { ServerContext } from '../context';
import type { PeriodicJob } from '../time/periodicJob';
import { FIRST_RETRY_DELAY_MS } from './retryPolicy';

/** Delivers the mails whose last attempt failed, and those that a previous process left in the outbox. */
export function createMailRetryJob({ mailOutbox }: ServerContext): PeriodicJob {
  return { name: 'mailRetry', intervalMs: FIRST_RETRY_DELAY_MS, run: mailOutbox.deliverDueMails };
}
