import type { FanModel, SensorModel, ValveModel } from './deviceModel';

/** The default is a stopped 1.4 m EC panel fan that measures its RPM and power. */
export function createFanModel(hardwareId: string, overrides: Partial<FanModel> = {}): FanModel {
  return {
    type: 'fan',
    hardwareId,
    maxRpm: 620,
    ratedPowerW: 1_100,
    speedControl: true,
    measurements: ['rpm', 'powerW'],
    failure: null,
    speedPct: 0,
    rpm: 0,
    ...overrides,
  };
}

export function createValveModel(hardwareId: string): ValveModel {
  return { type: 'sprinkler', hardwareId, remainingMs: 0 };
}

export function createSensorModel(hardwareId: string, offsetC = 0): SensorModel {
  return { type: 'sensor', hardwareId, offsetC };
}
