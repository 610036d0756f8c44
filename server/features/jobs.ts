import type { ServerContext } from '../context';
import { createMailRetryJob } from '../mail/mailRetryJob';
import type { PeriodicJob } from '../time/periodicJob';
import { createAlarmJob } from './alarms/alarmJob';
import { createWebhookJob } from './alarms/webhookJob';
import { createCommandExpiryJob } from './commands/commandExpiryJob';
import { createValveDeadlineJob } from './commands/valveDeadlineJob';
import { createControlLoopJob } from './programs/controlLoopJob';
import { createRollupJob } from './rollups/rollupJob';
import { createRetentionJob } from './telemetry/retentionJob';

export function createFeatureJobs(context: ServerContext): PeriodicJob[] {
  return [
    // Jobs that are due at the same time start in this order.
    createCommandExpiryJob(context),
    createValveDeadlineJob(context),
    createControlLoopJob(context),
    createRetentionJob(context),
    createRollupJob(context),
    createMailRetryJob(context),
    createAlarmJob(context),
    createWebhookJob(context),
  ];
}
