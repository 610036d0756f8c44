import type { DeviceSnapshot } from '../devices/deviceSnapshot';
import { isOnline, isOverridden } from '../devices/deviceState';
import type { CommandRequest } from '../schemas/command';
import type { ProgramDefinition } from '../schemas/program';

export interface ProgramDevices {
  fans: DeviceSnapshot[];
  sensors: DeviceSnapshot[];
  /** In the order in which they first open. */
  valves: DeviceSnapshot[];
}

/** A command that a program requires, with the snapshot on which it was decided. */
export interface PlannedCommand {
  device: DeviceSnapshot;
  request: CommandRequest;
}

export function getValveIds({ sprinkler }: Pick<ProgramDefinition, 'sprinkler'>): string[] {
  return sprinkler === null ? [] : [sprinkler.deviceId, ...(sprinkler.additionalDeviceIds ?? [])];
}

/** A manually started fan that is off again, as after a power cut, has no manual setting left to protect. */
function hasLostManualStart({ type, startedBy, reported }: DeviceSnapshot): boolean {
  return type === 'fan' && (startedBy === 'user' || startedBy === 'group') && reported?.on === false;
}

/** A program skips a device that is offline, locked, overridden or waiting for a manual command. */
export function isAvailableToProgram(device: DeviceSnapshot, nowMs: number): boolean {
  const hasManualCommand = device.pendingCommand !== null && device.pendingCommand.source !== 'program';
  const hasOverride = isOverridden(device, nowMs) && !hasLostManualStart(device);
  return isOnline(device, nowMs) && device.maintenanceLock === null && !hasManualCommand && !hasOverride;
}

/** Uses the pending command, or else the last applied one. */
export function isStartedByProgram({ pendingCommand, startedBy }: DeviceSnapshot): boolean {
  if (pendingCommand === null) return startedBy === 'program';
  return pendingCommand.source === 'program' && pendingCommand.action !== 'off';
}

/** Returns whether `command` still applies to `device`, a later snapshot that may have received another command. */
export function isPlanCurrent(command: PlannedCommand, device: DeviceSnapshot, nowMs: number): boolean {
  const hasNewCommand =
    device.pendingCommand !== null && device.pendingCommand.id !== command.device.pendingCommand?.id;
  return isAvailableToProgram(device, nowMs) && !hasNewCommand && device.valveCloseAt === command.device.valveCloseAt;
}
