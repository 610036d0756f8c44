import type { Clock } from '../time/clock';

interface Timer {
  dueAtMs: number;
  callback: () => void | Promise<void>;
}

export interface ManualClock extends Clock {
  /** Moves the time forward and awaits each timer at its due time, so a periodic job runs once per interval. */
  advance(durationMs: number): Promise<void>;
  /** Moves the time forward at once and then awaits the overdue timers, so a periodic job runs only once. */
  jump(durationMs: number): Promise<void>;
}

export function createManualClock(startTimeMs: number): ManualClock {
  const timers = new Set<Timer>();
  let nowMs = startTimeMs;

  async function runTimersUntil(endMs: number): Promise<void> {
    for (;;) {
      const [timer] = [...timers].sort((first, second) => first.dueAtMs - second.dueAtMs);
      if (!timer || timer.dueAtMs > endMs) break;
      timers.delete(timer);
      nowMs = Math.max(nowMs, timer.dueAtMs);
      await timer.callback();
    }
    nowMs = endMs;
  }

  return {
    getTimeMs: () => nowMs,
    setTimer(callback, delayMs) {
      const timer = { dueAtMs: nowMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance: (durationMs) => runTimersUntil(nowMs + durationMs),
    jump(durationMs) {
      nowMs += durationMs;
      return runTimersUntil(nowMs);
    },
  };
}
