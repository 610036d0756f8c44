import type { Schedule } from '@fanstead/domain/schemas/program';
import type { TFunction } from 'i18next';
import type { Formatter } from '@/i18n/formatter';

export const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

/** Only the presence of the two options matters. */
interface ScheduleSettings {
  schedule: Schedule | null;
  outsideScheduleRules: object | null;
  minimumVentilation: object | null;
}

export function describeSchedule({ days, start, end }: Schedule, t: TFunction, formatter: Formatter): string {
  const isDaily = days.length === ISO_WEEKDAYS.length;
  const daysText = isDaily ? t('programs.everyDay') : formatter.formatList(days.map(formatter.formatWeekday));
  return t('programs.window', {
    days: daysText,
    start: formatter.formatTimeOfDay(start),
    end: formatter.formatTimeOfDay(end),
  });
}

/** Says what the fans do when the window ends. Returns null if it never does. */
export function describeScheduleEnd(settings: ScheduleSettings, t: TFunction, formatter: Formatter): string | null {
  const { schedule, outsideScheduleRules, minimumVentilation } = settings;
  if (schedule === null || (schedule.start === schedule.end && schedule.days.length === ISO_WEEKDAYS.length))
    return null;
  const time = formatter.formatTimeOfDay(schedule.end);
  if (outsideScheduleRules) return t('programs.scheduleEnd.otherRules', { time });
  return minimumVentilation
    ? t('programs.scheduleEnd.minimumVentilation', { time })
    : t('programs.scheduleEnd.stop', { time });
}
