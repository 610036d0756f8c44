import { getDeviceStatus } from '../devices/deviceStatus';
import { calculateSum, removeFloatError } from '../numbers';
import type { Species } from '../schemas/barn';
import type { Device } from '../schemas/device';
import { calculateThi } from './thi';

type LiveDevice = Pick<Device, 'type' | 'state'>;

export interface BarnClimate {
  tempC: number | null;
  humidityPct: number | null;
  thi: number | null;
}

/** Averages `field` over the sensors that are neither offline nor faulted. Returns null when none has a value. */
export function calculateSensorAverage(
  devices: readonly LiveDevice[],
  field: 'tempC' | 'humidityPct',
  nowMs: number,
): number | null {
  const values = devices
    .filter(({ type, state }) => type === 'sensor' && getDeviceStatus(type, state, nowMs) === 'running')
    .flatMap(({ state }) => state?.[field] ?? []);
  return values.length === 0 ? null : removeFloatError(calculateSum(values) / values.length);
}

export function calculateBarnClimate(species: Species, devices: readonly LiveDevice[], nowMs: number): BarnClimate {
  const tempC = calculateSensorAverage(devices, 'tempC', nowMs);
  const humidityPct = calculateSensorAverage(devices, 'humidityPct', nowMs);
  const thi = tempC === null || humidityPct === null ? null : calculateThi(species, tempC, humidityPct);
  return { tempC, humidityPct, thi };
}
