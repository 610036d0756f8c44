import { createTextSchema } from '@fanstead/domain/schemas/common';
import { deviceTypeSchema } from '@fanstead/domain/schemas/device';
import { deviceRequestSchema, type DeviceRequest, type DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import { z } from 'zod';

/** With a space and five digits, a name has its maximum of 40 characters. */
const MAX_PREFIX_LENGTH = 34;
const MAX_FIRST_NUMBER = 9_999;

const namingSchema = z.object({
  prefix: createTextSchema(MAX_PREFIX_LENGTH),
  /** null continues the numbering of the barn. */
  firstNumber: z.int().min(0).max(MAX_FIRST_NUMBER).nullable(),
});
export type Naming = z.infer<typeof namingSchema>;

/** What the admin enters once for several discovered devices. */
export const bulkSettingsSchema = deviceRequestSchema.pick({ barnId: true, ratedPowerW: true, maxRpm: true }).extend({
  relayType: z.enum(['fan', 'sprinkler']),
  namings: z.record(deviceTypeSchema, namingSchema),
});
export type BulkSettings = z.infer<typeof bulkSettingsSchema>;

/** Returns the number after the highest one among the names of the form "<prefix> <number>". */
export function findNextNumber(prefix: string, existingNames: string[]): number {
  const numbers = existingNames.map((name) => {
    const [, namePrefix, digits] = /^(.+) (\d{1,4})$/.exec(name) ?? [];
    return namePrefix === prefix.trim() ? Number(digits) : 0;
  });
  return Math.max(0, ...numbers) + 1;
}

/** Numbers the devices of each type in their given order. `existingNames` are those of the barn's devices. */
export function createDeviceRequests(
  discoveredDevices: DiscoveredDevice[],
  { barnId, relayType, namings, ratedPowerW, maxRpm }: BulkSettings,
  existingNames: string[],
): DeviceRequest[] {
  return deviceTypeSchema.options.flatMap((type) => {
    const { prefix } = namings[type];
    const firstNumber = namings[type].firstNumber ?? findNextNumber(prefix, existingNames);
    return discoveredDevices
      .filter((device) => (device.type ?? relayType) === type)
      .map(({ hardwareId, controllerId, speedControl }, index) => ({
        barnId,
        type,
        name: `${prefix} ${firstNumber + index}`,
        hardwareId,
        controllerId,
        ...(type === 'fan' && { ratedPowerW, maxRpm, speedControl: speedControl ?? true }),
      }));
  });
}
