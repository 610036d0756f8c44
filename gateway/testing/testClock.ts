import { setImmediate } from 'node:timers/promises';
import type { Clock } from '../clock';

export interface TestClock extends Clock {
  /** Moves the time forward in one step, then runs each interval task once and waits for it. */
  advanceTime(durationMs: number): Promise<void>;
}

export function createTestClock(startTimeMs = Date.parse('2026-07-01T12:00:00.000Z')): TestClock {
  const tasks = new Set<() => Promise<void>>();
  let uptimeMs = 0;
  return {
    getTimeMs: () => startTimeMs + uptimeMs,
    getUptimeMs: () => uptimeMs,
    async waitFor(durationMs) {
      uptimeMs += durationMs;
      await setImmediate();
    },
    scheduleInterval(_intervalMs, task) {
      tasks.add(task);
      return () => tasks.delete(task);
    },
    async advanceTime(durationMs) {
      uptimeMs += durationMs;
      await Promise.all([...tasks].map((task) => task()));
    },
  };
}
