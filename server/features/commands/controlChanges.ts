import type { CommandTransition } from '@fanstead/domain/commands/commandLifecycle';
import { extractDeviceControl } from '@fanstead/domain/devices/deviceSnapshot';
import type { DeviceSnapshot } from '@fanstead/domain/devices/deviceSnapshot';
import { deriveDevice } from '@fanstead/domain/devices/deviceState';
import type { Command } from '@fanstead/domain/schemas/command';
import type { ServerContext } from '../../context';
import { saveCommandsAndControls } from './repository';

/** A unit of work: changes to a company's devices and their commands, stored and announced together. */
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
): Promise<ControlChanges> {
  const { database, clock, realtime, deviceCache } = context;
  const { byId: storedDevices } = await deviceCache.getCompany(companyId);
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
      const announcedDevices = devices.filter((device) => hasVisibleChange(storedDevices.get(device.id), device));
      const controls = devices.map((device) => ({ id: device.id, control: extractDeviceControl(device) }));
      await saveCommandsAndControls(database, companyId, commands, controls).catch((error) => {
        deviceCache.invalidateCompany(companyId);
        throw error;
      });
      await deviceCache.updateDevices(
        companyId,
        controls.map(({ id, control }) => ({ id, ...control })),
      );
      for (const command of commands) realtime.publishEvent(companyId, 'command', command);
      for (const device of announcedDevices) {
        realtime.publishEvent(companyId, 'device', deriveDevice(device, clock.getTimeMs()));
      }
    },
  };
}
