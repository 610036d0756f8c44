import { NO_OVERRIDE } from '@fanstead/domain/commands/commandLifecycle';
import { createLockStop } from '@fanstead/domain/commands/safetyStops';
import type { DeviceSnapshot, MaintenanceLock } from '@fanstead/domain/devices/deviceSnapshot';
import { deriveDevice } from '@fanstead/domain/devices/deviceState';
import { requireRecord } from '@fanstead/domain/errors';
import type { Command, CommandRequest } from '@fanstead/domain/schemas/command';
import type { Device } from '@fanstead/domain/schemas/device';
import { formatTimestamp } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { Caller } from '../auth/caller';
import { runControlCycle } from '../programs/controlCycle';
import type { CommandOrder } from './dispatcher';

export async function sendUserCommand(
  { dispatcher }: ServerContext,
  companyId: string,
  deviceId: string,
  caller: Caller,
  request: CommandRequest,
): Promise<Command> {
  const [command] = await dispatcher.issueCommands(companyId, [
    {
      deviceId,
      request,
      source: 'user',
      issuer: { id: caller.id, name: caller.displayName },
    },
  ]);
  return requireRecord(command, 'device', deviceId);
}

/** The device's active program takes over at once. */
export async function endOverride(context: ServerContext, companyId: string, deviceId: string): Promise<Device> {
  const device = await context.dispatcher.updateControl(companyId, deviceId, NO_OVERRIDE);
  if (device.activeProgram) await runControlCycle(context, { companyId, id: device.activeProgram.id });
  return deriveDevice(device, context.clock.getTimeMs());
}

/** The lock replaces an override, so a program resumes in the first cycle after the unlock. */
export async function lockDevice(
  { dispatcher, clock }: ServerContext,
  companyId: string,
  deviceId: string,
  caller: Caller,
  note: string,
): Promise<Device> {
  const maintenanceLock: MaintenanceLock = {
    note,
    lockedBy: caller.id,
    lockedByName: caller.displayName,
    lockedAt: formatTimestamp(clock.getTimeMs()),
    stopConfirmed: false,
  };
  const control = { ...NO_OVERRIDE, maintenanceLock };
  const device = await dispatcher.updateControl(companyId, deviceId, control, createLockStop(maintenanceLock));
  return deriveDevice(device, clock.getTimeMs());
}

export async function unlockDevice(
  { dispatcher, clock }: ServerContext,
  companyId: string,
  deviceId: string,
): Promise<Device> {
  return deriveDevice(
    await dispatcher.updateControl(companyId, deviceId, { maintenanceLock: null }),
    clock.getTimeMs(),
  );
}

/** Stops the locked ones of `devices` again, for a unit or controller that has not received their stop. */
export async function repeatLockStops(
  { dispatcher }: ServerContext,
  companyId: string,
  devices: DeviceSnapshot[],
): Promise<void> {
  const orders = devices.flatMap(({ id: deviceId, maintenanceLock }): CommandOrder[] =>
    maintenanceLock
      ? [{ ...createLockStop(maintenanceLock), deviceId, precondition: (device) => device.maintenanceLock !== null }]
      : [],
  );
  await dispatcher.issueCommands(companyId, orders);
}

/** The command results of a replaced unit do not apply to its successor. */
export async function resetCommandResults(context: ServerContext, companyId: string, deviceId: string): Promise<void> {
  const control = { timedOutCommand: null, programFailureCount: 0 };
  await repeatLockStops(context, companyId, [await context.dispatcher.updateControl(companyId, deviceId, control)]);
}
