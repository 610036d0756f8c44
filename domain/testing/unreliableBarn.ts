// A control loop in memory: the real decision and command lifecycle, with devices behind a faulty network.
import { expireCommand, resolveCommand } from '../commands/commandLifecycle';
import { issueCommand } from '../commands/issueCommand';
import type { DeviceSnapshot, MaintenanceLock } from '../devices/deviceSnapshot';
import { applyReport } from '../devices/reportedState';
import { evaluateProgram } from '../programs/evaluateProgram';
import { INITIAL_CYCLE_STATE } from '../programs/fanSpeed';
import type { PlannedCommand } from '../programs/programDevices';
import type { Command } from '../schemas/command';
import type { Report } from '../schemas/nativeProtocol';
import type { Program } from '../schemas/program';
import { MINUTE_MS } from '../time';
import { createDeviceSnapshot } from './createDeviceSnapshot';

const LOCK: MaintenanceLock = {
  note: 'Repair',
  lockedBy: 'user-1',
  lockedByName: 'User',
  lockedAt: '',
  stopConfirmed: true,
};

export const FAN_IDS = ['fan-1', 'fan-2'];
export const VALVE_IDS = ['valve-1', 'valve-2', 'valve-3'];

interface Cycle {
  inputC: number | null;
  /** The server is down for this long before the cycle, and keeps only what it has stored. */
  downtimeMs: number;
  network: 'working' | 'losesCommands' | 'losesReports' | 'refusesCommands';
  lockedIds: string[];
}

interface ValveRun {
  deviceId: string;
  openedAtMs: number;
  closedAtMs: number;
}

/** Returns every planned command, and the times at which water really flowed. */
export function runUnreliableBarn(
  program: Program,
  cycles: Cycle[],
): { commands: PlannedCommand[]; valveRuns: ValveRun[] } {
  const commands: PlannedCommand[] = [];
  const valveRuns: ValveRun[] = [];
  const fanSpeeds = new Map<string, number>();
  const initialDevices: Record<string, DeviceSnapshot> = {};
  for (const id of FAN_IDS) initialDevices[id] = createDeviceSnapshot({ id });
  for (const id of VALVE_IDS) initialDevices[id] = createDeviceSnapshot({ id, type: 'sprinkler' });
  let stored = { devices: initialDevices, cycleState: INITIAL_CYCLE_STATE };
  let nowMs = Date.parse('2027-07-05T09:59:00Z');

  function findOpenRun(id: string): ValveRun | undefined {
    return valveRuns.find(({ deviceId, closedAtMs }) => deviceId === id && closedAtMs > nowMs);
  }

  function receiveReport(id: string, error?: string): void {
    const state: Report = FAN_IDS.includes(id)
      ? { speedPct: fanSpeeds.get(id) ?? 0 }
      : { on: findOpenRun(id) !== undefined };
    const report = { ...state, error };
    const previous = stored.devices[id]!.reported;
    const device = { ...stored.devices[id]!, reported: applyReport(previous, report, nowMs) };
    stored.devices[id] =
      resolveCommand(device, { report, previous, current: device.reported, receivedAtMs: nowMs })?.device ?? device;
  }

  function executeCommand({ deviceId, action, value }: Command): void {
    const openRun = findOpenRun(deviceId);
    if (FAN_IDS.includes(deviceId)) fanSpeeds.set(deviceId, value ?? 0);
    else if (openRun) openRun.closedAtMs = nowMs + (value ?? 0) * MINUTE_MS;
    else if (action !== 'off') valveRuns.push({ deviceId, openedAtMs: nowMs, closedAtMs: nowMs + value! * MINUTE_MS });
  }

  function sendCommand({ device, request }: PlannedCommand, network: Cycle['network']): void {
    const options = { id: `command-${nowMs}`, nowMs, dispatchAtMs: nowMs, isControllerConnected: true };
    const transition = issueCommand(device, { request, source: 'program', issuer: null }, options);
    stored.devices[device.id] = transition.device;
    if (network === 'working' || network === 'losesReports') executeCommand(transition.command);
    if (network === 'working') receiveReport(device.id);
    if (network === 'refusesCommands') receiveReport(device.id, 'refused');
  }

  for (const { inputC, downtimeMs, network, lockedIds } of cycles) {
    nowMs += MINUTE_MS + downtimeMs;
    if (downtimeMs > 0) stored = JSON.parse(JSON.stringify(stored));
    for (const device of Object.values(stored.devices)) {
      const maintenanceLock = lockedIds.includes(device.id) ? LOCK : null;
      stored.devices[device.id] = { ...(expireCommand(device, nowMs)?.device ?? device), maintenanceLock };
      if (network !== 'losesReports') receiveReport(device.id);
    }
    const fans = FAN_IDS.map((id) => stored.devices[id]!);
    const valves = VALVE_IDS.map((id) => stored.devices[id]!);
    const decision = evaluateProgram(program, {
      fans,
      valves,
      inputC,
      cycleState: stored.cycleState,
      timezone: 'UTC',
      nowMs,
    });
    stored.cycleState = decision.cycleState;
    commands.push(...decision.commands);
    for (const command of decision.commands) sendCommand(command, network);
  }
  return { commands, valveRuns };
}
