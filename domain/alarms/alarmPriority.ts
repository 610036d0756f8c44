import type { Alarm, AlarmKind } from '../schemas/alarm';

/** Danger to the animals comes before the failure of equipment. */
export const ALARM_KINDS_BY_PRIORITY: readonly AlarmKind[] = [
  'highTemp',
  'heatStress',
  'lowTemp',
  'programInputUnavailable',
  'fault',
  'offline',
];

/** Returns the most urgent kind first, and keeps the order within a kind. */
export function sortByPriority<T extends Pick<Alarm, 'kind'>>(alarms: readonly T[]): T[] {
  return ALARM_KINDS_BY_PRIORITY.flatMap((kind) => alarms.filter((alarm) => alarm.kind === kind));
}
