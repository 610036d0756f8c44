import { STALE_THRESHOLD_MS } from '../devices/freshness';
import { getLocalTime } from '../localTime';
import type { Alarm, AlarmKind } from '../schemas/alarm';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time';

const REPEAT_INTERVAL_MS = 15 * MINUTE_MS;
const ACKNOWLEDGED_REPEAT_INTERVAL_MS = 45 * MINUTE_MS;
const KINDS_REPEATED_AFTER_ACKNOWLEDGEMENT: AlarmKind[] = ['highTemp', 'programInputUnavailable'];

/**
 * How long the first mail of an alarm waits for others with the same cause. After a power cut
 * the devices go offline as far apart as their last reports were, which is less than the stale threshold.
 */
const GROUPING_DELAY_MS: Record<AlarmKind, number> = {
  offline: STALE_THRESHOLD_MS,
  programInputUnavailable: STALE_THRESHOLD_MS,
  fault: 20 * SECOND_MS,
  highTemp: 0,
  heatStress: 0,
  lowTemp: 0,
};

export interface MailableAlarm extends Pick<Alarm, 'kind' | 'raisedAt' | 'ackAt'> {
  /** The last mail of this alarm; for `heatStress`, of any such alarm of the barn. */
  lastMailedAt: string | null;
  timezone: string;
}

/** The first alarm of a local day is mailed at once. A strict 24 hours would delay it whenever the heat comes earlier. */
function getDailyMailDueMs(raisedAtMs: number, lastMailedAtMs: number, timezone: string): number {
  const isFirstOfDay =
    raisedAtMs > lastMailedAtMs &&
    getLocalTime(timezone, raisedAtMs).weekday !== getLocalTime(timezone, lastMailedAtMs).weekday;
  return isFirstOfDay ? raisedAtMs : lastMailedAtMs + DAY_MS;
}

function getMailDueMs({ kind, raisedAt, ackAt, lastMailedAt, timezone }: MailableAlarm): number {
  const lastMailedAtMs = lastMailedAt === null ? -Infinity : Date.parse(lastMailedAt);
  if (ackAt !== null) {
    if (!KINDS_REPEATED_AFTER_ACKNOWLEDGEMENT.includes(kind)) return Infinity;
    return Math.max(Date.parse(ackAt), lastMailedAtMs) + ACKNOWLEDGED_REPEAT_INTERVAL_MS;
  }
  if (lastMailedAt === null) return Date.parse(raisedAt) + GROUPING_DELAY_MS[kind];
  if (kind === 'heatStress') return getDailyMailDueMs(Date.parse(raisedAt), lastMailedAtMs, timezone);
  return lastMailedAtMs + REPEAT_INTERVAL_MS;
}

/**
 * Takes the active alarms of one barn and returns those of the mail that is due, or none.
 * A mail includes the unacknowledged alarms that are not due yet, so that a barn's alarms repeat together.
 */
export function selectAlarmsToMail<T extends MailableAlarm>(barnAlarms: readonly T[], nowMs: number): T[] {
  function isDue(alarm: T): boolean {
    return getMailDueMs(alarm) <= nowMs;
  }

  if (!barnAlarms.some(isDue)) return [];
  return barnAlarms.filter((alarm) => isDue(alarm) || (alarm.ackAt === null && alarm.kind !== 'heatStress'));
}
