import { describe, expect, it } from 'vitest';
import { createDeviceSnapshot } from '../testing/createDeviceSnapshot';
import { formatTimestamp } from '../time';
import { deriveDevice, deriveDeviceState } from './deviceState';
import { getFreshness } from './freshness';
import { applyReport } from './reportedState';
import { sanitizeReport } from './sanitizeReport';

/** Applies the reports, keyed by their receive time in ms, and returns the state at `nowMs`. */
function deriveState(overrides, reportsByTimeMs, nowMs = 0) {
  let reported = null;
  for (const [timeMs, report] of Object.entries(reportsByTimeMs)) {
    reported = applyReport(reported, sanitizeReport(report), Number(timeMs));
  }
  return deriveDeviceState(createDeviceSnapshot({ ...overrides, reported }), nowMs);
}

const SENSOR = { type: 'sensor' };

describe('partial updates', () => {
  it('keeps a value that the next report omits or sends as null', () => {
    const state = deriveState({}, { 0: { on: true, speedPct: 60, rpm: 900 }, 1: { rpm: null, powerW: 200 } });

    expect(state).toMatchObject({ on: true, speedPct: 60, rpm: 900, powerW: 200 });
  });

  it.each([85, -127, 60.1, -40.1])('drops %d °C and keeps the rest of the report', (tempC) => {
    expect(deriveState(SENSOR, { 0: { tempC, humidityPct: 55 } })).toMatchObject({ tempC: null, humidityPct: 55 });
  });

  it.each([-40, 0, 60])('accepts %d °C', (tempC) => {
    expect(deriveState(SENSOR, { 0: { tempC } }).tempC).toBe(tempC);
  });

  it('expires a value that has not been reported for 5 min', () => {
    const reports = { 0: { tempC: 20, humidityPct: 55 }, 200_000: { tempC: 20 }, 300_000: { tempC: 20 } };

    expect(deriveState(SENSOR, reports, 300_000).humidityPct).toBeNull();
  });

  it('treats speed 0 as off', () => {
    expect(deriveState({}, { 0: { speedPct: 60 }, 1: { speedPct: 0 } }).on).toBe(false);
  });

  it('shows speed 0 for a stopped fan that reports its setpoint', () => {
    expect(deriveState({}, { 0: { on: false, speedPct: 60 } })).toMatchObject({ on: false, speedPct: 0 });
  });

  it('keeps a reported fault until a report clears it', () => {
    expect(deriveState({}, { 0: { fault: 'E12' }, 1: { on: true } }).fault).toBe('E12');
    expect(deriveState({}, { 0: { fault: 'E12' }, 1: { fault: null } }).fault).toBeNull();
  });
});

describe('estimates', () => {
  const ratings = { maxRpm: 1_400, ratedPowerW: 1_000 };

  it('estimates RPM linearly and power cubically', () => {
    const state = deriveState(ratings, { 0: { speedPct: 50 } });

    expect(state).toMatchObject({ rpm: 700, rpmEstimated: true, powerW: 125, powerEstimated: true });
  });

  it('prefers a measurement', () => {
    const state = deriveState(ratings, { 0: { speedPct: 50, powerW: 140 } });

    expect(state).toMatchObject({ powerW: 140, powerEstimated: false });
  });

  it('gives a running relay fan its full ratings', () => {
    const state = deriveState({ ...ratings, speedControl: false }, { 0: { on: true } });

    expect(state).toMatchObject({ speedPct: 100, rpm: 1_400, powerW: 1_000 });
  });
});

describe('derived faults', () => {
  it('derives stalled after 60 s on at 0 RPM, which fault: null does not clear', () => {
    const reports = { 0: { on: true, rpm: 0 }, 45_000: { rpm: 0, fault: null } };

    expect(deriveState({}, reports, 59_999).fault).toBeNull();
    expect(deriveState({}, reports, 60_000).fault).toBe('stalled');
  });

  it('restarts the stall delay after an offline period', () => {
    expect(deriveState({}, { 0: { on: true, rpm: 0 }, 400_000: { rpm: 0 } }, 400_000).fault).toBeNull();
  });

  it('derives invalidReading after 5 min without a plausible temperature', () => {
    const reports = { 0: { tempC: 21 }, 10_000: { tempC: 21 }, 200_000: { tempC: 85 } };

    expect(deriveState(SENSOR, reports, 309_999).fault).toBeNull();
    expect(deriveState(SENSOR, reports, 310_000).fault).toBe('invalidReading');
  });

  it('derives no fault for a sensor that went silent', () => {
    expect(deriveState(SENSOR, { 0: { tempC: 21 } }, 300_000)).toMatchObject({ online: false, fault: null });
  });

  it('derives valveCloseTimeout 60 s after the deadline of an open valve', () => {
    const valve = { type: 'sprinkler', valveCloseAt: formatTimestamp(120_000) };

    expect(deriveState(valve, { 0: { on: true } }, 179_999).fault).toBeNull();
    expect(deriveState(valve, { 0: { on: true } }, 180_000).fault).toBe('valveCloseTimeout');
  });

  it('derives notResponding after three unapplied program commands', () => {
    expect(deriveState({ programFailureCount: 2 }, { 0: { on: false } }).fault).toBeNull();
    expect(deriveState({ programFailureCount: 3 }, { 0: { on: false } }).fault).toBe('notResponding');
  });
});

it.each([
  [59_999, 'fresh'],
  [60_000, 'stale'],
  [299_999, 'stale'],
  [300_000, 'offline'],
])('classifies an age of %d ms as %s', (ageMs, expected) => {
  expect(getFreshness(0, ageMs)).toBe(expected);
});

it('omits an expired override from the API record', () => {
  const device = createDeviceSnapshot({ overrideUntil: formatTimestamp(1_000), overrideByName: 'Operator' });

  expect(deriveDevice(device, 999).overrideByName).toBe('Operator');
  expect(deriveDevice(device, 1_000)).toMatchObject({ overrideUntil: null, overrideByName: null });
});
