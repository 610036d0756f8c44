import { CONTROL_INTERVAL_MS } from '@fanstead/domain/programs/evaluateProgram';
import { SECOND_MS } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../time/periodicJob';
import { runControlCycle } from './controlCycle';

const HEARTBEAT_TIMEOUT_MS = 10 * SECOND_MS;

async function sendHeartbeat(url: string): Promise<void> {
  const response = await fetch(url, { signal: AbortSignal.timeout(HEARTBEAT_TIMEOUT_MS) });
  await response.body?.cancel();
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);
}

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
      sendHeartbeat(config.HEARTBEAT_URL).catch((error) =>
        logger.warn({ err: error }, 'request to HEARTBEAT_URL failed'),
      );
    },
  };
}
