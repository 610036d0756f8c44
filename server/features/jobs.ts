import type { ServerContext } from '../context';
import type { PeriodicJob } from '../time/periodicJob';
import { createCommandExpiryJob } from './commands/commandExpiryJob';
import { createValveDeadlineJob } from './commands/valveDeadlineJob';
import { createRetentionJob } from './telemetry/retentionJob';

export function createFeatureJobs(context: ServerContext): PeriodicJob[] {
  return [
    // Jobs that are due at the same time start in this order.
    createCommandExpiryJob(context),
    createValveDeadlineJob(context),
    createRetentionJob(context),
  ];
}
