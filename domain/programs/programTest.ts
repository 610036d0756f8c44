import { DomainError } from '../errors';
import type { Program } from '../schemas/program';
import type { ProgramError, ProgramTestRequest, ProgramTestResult } from '../schemas/programTest';
import { findRuleIssues } from './definitionIssues';
import { simulateHistory } from './historyTest';
import type { TemperatureReading } from './historyTest';
import { findReferenceErrors, getProgramDevices } from './programReferences';
import type { DeviceReference } from './programReferences';
import { simulateTemperature } from './temperatureTest';

interface ProgramTestInput {
  references: DeviceReference[];
  /** The sensors' readings of the last 24 h. Those of one sensor are in time order. */
  readings: TemperatureReading[];
  timezone: string;
  nowMs: number;
}

function findRuleErrors(program: Program): ProgramError[] {
  return findRuleIssues(program).map(({ message, thresholdC }) => ({ code: 'invalidRule', message, thresholdC }));
}

function findSensorErrors(references: DeviceReference[], readings: TemperatureReading[]): ProgramError[] {
  const reportingIds = new Set(readings.map(({ deviceId }) => deviceId));
  const sensorsWithoutData = getProgramDevices(references).sensors.filter(({ id }) => !reportingIds.has(id));
  return sensorsWithoutData.map(({ id, name }) => ({
    code: 'sensorWithoutData',
    message: `sensor "${name}" has no temperature reading in the last 24 h`,
    deviceId: id,
    deviceName: name,
  }));
}

/** A test passes when this finds nothing. */
export function findTestErrors(
  program: Program,
  references: DeviceReference[],
  readings: TemperatureReading[],
): ProgramError[] {
  return [
    ...findRuleErrors(program),
    ...findReferenceErrors(references, program.barnId),
    ...findSensorErrors(references, readings),
  ];
}

export function assertTestPassed(errors: ProgramError[]): void {
  if (errors.length === 0) return;
  throw new DomainError('programTestFailed', errors.map(({ message }) => message).join('; '), { errors });
}

export function runProgramTest(
  program: Program,
  { tempC }: ProgramTestRequest,
  input: ProgramTestInput,
): ProgramTestResult {
  const errors = findTestErrors(program, input.references, input.readings);
  const emptyResult = { errors, commands: [], lockedDeviceIds: [], temperature: null, history: null };
  if (errors.length > 0) return { ...emptyResult, passed: false };

  const devices = getProgramDevices(input.references);
  const lockedDevices = [...devices.fans, ...devices.valves].filter(({ maintenanceLock }) => maintenanceLock !== null);
  const outcome =
    typeof tempC === 'number'
      ? simulateTemperature(program, devices, tempC, input.nowMs)
      : simulateHistory(program, devices, input);
  return { ...emptyResult, ...outcome, passed: true, lockedDeviceIds: lockedDevices.map(({ id }) => id) };
}
