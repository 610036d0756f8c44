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

/** A program leaves alone a device that is offline, locked, overridden or waiting for a manual command. */
export function isAvailableToProgram(device: DeviceSnapshot, nowMs: number): boolean {
  const hasManualCommand = device.pendingCommand !== null && device.pendingCommand.source !== 'program';
  return (
    isOnline(device, nowMs) && device.maintenanceLock === null && !hasManualCommand && !isOverridden(device, nowMs)
  );
}

/** Uses the pending command, or else the last applied one. */
export function isStartedByProgram({ pendingCommand, startedBy }: DeviceSnapshot): boolean {
  if (pendingCommand === null) return startedBy === 'program';
  return pendingCommand.source === 'program' && pendingCommand.action !== 'off';
}

/** Tells whether `command` still applies to `device`, a later snapshot that may have received another command. */
export function isPlanCurrent(command: PlannedCommand, device: DeviceSnapshot, nowMs: number): boolean {
  const hasNewCommand =
    device.pendingCommand !== null && device.pendingCommand.id !== command.device.pendingCommand?.id;
  return isAvailableToProgram(device, nowMs) && !hasNewCommand && device.valveCloseAt === command.device.valveCloseAt;
}
