import { describe, expect, it } from 'vitest';
import { programRequestSchema } from './program';

const ID = '3f2b8c1e-5d4a-4e6f-9a7b-1c2d3e4f5a6b';
const REQUEST = { name: 'Cooling', targetFanIds: [ID], sensorIds: [ID], rules: createRules([25, 50]) };
const VENTILATION = { speedPct: 30, runMin: 2, intervalMin: 10 };
const SPRINKLER = { deviceId: ID, aboveC: 28, runMin: 2, cooldownMin: 10 };

function createRules(...pairs) {
  return pairs.map(([thresholdC, speedPct]) => ({ thresholdC, speedPct }));
}

function listInvalidFields(fields) {
  return (
    programRequestSchema.safeParse({ ...REQUEST, ...fields }).error?.issues.map(({ path }) => path.join('.')) ?? []
  );
}

describe('programRequestSchema', () => {
  it.each([
    ['rules in any order', { rules: createRules([60, 100], [-40, 5]) }],
    ['a fail-safe speed of 0 with minimum ventilation', { minimumVentilation: VENTILATION, failSafeSpeedPct: 0 }],
  ])('accepts %s', (_description, fields) => {
    expect(listInvalidFields(fields)).toEqual([]);
  });

  it('removes a repeated sensor, which would distort the average', () => {
    expect(programRequestSchema.parse({ ...REQUEST, sensorIds: [ID, ID.toUpperCase()] }).sensorIds).toEqual([ID]);
  });

  it.each([
    ['no rule', { rules: [] }, 'rules'],
    [
      '11 rules',
      { rules: Array.from({ length: 11 }, (_, index) => ({ thresholdC: index, speedPct: 5 + index * 5 })) },
      'rules',
    ],
    ['a repeated threshold', { rules: createRules([25, 50], [25, 60]) }, 'rules.1.thresholdC'],
    ['an equal speed at a higher threshold', { rules: createRules([30, 50], [25, 50]) }, 'rules.0.speedPct'],
    ['a threshold above 60 °C', { rules: createRules([60.1, 50]) }, 'rules.0.thresholdC'],
    ['a rule speed of 0', { rules: createRules([25, 0]) }, 'rules.0.speedPct'],
    ['a speed between the steps', { rules: createRules([25, 62]) }, 'rules.0.speedPct'],
    ['no target', { targetFanIds: [] }, 'targetFanIds'],
    ['both a group and fans', { targetGroupId: ID }, 'targetFanIds'],
    ['no sensor', { sensorIds: [] }, 'sensorIds'],
    ['weekday 0', { schedule: { days: [0], start: '06:00', end: '20:00' } }, 'schedule.days.0'],
    ['the time 24:00', { schedule: { days: [1], start: '06:00', end: '24:00' } }, 'schedule.end'],
    ['outsideScheduleRules without a schedule', { outsideScheduleRules: createRules([20, 30]) }, 'schedule'],
    ['a valve run of 61 min', { sprinkler: { ...SPRINKLER, runMin: 61 } }, 'sprinkler.runMin'],
    ['a repeated valve', { sprinkler: { ...SPRINKLER, additionalDeviceIds: [ID] } }, 'sprinkler.additionalDeviceIds'],
    ['a hysteresis above 3 °C', { hysteresisC: 3.1 }, 'hysteresisC'],
    ['a fail-safe speed of 0 alone', { failSafeSpeedPct: 0 }, 'failSafeSpeedPct'],
    ['minimum ventilation without a fail-safe speed', { minimumVentilation: VENTILATION }, 'failSafeSpeedPct'],
    [
      'a run longer than its interval',
      { minimumVentilation: { ...VENTILATION, runMin: 11 }, failSafeSpeedPct: 0 },
      'minimumVentilation.intervalMin',
    ],
  ])('refuses %s', (_description, fields, field) => {
    expect(listInvalidFields(fields)).toEqual([field]);
  });
});
