// The sequence and the cooldowns follow from each valve's stored `valveCloseAt` and reported state.
// `valveCloseAt` is set at dispatch, so it also marks a run that failed or whose result is unknown.
import { COMMAND_TIMEOUT_MS } from '../commands/commandLifecycle';
import type { DeviceSnapshot } from '../devices/deviceSnapshot';
import { isOnline } from '../devices/deviceState';
import { getRunDeadlineMs } from '../devices/valveDeadlines';
import type { SprinklerAction } from '../schemas/program';
import { MINUTE_MS } from '../time';
import { isAvailableToProgram, isStartedByProgram } from './programDevices';
import type { PlannedCommand } from './programDevices';

interface ValveInput {
  inputC: number | null;
  isInsideWindow: boolean;
  nowMs: number;
}

/** The valve has been silent since a command timed out, so a run may be in progress. */
function hasUnconfirmedRun(valve: DeviceSnapshot, nowMs: number): boolean {
  const { timedOutCommand, reported } = valve;
  if (timedOutCommand === null || getRunDeadlineMs(valve) <= nowMs) return false;
  return (reported?.updatedAtMs ?? 0) < Date.parse(timedOutCommand.dispatchAt) + COMMAND_TIMEOUT_MS;
}

function isPossiblyOpen(valve: DeviceSnapshot, nowMs: number): boolean {
  if (valve.pendingCommand !== null || hasUnconfirmedRun(valve, nowMs)) return true;
  // A valve enforces its own run time, so one that went offline while open is closed after its deadline.
  return valve.reported?.on === true && (isOnline(valve, nowMs) || getRunDeadlineMs(valve) > nowMs);
}

/** The deadline covers a run whose reports were lost. A future one belongs to a run that failed or ended early. */
function getClosedAtMs(closedValve: DeviceSnapshot, nowMs: number): number {
  const deadlineMs = getRunDeadlineMs(closedValve);
  return Math.max(closedValve.reported?.switchedAtMs ?? 0, deadlineMs <= nowMs ? deadlineMs : 0);
}

/** The valve whose last run was dispatched first is next, so a failing valve never blocks the others. */
function selectNextValve(valves: DeviceSnapshot[], cooldownMin: number, nowMs: number): DeviceSnapshot | undefined {
  if (valves.some((valve) => isPossiblyOpen(valve, nowMs))) return undefined;
  return valves
    .filter((valve) => isAvailableToProgram(valve, nowMs))
    .filter((valve) => nowMs - getClosedAtMs(valve, nowMs) >= cooldownMin * MINUTE_MS)
    .sort((first, second) => getRunDeadlineMs(first) - getRunDeadlineMs(second))[0];
}

/** Returns whether a run with the source `program` may be in progress. */
export function isOpenedByProgram(valve: DeviceSnapshot, nowMs: number): boolean {
  // `requiresValveStop` covers a valve that is open after its deadline.
  if (getRunDeadlineMs(valve) <= nowMs) return false;
  const isProgramRun = isStartedByProgram(valve) || valve.timedOutCommand?.source === 'program';
  return isProgramRun && isPossiblyOpen(valve, nowMs) && isAvailableToProgram(valve, nowMs);
}

export function planValveCommands(
  sprinkler: SprinklerAction | null,
  valves: DeviceSnapshot[],
  { inputC, isInsideWindow, nowMs }: ValveInput,
): PlannedCommand[] {
  if (sprinkler === null) return [];
  if (inputC === null || !isInsideWindow) {
    const openValves = valves.filter((valve) => isOpenedByProgram(valve, nowMs));
    return openValves.map((device) => ({ device, request: { action: 'off' } }));
  }
  const device = inputC > sprinkler.aboveC ? selectNextValve(valves, sprinkler.cooldownMin, nowMs) : undefined;
  return device ? [{ device, request: { action: 'sprinklerRun', value: sprinkler.runMin } }] : [];
}
