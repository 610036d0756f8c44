import { getLocalTime } from '../localTime';
import type { Schedule } from '../schemas/program';

/**
 * Compares wall-clock times, so a daylight-saving change never skips a start.
 * A window that passes midnight belongs to its start day, and equal `start` and `end` mean 24 hours.
 */
export function isInsideSchedule(schedule: Schedule | null, timezone: string, nowMs: number): boolean {
  if (schedule === null) return true;
  const { days, start, end } = schedule;
  const { weekday, time } = getLocalTime(timezone, nowMs);
  const hasStartedToday = days.includes(weekday) && time >= start;
  if (start < end) return hasStartedToday && time < end;
  const previousWeekday = weekday === 1 ? 7 : weekday - 1;
  return hasStartedToday || (days.includes(previousWeekday) && time < end);
}
