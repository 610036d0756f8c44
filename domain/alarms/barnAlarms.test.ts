import { describe, expect, it } from 'vitest';
import { formatTimestamp } from '../time';
import { decideBarnAlarm } from './barnAlarms';

const NOW_MS = 10_000_000;
const HOT = { tempC: 30, humidityPct: 80 };
const MILD = { tempC: 20, humidityPct: 80 };
const OFFLINE = { ...MILD, updatedAt: formatTimestamp(0) };

function decideAlarm(kind, sensorStates, { barn, isActive = false, elapsedMs, isGracePeriod = false } = {}) {
  const sensors = sensorStates.map((state) => ({
    type: 'sensor',
    state: { online: true, fault: null, humidityPct: null, updatedAt: formatTimestamp(NOW_MS), ...state },
  }));
  const { decision, delayStartedAtMs } = decideBarnAlarm(
    kind,
    { species: 'cattle', thiThreshold: null, lowTempThresholdC: 1.3, ...barn },
    sensors,
    { isActive, delayStartedAtMs: elapsedMs === undefined ? null : NOW_MS - elapsedMs },
    { nowMs: NOW_MS, isGracePeriod },
  );
  return { ...decision, delayStartedAtMs };
}

describe('heatStress', () => {
  it('starts the delay when the THI reaches the threshold', () => {
    expect(decideAlarm('heatStress', [HOT])).toEqual({ action: 'keep', delayStartedAtMs: NOW_MS });
  });

  it.each([
    ['keep', 1_799_999],
    ['raise', 1_800_000],
  ])('returns %s after %d ms above the threshold', (action, elapsedMs) => {
    expect(decideAlarm('heatStress', [HOT], { elapsedMs }).action).toBe(action);
  });

  it.each([
    ['keep', 1_799_999],
    ['clear', 1_800_000],
  ])('returns %s after %d ms below the threshold', (action, elapsedMs) => {
    expect(decideAlarm('heatStress', [MILD], { isActive: true, elapsedMs }).action).toBe(action);
  });

  it.each([
    ['keep', 25.5, { species: 'sheep' }],
    ['raise', 25.6, { species: 'sheep' }],
    ['raise', 20, { thiThreshold: 68 }],
  ])('returns %s at %d °C and 100 percent in the barn %o', (action, tempC, barn) => {
    expect(decideAlarm('heatStress', [{ tempC, humidityPct: 100 }], { barn, elapsedMs: 1_800_000 }).action).toBe(
      action,
    );
  });

  it.each([
    ['the THI falls', MILD],
    ['the sensor goes offline', OFFLINE],
  ])('cancels the delay when %s', (_description, state) => {
    expect(decideAlarm('heatStress', [state], { elapsedMs: 1_000 }).delayStartedAtMs).toBeNull();
  });

  it('keeps the delay of an offline sensor in the grace period', () => {
    const result = decideAlarm('heatStress', [OFFLINE], { elapsedMs: 1_000, isGracePeriod: true });

    expect(result.delayStartedAtMs).toBe(9_999_000);
  });

  it('does not clear while the humidity sensor is offline', () => {
    const result = decideAlarm('heatStress', [OFFLINE, { tempC: 30 }], { isActive: true, elapsedMs: 1_800_000 });

    expect(result.action).toBe('keep');
  });

  it.each([
    ['keep', 26.7],
    ['clear', 26.6],
  ])('returns %s for an active alarm at %d °C without a humidity', (action, tempC) => {
    expect(decideAlarm('heatStress', [{ tempC }], { isActive: true, elapsedMs: 1_800_000 }).action).toBe(action);
  });
});

describe('lowTemp', () => {
  it('does not raise just before 5 min below the threshold', () => {
    expect(decideAlarm('lowTemp', [{ tempC: 1 }], { elapsedMs: 299_999 }).action).toBe('keep');
  });

  it('raises after 5 min with an average below the threshold', () => {
    expect(decideAlarm('lowTemp', [{ tempC: 0 }, { tempC: 2 }], { elapsedMs: 300_000 })).toEqual({
      action: 'raise',
      values: { tempC: 1, thresholdC: 1.3 },
      delayStartedAtMs: null,
    });
  });

  it('starts no delay at the threshold', () => {
    expect(decideAlarm('lowTemp', [{ tempC: 1.3 }]).delayStartedAtMs).toBeNull();
  });

  it.each([
    ['keep', 2.2],
    ['clear', 2.3],
  ])('returns %s at %d °C for a threshold of 1.3 °C', (action, tempC) => {
    expect(decideAlarm('lowTemp', [{ tempC }], { isActive: true }).action).toBe(action);
  });

  it('does not clear while the sensor is offline', () => {
    expect(decideAlarm('lowTemp', [OFFLINE], { isActive: true }).action).toBe('keep');
  });

  it('clears when the threshold is removed', () => {
    const barn = { lowTempThresholdC: null };

    expect(decideAlarm('lowTemp', [{ tempC: -10 }], { barn, isActive: true }).action).toBe('clear');
  });
});
