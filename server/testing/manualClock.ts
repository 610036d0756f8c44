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
  /** Changes the time as an NTP correction does: the uptime and the timers are unaffected. */
  stepTime(offsetMs: number): void;
}

export function createManualClock(startTimeMs: number): ManualClock {
  const timers = new Set<Timer>();
  let uptimeMs = 0;
  let bootTimeMs = startTimeMs;

  async function runTimersUntil(endMs: number): Promise<void> {
    for (;;) {
      const [timer] = [...timers].sort((first, second) => first.dueAtMs - second.dueAtMs);
      if (!timer || timer.dueAtMs > endMs) break;
      timers.delete(timer);
      uptimeMs = Math.max(uptimeMs, timer.dueAtMs);
      await timer.callback();
    }
    uptimeMs = endMs;
  }

  return {
    getTimeMs: () => bootTimeMs + uptimeMs,
    getUptimeMs: () => uptimeMs,
    setTimer(callback, delayMs) {
      const timer = { dueAtMs: uptimeMs + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    advance: (durationMs) => runTimersUntil(uptimeMs + durationMs),
    jump(durationMs) {
      uptimeMs += durationMs;
      return runTimersUntil(uptimeMs);
    },
    stepTime(offsetMs) {
      bootTimeMs += offsetMs;
    },
  };
}
