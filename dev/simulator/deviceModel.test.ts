import { describe, expect, it } from 'vitest';
import { advanceDevice, applyCommand, createReport, findCommandError } from './deviceModel';
import { createFanModel, createSensorModel, createValveModel } from './deviceFactories';

const CLIMATE = { tempC: 27.04, humidityPct: 60 };
const fan = createFanModel('fan-1', { maxRpm: 1000, ratedPowerW: 800 });

describe('fan', () => {
  it('reports the setpoint before it has accelerated', () => {
    const commandedFan = applyCommand(fan, { action: 'setSpeed', value: 60 });

    expect(createReport(commandedFan, CLIMATE)).toMatchObject({ on: true, speedPct: 60, rpm: 0 });
  });

  it.each([
    [1_000, 125],
    [4_000, 500],
    [5_000, 600],
    [300_000, 600],
  ])('after %i ms reaches %i RPM with a setpoint of 60', (elapsedMs, rpm) => {
    expect(advanceDevice({ ...fan, speedPct: 60 }, elapsedMs)).toMatchObject({ rpm });
  });

  it('decelerates after off', () => {
    const stoppedFan = applyCommand({ ...fan, speedPct: 60, rpm: 600 }, { action: 'off' });

    expect(createReport(advanceDevice(stoppedFan, 2_000), CLIMATE)).toMatchObject({ on: false, rpm: 350 });
  });

  it('draws an eighth of the rated power at half speed', () => {
    expect(createReport({ ...fan, speedPct: 50, rpm: 500 }, CLIMATE).powerW).toBe(100);
  });

  it('runs at full speed for any setpoint when a relay switches it', () => {
    const relayFan = applyCommand({ ...fan, speedControl: false }, { action: 'setSpeed', value: 30 });

    expect(advanceDevice(relayFan, 8_000)).toMatchObject({ rpm: 1000 });
  });

  it('omits the values that it does not measure', () => {
    const report = createReport({ ...fan, measurements: [], speedPct: 50, rpm: 500 }, CLIMATE);

    expect(report).toEqual({ type: 'fan', speedControl: true, on: true, speedPct: 50, fault: null });
  });

  it('accepts a stop while it is faulted', () => {
    expect(findCommandError({ ...fan, failure: 'faulted' }, { action: 'off' })).toBeNull();
  });
});

describe('valve', () => {
  const openValve = applyCommand(createValveModel('valve-1'), { action: 'sprinklerRun', value: 2 });

  it('closes by its own timer', () => {
    expect(createReport(advanceDevice(openValve, 119_999), CLIMATE).on).toBe(true);
    expect(createReport(advanceDevice(openValve, 120_000), CLIMATE).on).toBe(false);
  });

  it('closes on off', () => {
    expect(createReport(applyCommand(openValve, { action: 'off' }), CLIMATE).on).toBe(false);
  });

  it('refuses to open without a duration', () => {
    expect(findCommandError(openValve, { action: 'on' })).toBe('A sprinkler does not support the action on');
  });
});

describe('sensor', () => {
  it('reports the barn climate with its offset, in tenths', () => {
    expect(createReport(createSensorModel('sensor-1', 0.5), CLIMATE)).toEqual({
      type: 'sensor',
      tempC: 27.5,
      humidityPct: 59,
    });
  });
});
