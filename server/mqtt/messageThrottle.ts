const MESSAGES_PER_SECOND = 500;
const BURST_MESSAGE_COUNT = 5_000;
const MESSAGE_INTERVAL_MS = 1_000 / MESSAGES_PER_SECOND;

/** Counts one message at the monotonic time `elapsedMs` and returns how long its sender must wait, in ms. */
export type MessageThrottle = (elapsedMs: number) => number;

/** A token bucket, kept as the time at which it is full again. */
export function createMessageThrottle(): MessageThrottle {
  let fullAtMs = 0;
  return (elapsedMs) => {
    fullAtMs = Math.max(fullAtMs, elapsedMs) + MESSAGE_INTERVAL_MS;
    return Math.max(0, fullAtMs - elapsedMs - BURST_MESSAGE_COUNT * MESSAGE_INTERVAL_MS);
  };
}
