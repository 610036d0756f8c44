import { describe, expect, it } from 'vitest';
import { isInsideSchedule } from './schedule';

function isInside(schedule, time, timezone = 'Europe/Berlin') {
  return isInsideSchedule(schedule, timezone, Date.parse(time));
}

// 2027-07-05 is a Monday.
describe('isInsideSchedule', () => {
  it.each([
    ['2027-07-05T05:59:59+02:00', false],
    ['2027-07-05T06:00:00+02:00', true],
    ['2027-07-05T19:59:59+02:00', true],
    ['2027-07-05T20:00:00+02:00', false],
    ['2027-07-06T12:00:00+02:00', false],
  ])('includes the start and excludes the end and other days: %s', (time, expected) => {
    expect(isInside({ days: [1], start: '06:00', end: '20:00' }, time)).toBe(expected);
  });

  it.each([
    ['2027-07-04T03:00:00+02:00', false],
    ['2027-07-04T22:00:00+02:00', true],
    ['2027-07-05T00:00:00+02:00', true],
    ['2027-07-05T05:59:00+02:00', true],
    ['2027-07-05T06:00:00+02:00', false],
    ['2027-07-05T22:00:00+02:00', false],
  ])('assigns a 22:00-06:00 window to its start day, Sunday: %s', (time, expected) => {
    expect(isInside({ days: [7], start: '22:00', end: '06:00' }, time)).toBe(expected);
  });

  it.each([
    ['2027-07-05T07:59:00+02:00', false],
    ['2027-07-05T08:00:00+02:00', true],
    ['2027-07-06T07:59:00+02:00', true],
    ['2027-07-06T08:00:00+02:00', false],
  ])('treats equal start and end as 24 hours: %s', (time, expected) => {
    expect(isInside({ days: [1], start: '08:00', end: '08:00' }, time)).toBe(expected);
  });

  it.each([
    ['2027-03-28T01:59:00+01:00', false],
    ['2027-03-28T03:00:00+02:00', true],
    ['2027-03-28T06:00:00+02:00', false],
  ])('starts a window whose start the spring change in Europe/Berlin skips: %s', (time, expected) => {
    expect(isInside({ days: [7], start: '02:30', end: '06:00' }, time)).toBe(expected);
  });

  it.each([
    ['2027-10-31T02:30:00+02:00', true],
    ['2027-10-31T02:30:00+01:00', true],
    ['2027-10-31T05:59:00+01:00', true],
    ['2027-10-31T06:00:00+01:00', false],
  ])('covers the hour that the autumn change in Europe/Berlin repeats: %s', (time, expected) => {
    expect(isInside({ days: [6], start: '22:00', end: '06:00' }, time)).toBe(expected);
  });

  it('uses the weekday of a timezone with a 45-minute offset', () => {
    expect(isInside({ days: [1], start: '00:00', end: '00:01' }, '2027-07-04T18:15:00Z', 'Asia/Kathmandu')).toBe(true);
  });
});
