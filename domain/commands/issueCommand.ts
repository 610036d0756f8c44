import type { DeviceSnapshot } from '../devices/deviceSnapshot';
import { isOnline } from '../devices/deviceState';
import { getFreshness } from '../devices/freshness';
import { DomainError } from '../errors';
import { MAX_VALVE_RUN_MIN } from '../schemas/command';
import type { Command, CommandAction, CommandRequest, CommandSource } from '../schemas/command';
import type { DeviceType } from '../schemas/device';
import { formatTimestamp, MINUTE_MS } from '../time';
import type { CommandTransition } from './commandLifecycle';
import { isStopCommand } from './commandMessage';

export const RELAY_START_INTERVAL_MS = 500;

const ACTIONS_BY_DEVICE_TYPE: Record<DeviceType, CommandAction[]> = {
  fan: ['on', 'off', 'setSpeed'],
  sprinkler: ['on', 'off', 'sprinklerRun'],
  sensor: [],
};

export interface CommandInput {
  request: CommandRequest;
  source: CommandSource;
  /** The user or the program. */
  issuer: { id: string; name: string } | null;
  /** The stop of a maintenance lock, which is unconfirmed until this command is acked. */
  isLockStop?: boolean;
}

interface IssueOptions {
  id: string;
  nowMs: number;
  dispatchAtMs: number;
  isControllerConnected: boolean;
}

function assertCommandAllowed(device: DeviceSnapshot, { request, source }: CommandInput): void {
  if (!ACTIONS_BY_DEVICE_TYPE[device.type].includes(request.action)) {
    const params = { action: request.action, deviceType: device.type };
    throw new DomainError('unsupportedAction', `action ${request.action} does not apply to a ${device.type}`, params);
  }
  // A group or program gets a failed command instead, so that its other devices still start.
  if (source === 'user' && device.maintenanceLock !== null && !isStopCommand(request)) {
    throw new DomainError('deviceLocked', `device ${device.id} has a maintenance lock`, { deviceName: device.name });
  }
}

/** Group and program starts of relay fans are dispatched one after another to limit inrush current. */
export function isStaggeredStart(device: DeviceSnapshot, { request, source }: CommandInput): boolean {
  const isStoppedRelayFan = device.type === 'fan' && !device.speedControl && device.reported?.on !== true;
  return isStoppedRelayFan && source !== 'user' && !isStopCommand(request);
}

function resolveValue(device: DeviceSnapshot, request: CommandRequest): number | null {
  if (request.action === 'off') return null;
  if (request.action !== 'on') return request.value;
  return device.type === 'sprinkler' ? MAX_VALVE_RUN_MIN : (device.reported?.runSpeedPct ?? 100);
}

function findRefusalReason(
  device: DeviceSnapshot,
  input: CommandInput,
  options: IssueOptions,
): Command['failureReason'] {
  if (device.maintenanceLock !== null && !isStopCommand(input.request)) return 'deviceLocked';
  return options.isControllerConnected && isOnline(device, options.nowMs) ? null : 'deviceOffline';
}

function calculateValveCloseAt(device: DeviceSnapshot, command: Command): string | null {
  if (device.type !== 'sprinkler' || command.value === null) return device.valveCloseAt;
  return formatTimestamp(Date.parse(command.dispatchAt) + command.value * MINUTE_MS);
}

function recordLockStop(device: DeviceSnapshot, command: Command): DeviceSnapshot {
  const maintenanceLock = device.maintenanceLock && { ...device.maintenanceLock, stopConfirmed: false };
  return { ...device, maintenanceLock, lockStopId: command.id };
}

function recordPendingCommand(device: DeviceSnapshot, command: Command): DeviceSnapshot {
  const valveCloseAt = calculateValveCloseAt(device, command);
  return { ...device, pendingCommand: command, timedOutCommand: null, valveCloseAt };
}

/** A controller that reports but is disconnected in every cycle raises no offline alarm, so its failures count. */
function recordUnsentCommand(device: DeviceSnapshot, command: Command, nowMs: number): DeviceSnapshot {
  const isReporting = device.reported !== null && getFreshness(device.reported.updatedAtMs, nowMs) === 'fresh';
  const programFailureCount = device.programFailureCount + (isReporting && command.source === 'program' ? 1 : 0);
  return { ...device, pendingCommand: null, programFailureCount };
}

/**
 * Creates a pending command, or a failed one for a locked or unreachable device, and supersedes an older one.
 * Throws for an action that the device type does not have, and for a user's start of a locked device.
 */
export function issueCommand(
  device: DeviceSnapshot,
  input: CommandInput,
  options: IssueOptions,
): CommandTransition & { command: Command } {
  assertCommandAllowed(device, input);
  const failureReason = findRefusalReason(device, input, options);
  const command: Command = {
    id: options.id,
    deviceId: device.id,
    action: input.request.action,
    value: resolveValue(device, input.request),
    issuedBy: input.issuer?.id ?? null,
    issuedByName: input.issuer?.name ?? null,
    source: input.source,
    status: failureReason === null ? 'pending' : 'failed',
    failureReason,
    failureDetail: null,
    createdAt: formatTimestamp(options.nowMs),
    dispatchAt: formatTimestamp(options.dispatchAtMs),
  };
  // The pending command of a locked device is its stop, which a refused start must not supersede.
  if (failureReason === 'deviceLocked') return { device, command };

  const supersededCommand: Command | undefined = device.pendingCommand
    ? { ...device.pendingCommand, status: 'failed', failureReason: 'superseded' }
    : undefined;
  const updatedDevice =
    failureReason === null
      ? recordPendingCommand(device, command)
      : recordUnsentCommand(device, command, options.nowMs);
  return {
    device: input.isLockStop ? recordLockStop(updatedDevice, command) : updatedDevice,
    command,
    supersededCommand,
  };
}
