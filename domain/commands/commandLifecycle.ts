// pending -> acked    a live report shows the requested state
// pending -> failed   a live report carries `error`
// pending -> timeout  no such report arrives within COMMAND_TIMEOUT_MS of the dispatch
import type { DeviceSnapshot } from '../devices/deviceSnapshot';
import type { ReportedState } from '../devices/reportedState';
import { getRunDeadlineMs } from '../devices/valveDeadlines';
import type { Command } from '../schemas/command';
import type { Report } from '../schemas/nativeProtocol';
import { formatTimestamp, MINUTE_MS, SECOND_MS } from '../time';
import { isStopCommand } from './commandMessage';

export const COMMAND_TIMEOUT_MS = 10 * SECOND_MS;
export const OVERRIDE_DURATION_MS = 30 * MINUTE_MS;
export const NO_OVERRIDE = { overrideUntil: null, overrideByName: null };

// A matching state that appears later than this has another cause, such as a power cut.
const LATE_APPLICATION_WINDOW_MS = 5 * MINUTE_MS;

/** A device after a change, with the commands whose status changed. */
export interface CommandTransition {
  device: DeviceSnapshot;
  command?: Command;
  supersededCommand?: Command;
}

/** A live report, with the reported state before and after it. */
export interface StateChange {
  report: Report;
  receivedAtMs: number;
  previous: ReportedState | null;
  current: ReportedState;
}

function isPossibleReply(command: Command, { report, receivedAtMs }: StateChange): boolean {
  return receivedAtMs >= Date.parse(command.dispatchAt) && (report.commandId ?? command.id) === command.id;
}

function isConfirmation(device: DeviceSnapshot, command: Command, change: StateChange): boolean {
  const { report, receivedAtMs, previous, current } = change;
  const hasSwitchState = typeof report.on === 'boolean' || typeof report.speedPct === 'number';
  if (!hasSwitchState || report.error || receivedAtMs < Date.parse(command.dispatchAt)) return false;
  if (isStopCommand(command)) return current.on === false;
  if (current.on !== true) return false;
  if (device.type === 'sprinkler') {
    // The state of a valve that was already open does not show whether it took the new duration.
    return previous?.on === true ? report.commandId === command.id : isPossibleReply(command, change);
  }
  return command.action === 'on' || !device.speedControl || current.runSpeedPct === command.value;
}

/** An applied manual command starts the override. A program ends that of a fan which it has restarted. */
function updateOverride(device: DeviceSnapshot, command: Command, nowMs: number): DeviceSnapshot {
  if (command.source === 'program') return device.type === 'fan' ? { ...device, ...NO_OVERRIDE } : device;
  if (device.maintenanceLock !== null || command.id === device.lockStopId) return device;
  const overrideUntil = formatTimestamp(Math.max(nowMs + OVERRIDE_DURATION_MS, getRunDeadlineMs(device)));
  return { ...device, overrideUntil, overrideByName: command.issuedByName };
}

function recordAppliedCommand(device: DeviceSnapshot, command: Command, nowMs: number): DeviceSnapshot {
  const isStop = isStopCommand(command);
  const endsValveRun = isStop && getRunDeadlineMs(device) > nowMs;
  const updatedDevice: DeviceSnapshot = {
    ...device,
    pendingCommand: null,
    timedOutCommand: null,
    programFailureCount: 0,
    startedBy: isStop ? null : command.source,
    valveCloseAt: endsValveRun ? formatTimestamp(nowMs) : device.valveCloseAt,
    maintenanceLock: device.maintenanceLock && { ...device.maintenanceLock, stopConfirmed: isStop },
  };
  return updateOverride(updatedDevice, command, nowMs);
}

function recordUnappliedCommand(device: DeviceSnapshot, command: Command): CommandTransition {
  const programFailureCount = device.programFailureCount + (command.source === 'program' ? 1 : 0);
  // A later `on: false` does not prove that the controller received a lock's stop, so that one is repeated instead.
  const timedOutCommand = command.status === 'timeout' && command.id !== device.lockStopId ? command : null;
  return { device: { ...device, pendingCommand: null, timedOutCommand, programFailureCount }, command };
}

/** Returns the command that a report could still confirm: the pending one, or one that timed out recently. */
export function findUnconfirmedCommand(device: DeviceSnapshot, nowMs: number): Command | null {
  const { pendingCommand, timedOutCommand } = device;
  const isRecent = timedOutCommand && nowMs - Date.parse(timedOutCommand.dispatchAt) <= LATE_APPLICATION_WINDOW_MS;
  return pendingCommand ?? (isRecent ? timedOutCommand : null);
}

/** Applies a live report to the device's unconfirmed command. Returns null if the report decides nothing. */
export function resolveCommand(device: DeviceSnapshot, change: StateChange): CommandTransition | null {
  const nowMs = change.receivedAtMs;
  const command = findUnconfirmedCommand(device, nowMs);
  if (command === null) return null;
  const isPending = command.status === 'pending';
  const failureDetail = change.report.error;
  if (isPending && failureDetail && isPossibleReply(command, change)) {
    return recordUnappliedCommand(device, {
      ...command,
      status: 'failed',
      failureReason: 'deviceError',
      failureDetail,
    });
  }
  if (!isConfirmation(device, command, change)) return null;
  // A command that was applied late has the same effects, but keeps the status `timeout`.
  return {
    device: recordAppliedCommand(device, command, nowMs),
    command: isPending ? { ...command, status: 'acked' } : undefined,
  };
}

/** Marks the pending command as `timeout` if its deadline is at or before `nowMs`. */
export function expireCommand(device: DeviceSnapshot, nowMs: number): CommandTransition | null {
  const command = device.pendingCommand;
  if (command === null || nowMs - Date.parse(command.dispatchAt) < COMMAND_TIMEOUT_MS) return null;
  return recordUnappliedCommand(device, { ...command, status: 'timeout' });
}
