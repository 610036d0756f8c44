import type { DeviceSnapshot } from '../devices/deviceSnapshot';
import { getReportedSpeedPct } from '../devices/deviceState';
import type { CommandRequest } from '../schemas/command';
import type { ProgramEvaluation } from '../schemas/program';
import { isAvailableToProgram, isStartedByProgram } from './programDevices';
import type { PlannedCommand } from './programDevices';

/** Returns the speed of the pending command, or else the reported one; null when it is unknown. */
function getExpectedSpeedPct(fan: DeviceSnapshot): number | null {
  return fan.pendingCommand === null ? getReportedSpeedPct(fan) : (fan.pendingCommand.value ?? 0);
}

function hasSpeed(fan: DeviceSnapshot, speedPct: number): boolean {
  const expectedSpeedPct = getExpectedSpeedPct(fan);
  if (expectedSpeedPct === null) return false;
  return fan.speedControl ? expectedSpeedPct === speedPct : expectedSpeedPct > 0 === speedPct > 0;
}

/** Outside its window a program keeps only the fans that it started. Minimum ventilation also starts stopped ones. */
export function isControlledOutsideWindow(fan: DeviceSnapshot, { reason, speedPct }: ProgramEvaluation): boolean {
  if (reason === 'stopDeferred' && speedPct === 0) return false;
  return isStartedByProgram(fan) || (reason === 'minimumVentilation' && fan.reported?.on !== true);
}

/** Commands only the fans whose speed differs from `speedPct`. */
export function planFanCommands(fans: DeviceSnapshot[], speedPct: number, nowMs: number): PlannedCommand[] {
  const request: CommandRequest = speedPct === 0 ? { action: 'off' } : { action: 'setSpeed', value: speedPct };
  return fans
    .filter((fan) => !hasSpeed(fan, speedPct) && isAvailableToProgram(fan, nowMs))
    .map((device) => ({ device, request }));
}
