import type { Program } from '../schemas/program';

/** Returns a draft with the rules 25 °C -> 50 % and 30 °C -> 100 % and no options, with `overrides` applied. */
export function createProgram(overrides: Partial<Program> = {}): Program {
  return {
    id: 'program-1',
    companyId: 'company-1',
    barnId: 'barn-1',
    name: 'Cooling',
    targetGroupId: null,
    targetFanIds: ['fan-1'],
    sensorIds: ['sensor-1'],
    rules: [
      { thresholdC: 25, speedPct: 50 },
      { thresholdC: 30, speedPct: 100 },
    ],
    schedule: null,
    sprinkler: null,
    failSafeSpeedPct: null,
    hysteresisC: null,
    outsideScheduleRules: null,
    minimumVentilation: null,
    state: 'draft',
    lastTestPassedAt: null,
    version: 1,
    evaluation: null,
    ...overrides,
  };
}
