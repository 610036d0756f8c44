import { groupByKey } from '../collections';
import type { DeviceSnapshot } from '../devices/deviceSnapshot';
import { deriveDeviceState } from '../devices/deviceState';
import { isDerivedFault } from '../devices/faults';
import { compareNames } from '../names';
import { calculateProgramInput } from '../programs/programInput';
import type { Alarm, AlarmKind } from '../schemas/alarm';
import type { Barn } from '../schemas/barn';
import type { Program } from '../schemas/program';
import { formatTimestamp } from '../time';
import { decideMissingInput } from './alarmDecision';
import type { AlarmDecision, EvaluationTime } from './alarmDecision';
import { BARN_ALARM_KINDS, decideBarnAlarm } from './barnAlarms';
import type { BarnAlarmKind } from './barnAlarms';
import { decideFaultAlarm, decideHighTempAlarm, decideOfflineAlarm } from './deviceAlarms';

type AlarmKey = Pick<Alarm, 'barnId' | 'kind'> & Partial<Pick<Alarm, 'deviceId' | 'programId'>>;
export type NewAlarm = Pick<Alarm, 'companyId' | 'barnId' | 'deviceId' | 'programId' | 'kind' | 'params' | 'raisedAt'>;
export type MonitoredBarn = Pick<Barn, 'id' | 'companyId' | 'name' | 'species' | 'thiThreshold' | 'lowTempThresholdC'>;
type MonitoredProgram = Pick<Program, 'id' | 'barnId' | 'name' | 'sensorIds'>;

export interface AlarmDelay {
  companyId: string;
  barnId: string;
  kind: BarnAlarmKind;
  startedAt: string;
}

export interface AlarmInput {
  barns: readonly MonitoredBarn[];
  /** Every sensor. Any other device may be left out while it is online and has no fault. */
  devices: readonly DeviceSnapshot[];
  activePrograms: readonly MonitoredProgram[];
  activeAlarms: readonly (AlarmKey & Pick<Alarm, 'id' | 'params'>)[];
  delays: readonly AlarmDelay[];
}

export interface AlarmChanges {
  newAlarms: NewAlarm[];
  clearedAlarmIds: string[];
  startedDelays: AlarmDelay[];
  endedDelays: AlarmDelay[];
}

interface SubjectResult {
  kind: AlarmKind;
  deviceId?: string;
  programId?: string;
  subjectName: string;
  decision: AlarmDecision;
  runningDelay?: AlarmDelay;
}

type BarnResult = SubjectResult & { barn: MonitoredBarn; key: string };

/** The barn is part of the key, so the alarm of a moved device is cleared and raised again in its new barn. */
function formatKey({ barnId, deviceId, programId, kind }: AlarmKey): string {
  return `${barnId}/${deviceId ?? programId ?? ''}/${kind}`;
}

function evaluateDevice(device: DeviceSnapshot, time: EvaluationTime): SubjectResult[] {
  const { id: deviceId, name: subjectName } = device;
  return [
    { deviceId, subjectName, kind: 'offline', decision: decideOfflineAlarm(device, time) },
    { deviceId, subjectName, kind: 'fault', decision: decideFaultAlarm(device, time) },
    { deviceId, subjectName, kind: 'highTemp', decision: decideHighTempAlarm(device, time) },
  ];
}

function evaluateProgramInput(
  program: MonitoredProgram,
  sensors: DeviceSnapshot[],
  time: EvaluationTime,
): SubjectResult {
  const programSensors = sensors.filter(({ id }) => program.sensorIds.includes(id));
  const decision = decideMissingInput(calculateProgramInput(programSensors, time.nowMs) === null, time);
  return { programId: program.id, subjectName: program.name, kind: 'programInputUnavailable', decision };
}

function evaluateClimate(
  barn: MonitoredBarn,
  sensors: DeviceSnapshot[],
  activeKeys: ReadonlySet<string>,
  delaysByKey: ReadonlyMap<string, AlarmDelay>,
  time: EvaluationTime,
): SubjectResult[] {
  const { id: barnId, companyId, name: subjectName } = barn;
  const liveSensors = sensors.map((sensor) => ({ type: sensor.type, state: deriveDeviceState(sensor, time.nowMs) }));
  return BARN_ALARM_KINDS.map((kind) => {
    const key = formatKey({ barnId, kind });
    const delay = delaysByKey.get(key);
    const state = { isActive: activeKeys.has(key), delayStartedAtMs: delay ? Date.parse(delay.startedAt) : null };
    const { decision, delayStartedAtMs } = decideBarnAlarm(kind, barn, liveSensors, state, time);
    if (delayStartedAtMs === null) return { subjectName, kind, decision };
    const runningDelay = { companyId, barnId, kind, startedAt: formatTimestamp(delayStartedAtMs) };
    return { subjectName, kind, decision, runningDelay };
  });
}

/** The alarms of one company are 1 ms apart, so that a page boundary at `raisedAt` never splits equal timestamps. */
function createNewAlarms(results: BarnResult[], nowMs: number): NewAlarm[] {
  const alarms = results.flatMap(({ barn, kind, deviceId = null, programId = null, subjectName, decision }) => {
    if (decision.action !== 'raise') return [];
    const params = { subjectName, barnName: barn.name, ...decision.values };
    return { companyId: barn.companyId, barnId: barn.id, deviceId, programId, kind, params };
  });
  alarms.sort((first, second) => compareNames(first.params.subjectName, second.params.subjectName));
  return [...groupByKey(alarms, (alarm) => alarm.companyId).values()].flatMap((companyAlarms) =>
    companyAlarms.map((alarm, index) => ({ ...alarm, raisedAt: formatTimestamp(nowMs - index) })),
  );
}

/**
 * A new derived fault replaces the active alarm, whose acknowledgement would otherwise suppress its mail.
 * A changed reported fault does not, because its text may contain a measurement.
 */
function hasNewDerivedFault(decision: AlarmDecision, activeAlarm: Pick<Alarm, 'params'>): boolean {
  const fault = decision.action === 'raise' ? decision.values?.fault : undefined;
  return isDerivedFault(fault) && fault !== activeAlarm.params.fault;
}

/** Evaluates every alarm condition. An alarm whose subject is not in `input` is cleared. */
export function evaluateAlarms(input: AlarmInput, time: EvaluationTime): AlarmChanges {
  const activeAlarmsByKey = new Map(input.activeAlarms.map((alarm) => [formatKey(alarm), alarm]));
  const activeKeys = new Set(activeAlarmsByKey.keys());
  const delaysByKey = new Map(input.delays.map((delay) => [formatKey(delay), delay]));
  const devicesByBarnId = groupByKey(input.devices, (device) => device.barnId);
  const programsByBarnId = groupByKey(input.activePrograms, (program) => program.barnId);

  const results = input.barns.flatMap((barn): BarnResult[] => {
    const devices = devicesByBarnId.get(barn.id) ?? [];
    const programs = programsByBarnId.get(barn.id) ?? [];
    const sensors = devices.filter(({ type }) => type === 'sensor');
    return [
      ...devices.flatMap((device) => evaluateDevice(device, time)),
      ...programs.map((program) => evaluateProgramInput(program, sensors, time)),
      ...evaluateClimate(barn, sensors, activeKeys, delaysByKey, time),
    ]
      .filter(({ decision }) => decision.action !== 'clear')
      .map((result) => ({ ...result, barn, key: formatKey({ ...result, barnId: barn.id }) }));
  });

  const continuedResults = results.filter(({ key, decision }) => {
    const activeAlarm = activeAlarmsByKey.get(key);
    return activeAlarm !== undefined && !hasNewDerivedFault(decision, activeAlarm);
  });
  const unclearedKeys = new Set(continuedResults.map(({ key }) => key));
  const inactiveResults = results.filter(({ key }) => !unclearedKeys.has(key));
  const runningDelays = results.flatMap(({ runningDelay }) => runningDelay ?? []);
  const runningDelayKeys = new Set(runningDelays.map(formatKey));
  return {
    newAlarms: createNewAlarms(inactiveResults, time.nowMs),
    clearedAlarmIds: input.activeAlarms.filter((alarm) => !unclearedKeys.has(formatKey(alarm))).map(({ id }) => id),
    startedDelays: runningDelays.filter((delay) => !delaysByKey.has(formatKey(delay))),
    endedDelays: input.delays.filter((delay) => !runningDelayKeys.has(formatKey(delay))),
  };
}
