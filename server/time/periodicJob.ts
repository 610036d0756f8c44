import type { ServerContext } from '../context';

export interface PeriodicJob {
  name: string;
  intervalMs: number;
  /** `/health` answers 503 when the last successful run is older than this. */
  overdueAfterMs?: number;
  run(): Promise<void>;
}

export interface RunningJob {
  name: string;
  isOverdue(): boolean;
  /** Resolves when the current run, if any, has ended. */
  stop(): Promise<void>;
}

/** Runs `job` every `intervalMs`, first after one interval. Runs never overlap, and a failed run is logged. */
export function startPeriodicJob({ clock, logger, databaseLock }: ServerContext, job: PeriodicJob): RunningJob {
  let succeededAtMs = clock.getTimeMs();
  let currentRun: Promise<void> | null = null;
  let cancelTimer = clock.setTimer(handleTimer, job.intervalMs);

  async function runJob(): Promise<void> {
    try {
      await job.run();
      succeededAtMs = clock.getTimeMs();
    } catch (error) {
      logger.error({ err: error, job: job.name }, 'periodic job failed');
    }
  }

  async function handleTimer(): Promise<void> {
    cancelTimer = clock.setTimer(handleTimer, job.intervalMs);
    if (currentRun !== null || !databaseLock.isHeld()) return;
    currentRun = runJob();
    await currentRun;
    currentRun = null;
  }

  return {
    name: job.name,
    isOverdue: () => clock.getTimeMs() - succeededAtMs > (job.overdueAfterMs ?? Infinity),
    async stop() {
      cancelTimer();
      await currentRun;
    },
  };
}
