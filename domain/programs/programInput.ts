import { calculateSensorAverage } from '../climate/barnClimate';
import type { DeviceSnapshot } from '../devices/deviceSnapshot';
import { deriveDeviceState } from '../devices/deviceState';

/** Averages the temperature of the sensors that are neither offline nor faulted. Returns null when none is left. */
export function calculateProgramInput(sensors: readonly DeviceSnapshot[], nowMs: number): number | null {
  const liveSensors = sensors.map((sensor) => ({ type: sensor.type, state: deriveDeviceState(sensor, nowMs) }));
  return calculateSensorAverage(liveSensors, 'tempC', nowMs);
}
