import { describe, expect, it } from 'vitest';
import { applyReport } from '../devices/reportedState';
import { createDeviceSnapshot } from '../testing/createDeviceSnapshot';
import { decideFaultAlarm, decideHighTempAlarm, decideOfflineAlarm } from './deviceAlarms';

const LOCKED = { maintenanceLock: { note: 'Belt' } };
const SENSOR = { type: 'sensor' };

/** `reportsByTimeMs` has integer keys, so its entries are in time order. */
function createDevice(reportsByTimeMs, overrides = {}) {
  const reported = Object.entries(reportsByTimeMs).reduce(
    (previous, [timeMs, report]) => applyReport(previous, report, Number(timeMs)),
    null,
  );
  return createDeviceSnapshot({ reported, ...overrides });
}

function createTime(nowMs, isGracePeriod = false) {
  return { nowMs, isGracePeriod };
}

describe('decideOfflineAlarm', () => {
  it.each([
    ['clear', 300_999],
    ['raise', 301_000],
  ])('returns %s at %d ms for a last report at 1000 ms', (action, nowMs) => {
    expect(decideOfflineAlarm(createDevice({ 1_000: {} }), createTime(nowMs))).toEqual({ action });
  });

  it.each([
    ['clear', 299_999],
    ['raise', 300_000],
  ])('returns %s %d ms after the creation of a device that has never reported', (action, nowMs) => {
    expect(decideOfflineAlarm(createDevice({}), createTime(nowMs))).toEqual({ action });
  });

  it('neither raises nor clears in the grace period', () => {
    expect(decideOfflineAlarm(createDevice({ 0: {} }), createTime(900_000, true))).toEqual({ action: 'keep' });
  });

  it('clears for a locked device', () => {
    expect(decideOfflineAlarm(createDevice({ 0: {} }, LOCKED), createTime(900_000))).toEqual({ action: 'clear' });
  });
});

describe('decideFaultAlarm', () => {
  it('raises for a reported fault', () => {
    const fan = createDevice({ 0: { fault: 'overload' } });

    expect(decideFaultAlarm(fan, createTime(0))).toEqual({ action: 'raise', values: { fault: 'overload' } });
  });

  it.each([
    ['clear', 59_999],
    ['raise', 60_000],
  ])('returns %s for a fan that has been on at 0 RPM for %d ms', (action, nowMs) => {
    expect(decideFaultAlarm(createDevice({ 0: { on: true, rpm: 0 } }), createTime(nowMs)).action).toBe(action);
  });

  it('keeps the alarm of a faulted device that goes offline', () => {
    expect(decideFaultAlarm(createDevice({ 0: { fault: 'overload' } }), createTime(300_000)).action).toBe('keep');
  });

  it('does not raise in the grace period for a valve whose deadline passed without a report', () => {
    const valve = createDevice({ 0: { on: true } }, { type: 'sprinkler' });

    expect(decideFaultAlarm(valve, createTime(120_000, true)).action).toBe('keep');
  });

  it('suppresses the reported fault of a locked device', () => {
    expect(decideFaultAlarm(createDevice({ 0: { fault: 'overload' } }, LOCKED), createTime(0)).action).toBe('clear');
  });

  it('raises for a locked valve that stays open', () => {
    const valve = createDevice({ 0: { on: true, fault: 'coil' } }, { type: 'sprinkler', ...LOCKED });

    expect(decideFaultAlarm(valve, createTime(60_000)).values).toEqual({ fault: 'valveCloseTimeout' });
  });
});

describe('decideHighTempAlarm', () => {
  const hotSensor = createDevice({ 0: { tempC: 35 }, 200_000: { tempC: 36 } }, SENSOR);

  it('does not raise just before 5 min at or above 35 °C', () => {
    expect(decideHighTempAlarm(hotSensor, createTime(299_999)).action).toBe('keep');
  });

  it('raises after 5 min at or above 35 °C', () => {
    expect(decideHighTempAlarm(hotSensor, createTime(300_000))).toEqual({
      action: 'raise',
      values: { tempC: 36, thresholdC: 35 },
    });
  });

  it('raises 5 min after the clock was set back by an hour', () => {
    const reported = [3_600_000, 0, 200_000].reduce((state, timeMs) => applyReport(state, { tempC: 36 }, timeMs), null);

    expect(decideHighTempAlarm({ ...hotSensor, reported }, createTime(300_000)).action).toBe('raise');
  });

  it('restarts the delay after one value below the threshold', () => {
    const sensor = createDevice({ 0: { tempC: 36 }, 1_000: { tempC: 34.9 }, 2_000: { tempC: 36 } }, SENSOR);

    expect(decideHighTempAlarm(sensor, createTime(300_000)).action).toBe('keep');
  });

  it.each([
    ['keep', 34.1],
    ['clear', 34],
  ])('returns %s at %d °C', (action, tempC) => {
    expect(decideHighTempAlarm(createDevice({ 0: { tempC } }, SENSOR), createTime(0)).action).toBe(action);
  });

  it.each([
    ['silent', { 0: { tempC: 36 } }],
    ['sending no temperature', { 0: { tempC: 36 }, 600_000: { humidityPct: 50 } }],
    ['faulted', { 600_000: { tempC: 0, fault: 'probe' } }],
  ])('does not clear while the sensor is %s', (_description, reports) => {
    expect(decideHighTempAlarm(createDevice(reports, SENSOR), createTime(600_000)).action).toBe('keep');
  });
});
