import { CONTROL_INTERVAL_MS } from '@fanstead/domain/programs/evaluateProgram';
import { SECOND_MS } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import { sendHttpRequest } from '../../http/sendHttpRequest';
import type { PeriodicJob } from '../../time/periodicJob';
import { runControlCycle } from './controlCycle';

const HEARTBEAT_TIMEOUT_MS = 10 * SECOND_MS;

export function createControlLoopJob(context: ServerContext): PeriodicJob {
  const { config, logger } = context;
  return {
    name: 'controlLoop',
    intervalMs: CONTROL_INTERVAL_MS,
    overdueAfterMs: 2.5 * CONTROL_INTERVAL_MS,
    async run() {
      const { failureCount } = await runControlCycle(context);
      if (failureCount > 0 || config.HEARTBEAT_URL === undefined) return;
      // Not awaited: a slow monitor must not delay the next cycle.
      sendHttpRequest(config.HEARTBEAT_URL, { method: 'GET', timeoutMs: HEARTBEAT_TIMEOUT_MS }).catch((error) =>
        logger.warn({ err: error }, 'request to HEARTBEAT_URL failed'),
      );
    },
  };
}
