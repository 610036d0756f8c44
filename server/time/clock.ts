export type CancelTimer = () => void;

/** The source of every stored timestamp and deadline. Only I/O pacing (batching, throttling, reconnects) bypasses it. */
export interface Clock {
  getTimeMs(): number;
  /** Monotonic: unlike `getTimeMs`, it does not change when the computer's clock is set. */
  getUptimeMs(): number;
  /** `callback` must handle its own errors. */
  setTimer(callback: () => void | Promise<void>, delayMs: number): CancelTimer;
}

export const systemClock: Clock = {
  getTimeMs: () => Date.now(),
  getUptimeMs: () => performance.now(),
  setTimer(callback, delayMs) {
    const timer = setTimeout(callback, Math.max(0, delayMs)).unref();
    return () => clearTimeout(timer);
  },
};
