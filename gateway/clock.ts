import { setTimeout } from 'node:timers/promises';

export interface Clock {
  /** Epoch milliseconds, for timestamps only: a computer without a battery clock jumps when it reaches NTP. */
  getTimeMs(): number;
  /** Monotonic milliseconds, for every duration. */
  getUptimeMs(): number;
  waitFor(durationMs: number): Promise<void>;
  /** Returns the function that cancels the interval. */
  scheduleInterval(intervalMs: number, task: () => Promise<void>): () => void;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getUptimeMs: () => performance.now(),
  waitFor: (durationMs) => setTimeout(durationMs),
  scheduleInterval(intervalMs, task) {
    const timer = setInterval(task, intervalMs);
    return () => clearInterval(timer);
  },
};
