import { indexById } from '@fanstead/domain/collections';
import type { CommandTransition } from '@fanstead/domain/commands/commandLifecycle';
import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import { deriveDevice } from '@fanstead/domain/devices/deviceState';
import type { Command } from '@fanstead/domain/schemas/command';
import type { ServerContext } from '../../context';
import { findDeviceSnapshots } from '../devices/snapshotRepository';
import { saveCommandsAndControls } from './repository';

/** A unit of work: changes to freshly loaded devices and their commands, stored and announced together. */
export interface ControlChanges {
  /** Returns the device with the changes so far, or undefined if it does not exist in the company. */
  findDevice(deviceId: string): DeviceSnapshot | undefined;
  updateDevice(device: DeviceSnapshot): void;
  addTransition(transition: CommandTransition | null): void;
  commit(): Promise<void>;
}

function hasVisibleChange(before: DeviceSnapshot | undefined, after: DeviceSnapshot): boolean {
  const fields = ['overrideUntil', 'valveCloseAt', 'maintenanceLock', 'programFailureCount'] as const;
  return fields.some((field) => before?.[field] !== after[field]);
}

export async function beginControlChanges(
  context: Pick<ServerContext, 'database' | 'clock' | 'realtime' | 'deviceCache'>,
  companyId: string,
  deviceIds: string[],
): Promise<ControlChanges> {
  const { database, clock, realtime, deviceCache } = context;
  const storedDevices = indexById(await findDeviceSnapshots(database, companyId, { ids: deviceIds }));
  const changedDevices = new Map<string, DeviceSnapshot>();
  const changedCommands = new Map<string, Command>();

  return {
    findDevice: (deviceId) => changedDevices.get(deviceId) ?? storedDevices.get(deviceId),
    updateDevice: (device) => changedDevices.set(device.id, device),
    addTransition(transition) {
      if (transition === null) return;
      const { device, command, supersededCommand } = transition;
      changedDevices.set(device.id, device);
      if (supersededCommand) changedCommands.set(supersededCommand.id, supersededCommand);
      if (command) changedCommands.set(command.id, command);
    },
    async commit() {
      if (changedDevices.size === 0) return;
      const devices = [...changedDevices.values()];
      const commands = [...changedCommands.values()];
      await saveCommandsAndControls(database, companyId, commands, devices);
      deviceCache.invalidateDevices([...changedDevices.keys()]);
      for (const command of commands) realtime.publishEvent(companyId, 'command', command);
      for (const device of devices) {
        if (!hasVisibleChange(storedDevices.get(device.id), device)) continue;
        realtime.publishEvent(companyId, 'device', deriveDevice(device, clock.getTimeMs()));
      }
    },
  };
}
