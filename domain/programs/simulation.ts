import { isStaggeredStart, RELAY_START_INTERVAL_MS } from '../commands/issueCommand';
import { extractDeviceControl } from '../devices/deviceSnapshot';
import type { DeviceSnapshot } from '../devices/deviceSnapshot';
import { getReportedSpeedPct } from '../devices/deviceState';
import { estimatePowerW } from '../devices/estimates';
import { applyReport } from '../devices/reportedState';
import type { Report } from '../schemas/nativeProtocol';
import type { ProgramDefinition, ProgramEvaluation } from '../schemas/program';
import type { SimulatedCommand } from '../schemas/programTest';
import { formatTimestamp, MINUTE_MS, SECOND_MS } from '../time';
import { CONTROL_INTERVAL_MS, evaluateProgram } from './evaluateProgram';
import { INITIAL_CYCLE_STATE } from './fanSpeed';
import type { PlannedCommand, ProgramDevices } from './programDevices';

// A real device has latency, so a valve is still open in the cycle in which its run time ends.
const DEVICE_LATENCY_MS = SECOND_MS;

export interface SimulationInput extends Pick<ProgramDevices, 'fans' | 'valves'> {
  timezone: string;
  startMs: number;
  /** The input of each control cycle from `startMs` on. */
  inputsC: (number | null)[];
}

export interface SimulatedCycle extends ProgramEvaluation {
  timeMs: number;
  commands: SimulatedCommand[];
  /** The estimated power of the fans that have a `ratedPowerW`, until the next cycle. */
  powerW: number;
}

function applySimulatedReport(device: DeviceSnapshot, report: Report, timeMs: number): DeviceSnapshot {
  return { ...device, reported: applyReport(device.reported, report, timeMs) };
}

/** Keeps the simulated devices online. It mutates them, because a copy per device and cycle would dominate the run time. */
function refreshReportTimes(devices: DeviceSnapshot[], timeMs: number): void {
  for (const { reported } of devices) {
    if (reported) reported.updatedAtMs = timeMs;
  }
}

/** The state is unknown, so the first cycle commands every fan. Only the maintenance lock carries over. */
function resetDevice(device: DeviceSnapshot): DeviceSnapshot {
  const control = extractDeviceControl({ maintenanceLock: device.maintenanceLock });
  return applySimulatedReport({ ...device, ...control, reported: null }, {}, 0);
}

function applyCommand({ device, request }: PlannedCommand, timeMs: number): DeviceSnapshot {
  const appliedAtMs = timeMs + DEVICE_LATENCY_MS;
  if (request.action === 'off') {
    const valveCloseAt = device.valveCloseAt && formatTimestamp(appliedAtMs);
    return applySimulatedReport({ ...device, startedBy: null, valveCloseAt }, { on: false }, appliedAtMs);
  }
  const speedPct = request.action === 'setSpeed' ? request.value : null;
  const valveCloseAt = request.action === 'sprinklerRun' ? formatTimestamp(timeMs + request.value * MINUTE_MS) : null;
  return applySimulatedReport({ ...device, startedBy: 'program', valveCloseAt }, { on: true, speedPct }, appliedAtMs);
}

function applyCommands(devices: DeviceSnapshot[], commands: PlannedCommand[], timeMs: number): DeviceSnapshot[] {
  const commandsByDevice = new Map(commands.map((command) => [command.device, command]));
  return devices.map((device) => {
    const command = commandsByDevice.get(device);
    return command ? applyCommand(command, timeMs) : device;
  });
}

function closeFinishedValve(valve: DeviceSnapshot, timeMs: number): DeviceSnapshot {
  if (!valve.reported?.on || valve.valveCloseAt === null) return valve;
  const closedAtMs = Date.parse(valve.valveCloseAt) + DEVICE_LATENCY_MS;
  return closedAtMs <= timeMs ? applySimulatedReport(valve, { on: false }, closedAtMs) : valve;
}

function describeCommands(commands: PlannedCommand[], timeMs: number): SimulatedCommand[] {
  const cycleTs = formatTimestamp(timeMs);
  let relayStartCount = 0;
  return commands.map(({ device, request }) => {
    const isStaggered = isStaggeredStart(device, { request, source: 'program', issuer: null });
    const ts = isStaggered ? formatTimestamp(timeMs + RELAY_START_INTERVAL_MS * relayStartCount++) : cycleTs;
    return { deviceId: device.id, action: request.action, value: 'value' in request ? request.value : null, ts };
  });
}

function sumPowerW(fans: DeviceSnapshot[]): number {
  return fans.reduce((sum, fan) => sum + (estimatePowerW(fan.ratedPowerW, getReportedSpeedPct(fan)) ?? 0), 0);
}

/** Runs the control loop's decision on devices that apply every command. Nothing is sent. */
export function simulateProgram(program: ProgramDefinition, input: SimulationInput): SimulatedCycle[] {
  const { timezone, startMs, inputsC } = input;
  const cycles: SimulatedCycle[] = [];
  let fans = input.fans.map(resetDevice);
  let valves = input.valves.map(resetDevice);
  let cycleState = INITIAL_CYCLE_STATE;
  for (const [cycleIndex, inputC] of inputsC.entries()) {
    const timeMs = startMs + cycleIndex * CONTROL_INTERVAL_MS;
    valves = valves.map((valve) => closeFinishedValve(valve, timeMs));
    refreshReportTimes([...fans, ...valves], timeMs);
    const decision = evaluateProgram(program, { fans, valves, inputC, cycleState, timezone, nowMs: timeMs });
    cycleState = decision.cycleState;
    fans = applyCommands(fans, decision.commands, timeMs);
    valves = applyCommands(valves, decision.commands, timeMs);
    const commands = describeCommands(decision.commands, timeMs);
    cycles.push({ ...decision.evaluation, timeMs, commands, powerW: sumPowerW(fans) });
  }
  return cycles;
}
