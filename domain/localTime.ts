import { MINUTE_MS } from './time';

// Every timezone offset is a multiple of this.
const OFFSET_STEP_MS = 15 * MINUTE_MS;
const WEEKDAY_NAMES = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

// Constructing a formatter costs far more than using one.
const formattersByTimezone = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  const options = { timeZone, weekday: 'short', hour: '2-digit', minute: '2-digit', hourCycle: 'h23' } as const;
  const formatter = formattersByTimezone.get(timeZone) ?? new Intl.DateTimeFormat('en-US', options);
  formattersByTimezone.set(timeZone, formatter);
  return formatter;
}

/** Returns the ISO weekday and the "HH:mm" wall-clock time. */
export function getLocalTime(timezone: string, nowMs: number): { weekday: number; time: string } {
  const parts = getFormatter(timezone).formatToParts(nowMs);
  const { weekday = '', hour, minute } = Object.fromEntries(parts.map(({ type, value }) => [type, value]));
  return { weekday: WEEKDAY_NAMES.indexOf(weekday) + 1, time: `${hour}:${minute}` };
}

/** Returns the first instant of the local day that contains `nowMs`, also when daylight saving skips its 00:00. */
export function getLocalDayStartMs(timezone: string, nowMs: number): number {
  const { weekday } = getLocalTime(timezone, nowMs);
  let startMs = Math.floor(nowMs / OFFSET_STEP_MS) * OFFSET_STEP_MS;
  while (getLocalTime(timezone, startMs - OFFSET_STEP_MS).weekday === weekday) startMs -= OFFSET_STEP_MS;
  return startMs;
}
