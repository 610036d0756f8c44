import { getDeviceStatus } from '../devices/deviceStatus';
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
  if (values.length === 0) return null;
  const average = values.reduce((sum, value) => sum + value, 0) / values.length;
  // Rounding removes the floating-point error that would put an average just below an equal threshold.
  return Math.round(average * 1e6) / 1e6;
}

export function calculateBarnClimate(species: Species, devices: readonly LiveDevice[], nowMs: number): BarnClimate {
  const tempC = calculateSensorAverage(devices, 'tempC', nowMs);
  const humidityPct = calculateSensorAverage(devices, 'humidityPct', nowMs);
  const thi = tempC === null || humidityPct === null ? null : calculateThi(species, tempC, humidityPct);
  return { tempC, humidityPct, thi };
}
