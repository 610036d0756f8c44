import { HOUR_MS } from '@fanstead/domain/time';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { advanceBarn, commandDevices, createBarnModel, type BarnModel } from './barnModel';
import { calculateOutdoorClimate } from './climateModel';
import { createFanModel, createValveModel } from './deviceFactories';

const SITE = { meanTempC: 25, utcOffsetHours: 3 };
const DEVICES = [createFanModel('fan-1'), createValveModel('valve-1')];
const idleBarn = createBarnModel(SITE, DEVICES, Date.parse('2026-07-01T09:00:00Z'));

function simulateHour(barn: BarnModel) {
  return advanceBarn(barn, barn.timeMs + HOUR_MS).climate;
}

describe('barn climate', () => {
  it('is warmer at 15:00 than at 03:00 local time', () => {
    const afternoon = calculateOutdoorClimate(SITE, Date.parse('2026-07-01T15:00:00+03:00'));
    const night = calculateOutdoorClimate(SITE, Date.parse('2026-07-01T03:00:00+03:00'));

    expect(afternoon.tempC - night.tempC).toBeGreaterThan(5);
  });

  it('settles 3 °C lower with the fans at full speed', () => {
    const ventilatedBarn = commandDevices(idleBarn, ['fan-1'], { action: 'setSpeed', value: 100 });

    expect(simulateHour(ventilatedBarn).tempC - simulateHour(idleBarn).tempC).toBeCloseTo(-3);
  });

  it('becomes cooler and more humid while the sprinkler runs', () => {
    const wetBarn = commandDevices(idleBarn, ['valve-1'], { action: 'sprinklerRun', value: 60 });

    expect(simulateHour(wetBarn).tempC - simulateHour(idleBarn).tempC).toBeCloseTo(-3);
    expect(simulateHour(wetBarn).humidityPct - simulateHour(idleBarn).humidityPct).toBeCloseTo(15);
  });

  it('does not change when the clock is set back', () => {
    expect(advanceBarn(idleBarn, idleBarn.timeMs - HOUR_MS).climate).toEqual(idleBarn.climate);
  });

  it('stays above 20 °C at full ventilation at any time', () => {
    fc.assert(
      fc.property(fc.integer({ min: 0, max: 4e12 }), (timeMs) => {
        const barn = commandDevices(createBarnModel(SITE, DEVICES, timeMs), ['fan-1'], { action: 'on' });

        expect(simulateHour(barn).tempC).toBeGreaterThan(20);
      }),
    );
  });
});
