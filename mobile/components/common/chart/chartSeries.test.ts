import * as fc from 'fast-check';
import { plotSeries } from './chartSeries';
import { createTimeAxis } from './timeAxis';
import { createValueAxis, getAxisFraction } from './valueAxis';

function formatTimes(timesMs: number[]) {
  return timesMs.map((timeMs) => new Date(timeMs).toISOString().slice(0, 16));
}

describe('createValueAxis', () => {
  test.each([
    { minimum: 0, maximum: 100, fractionDigits: 0, expected: { start: 0, step: 25 } },
    { minimum: 18.4, maximum: 31.2, fractionDigits: 1, expected: { start: 16, step: 4 } },
    { minimum: -7.5, maximum: 3, fractionDigits: 1, expected: { start: -9, step: 3 } },
    { minimum: 0, maximum: 0, fractionDigits: 0, expected: { start: 0, step: 1 } },
  ])('covers $minimum to $maximum with round steps', ({ minimum, maximum, fractionDigits, expected }) => {
    expect(createValueAxis(minimum, maximum, fractionDigits)).toEqual(expected);
  });

  test('contains both extremes of any range', () => {
    const valueArbitrary = fc.double({ min: -1e6, max: 1e6, noNaN: true });
    fc.assert(
      fc.property(valueArbitrary, valueArbitrary, fc.nat(2), (first, second, fractionDigits) => {
        const axis = createValueAxis(Math.min(first, second), Math.max(first, second), fractionDigits);

        expect(getAxisFraction(axis, Math.min(first, second))).toBeGreaterThan(-1e-6);
        expect(getAxisFraction(axis, Math.max(first, second))).toBeLessThan(1 + 1e-6);
      }),
    );
  });
});

describe('createTimeAxis', () => {
  test('puts the ticks of 24 h on full hours of a timezone with a 45-minute offset', () => {
    const { tickTimesMs } = createTimeAxis('24h', Date.parse('2027-07-05T10:00Z'), 'Asia/Kathmandu');

    expect(formatTimes(tickTimesMs)).toEqual([
      '2027-07-04T12:15',
      '2027-07-04T18:15',
      '2027-07-05T00:15',
      '2027-07-05T06:15',
    ]);
  });

  test('keeps the ticks of 7 d on local midnight across a daylight-saving change', () => {
    const { tickTimesMs } = createTimeAxis('7d', Date.parse('2027-03-31T10:00Z'), 'Europe/Berlin');

    expect(formatTimes(tickTimesMs)).toEqual([
      '2027-03-24T23:00',
      '2027-03-26T23:00',
      '2027-03-28T22:00',
      '2027-03-30T22:00',
    ]);
  });
});

describe('plotSeries', () => {
  const timeAxis = { startMs: Date.parse('2027-07-05T10:00Z'), intervalMs: 300_000, intervalCount: 4, tickTimesMs: [] };
  const series = { label: 'Temperature', unit: '°C', fractionDigits: 1 };

  test('leaves a gap for an interval without a point or without a value, but not for 0', () => {
    const points = [
      { ts: '2027-07-05T10:00Z', value: -2 },
      { ts: '2027-07-05T10:10Z', value: null },
      { ts: '2027-07-05T10:15Z', value: 0 },
    ];

    expect(plotSeries({ ...series, points }, timeAxis)?.values).toEqual([-2, null, null, 0]);
  });

  test('returns null when every point is outside the time axis', () => {
    const points = [
      { ts: '2027-07-05T09:55Z', value: 20 },
      { ts: '2027-07-05T10:20Z', value: 20 },
    ];

    expect(plotSeries({ ...series, points }, timeAxis)).toBeNull();
  });
});
