import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';
import type { Option } from '@/components/common/option';

/** Returns the zones that countries use, without historical aliases, plus UTC and `currentTimezone`. */
export function createTimezoneOptions(currentTimezone: string): Option<string>[] {
  const countryTimezones = moment.tz.countries().flatMap((country) => moment.tz.zonesForCountry(country));
  const timezones = new Set([currentTimezone, ...countryTimezones.sort(), 'UTC']);
  return [...timezones].map((value) => ({ value, label: value.replaceAll('_', ' ') }));
}
