import { expect, it } from 'vitest';
import { getLocalDayStartMs } from './localTime';

it.each([
  ['UTC', '2027-07-05T00:00:00Z', '2027-07-05T00:00:00Z'],
  ['Europe/Berlin', '2027-03-28T23:59:59+02:00', '2027-03-28T00:00:00+01:00'],
  ['Europe/Berlin', '2027-10-31T23:59:59+01:00', '2027-10-31T00:00:00+02:00'],
  ['Asia/Kolkata', '2027-07-05T00:10:00+05:30', '2027-07-05T00:00:00+05:30'],
  ['Asia/Kathmandu', '2027-07-05T12:00:00+05:45', '2027-07-05T00:00:00+05:45'],
  // Daylight saving skips midnight in Beirut and repeats it in Havana.
  ['Asia/Beirut', '2024-03-31T12:00:00+03:00', '2024-03-31T01:00:00+03:00'],
  ['America/Havana', '2024-11-03T12:00:00-05:00', '2024-11-03T00:00:00-04:00'],
])('starts the %s day of %s at %s', (timezone, now, expectedStart) => {
  expect(getLocalDayStartMs(timezone, Date.parse(now))).toBe(Date.parse(expectedStart));
});
