import type { CommandMessage, Report } from '@fanstead/domain/schemas/nativeProtocol';
import { MINUTE_MS, SECOND_MS } from '@fanstead/domain/time';
import type { Climate } from './climateModel';

/** The time that a fan needs from standstill to `maxRpm`. */
const FAN_RAMP_MS = 8 * SECOND_MS;
const FAN_FAULT_TEXT = 'Motor overheated';

export interface FanModel {
  type: 'fan';
  hardwareId: string;
  maxRpm: number;
  ratedPowerW: number;
  /** false for a relay fan, which runs at 100 % or not at all. */
  speedControl: boolean;
  measurements: ('rpm' | 'powerW')[];
  failure: 'offline' | 'faulted' | 'neverAcks' | null;
  speedPct: number;
  rpm: number;
}

export interface ValveModel {
  type: 'sprinkler';
  hardwareId: string;
  /** The valve's own timer: 0 while it is closed. */
  remainingMs: number;
}

export interface SensorModel {
  type: 'sensor';
  hardwareId: string;
  /** The difference between the air at the sensor and the barn's mean. */
  offsetC: number;
}

export type DeviceModel = FanModel | ValveModel | SensorModel;
export type DeviceCommand = Pick<CommandMessage, 'action' | 'value'>;

function calculateTargetRpm(fan: FanModel): number {
  return (fan.maxRpm * fan.speedPct) / 100;
}

function roundToTenths(value: number): number {
  return Math.round(value * 10) / 10;
}

export function hasFailure(device: DeviceModel, failure: FanModel['failure']): boolean {
  return device.type === 'fan' && device.failure === failure;
}

/** Returns the device after `elapsedMs`: a fan ramps linearly to its setpoint and a valve's timer counts down. */
export function advanceDevice(device: DeviceModel, elapsedMs: number): DeviceModel {
  if (device.type === 'sensor') return device;
  if (device.type === 'sprinkler') return { ...device, remainingMs: Math.max(0, device.remainingMs - elapsedMs) };
  const maxChangeRpm = (device.maxRpm * elapsedMs) / FAN_RAMP_MS;
  const rpm = Math.min(Math.max(calculateTargetRpm(device), device.rpm - maxChangeRpm), device.rpm + maxChangeRpm);
  return { ...device, rpm };
}

/** Returns the `error` text with which the device refuses `command`, or null when it accepts it. */
export function findCommandError(device: DeviceModel, { action }: DeviceCommand): string | null {
  const supportedActions = { fan: ['on', 'off', 'setSpeed'], sprinkler: ['sprinklerRun', 'off'], sensor: [] };
  if (!supportedActions[device.type].some((supportedAction) => supportedAction === action)) {
    return `A ${device.type} does not support the action ${action}`;
  }
  return hasFailure(device, 'faulted') && action !== 'off' ? FAN_FAULT_TEXT : null;
}

/** Applies a command that `findCommandError` accepts. */
export function applyCommand(device: DeviceModel, { action, value }: DeviceCommand): DeviceModel {
  if (device.type === 'sensor') return device;
  if (device.type === 'sprinkler') return { ...device, remainingMs: action === 'off' ? 0 : (value ?? 0) * MINUTE_MS };
  const requestedSpeedPct = action === 'off' ? 0 : (value ?? 100);
  return { ...device, speedPct: device.speedControl || requestedSpeedPct === 0 ? requestedSpeedPct : 100 };
}

function createFanReport(fan: FanModel): Report {
  const powerW = fan.ratedPowerW * (fan.rpm / fan.maxRpm) ** 3;
  return {
    type: 'fan',
    speedControl: fan.speedControl,
    on: fan.speedPct > 0,
    speedPct: fan.speedControl ? fan.speedPct : undefined,
    rpm: fan.measurements.includes('rpm') ? Math.round(fan.rpm) : undefined,
    powerW: fan.measurements.includes('powerW') ? roundToTenths(powerW) : undefined,
    fault: fan.failure === 'faulted' ? FAN_FAULT_TEXT : null,
  };
}

export function createReport(device: DeviceModel, barnClimate: Climate): Report {
  if (device.type === 'fan') return createFanReport(device);
  if (device.type === 'sprinkler') return { type: 'sprinkler', on: device.remainingMs > 0 };
  return {
    type: 'sensor',
    tempC: roundToTenths(barnClimate.tempC + device.offsetC),
    // At equal moisture, warmer air has a lower relative humidity.
    humidityPct: roundToTenths(barnClimate.humidityPct - 2 * device.offsetC),
  };
}
