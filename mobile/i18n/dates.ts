import type { Language } from '@fanstead/domain/schemas/common';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import 'moment/locale/ar';
import 'moment/locale/de';
import 'moment/locale/ru';
import 'moment/locale/tr';

/** An ISO 8601 timestamp or epoch milliseconds. */
type Time = string | number;

export interface DateFormatter {
  formatTime: (time: Time) => string;
  /** A wall-clock time "HH:mm" in the digits of the language. */
  formatTimeOfDay: (timeOfDay: string) => string;
  /** Day and month. */
  formatDate: (time: Time) => string;
  /** Includes the year unless it is the current one. */
  formatDateTime: (time: Time) => string;
  /** The abbreviated name of an ISO weekday (1 is Monday). */
  formatWeekday: (isoWeekday: number) => string;
}

const TIME_PATTERN = 'HH:mm';

export function createDateFormatter(language: Language, timezone: string): DateFormatter {
  const datePattern = language === 'de' ? 'D.\u00A0MMM' : 'D\u00A0MMM';

  function localizeTime(time: Time): moment.Moment {
    return moment(time).tz(timezone).locale(language);
  }

  return {
    formatTime: (time) => localizeTime(time).format(TIME_PATTERN),
    formatTimeOfDay: (timeOfDay) => moment.localeData(language).postformat(timeOfDay),
    formatDate: (time) => localizeTime(time).format(datePattern),
    formatDateTime: (time) => {
      const localTime = localizeTime(time);
      const yearPattern = localTime.isSame(Date.now(), 'year') ? '' : ' YYYY';
      return localTime.format(`${datePattern}${yearPattern}, ${TIME_PATTERN}`);
    },
    formatWeekday: (isoWeekday) => moment().locale(language).isoWeekday(isoWeekday).format('ddd'),
  };
}
