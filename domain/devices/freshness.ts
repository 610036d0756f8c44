import { MINUTE_MS } from '../time';

export const STALE_THRESHOLD_MS = MINUTE_MS;
export const OFFLINE_THRESHOLD_MS = 5 * MINUTE_MS;

/** After a server start or a database outage, devices get this long to report before they count as lost. */
export const REPORT_GRACE_PERIOD_MS = MINUTE_MS;

export type Freshness = 'fresh' | 'stale' | 'offline';

export function getFreshness(updatedAtMs: number, nowMs: number): Freshness {
  const ageMs = nowMs - updatedAtMs;
  if (ageMs >= OFFLINE_THRESHOLD_MS) return 'offline';
  return ageMs >= STALE_THRESHOLD_MS ? 'stale' : 'fresh';
}

/** A server timestamp far in the future is from before a backward clock step, so its age is unknown and it expires too. */
export function isExpired(receivedAtMs: number, nowMs: number): boolean {
  return Math.abs(nowMs - receivedAtMs) >= OFFLINE_THRESHOLD_MS;
}
