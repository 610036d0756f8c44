import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './common';
import { deviceTypeSchema, hardwareIdSchema } from './device';

export const MAX_BULK_DEVICE_COUNT = 500;

/** A fraction of the plan's width or height, from its top left corner in every language. */
const coordinateSchema = z.number().min(0).max(1);

export const deviceRequestSchema = z.object({
  barnId: idSchema,
  type: deviceTypeSchema,
  name: nameSchema,
  hardwareId: hardwareIdSchema,
  /** Absent: the controller that last reported `hardwareId`, else the first that does. */
  controllerId: idSchema.nullish(),
  /** null also removes the position. Absent with a position: the current floor, else the barn's first. */
  floorId: idSchema.nullish(),
  posX: coordinateSchema.nullish(),
  posY: coordinateSchema.nullish(),
  ratedPowerW: z.int().min(1).max(100_000).nullish(),
  maxRpm: z.int().min(1).max(10_000).nullish(),
  /** Absent: as the controller reports it, else true. */
  speedControl: z.boolean().nullish(),
});
export type DeviceRequest = z.infer<typeof deviceRequestSchema>;

/** `type` cannot change. A new `hardwareId` or `controllerId` means a replaced unit and replaces the reported state. */
export const deviceUpdateSchema = deviceRequestSchema.partial();
export type DeviceUpdate = z.infer<typeof deviceUpdateSchema>;

export const bulkDeviceRequestSchema = z.object({
  devices: z.array(deviceRequestSchema).min(1).max(MAX_BULK_DEVICE_COUNT),
});

/** null coordinates remove the device from the plan. */
const devicePositionSchema = z.union([
  z.object({ deviceId: idSchema, posX: coordinateSchema, posY: coordinateSchema }),
  z.object({ deviceId: idSchema, posX: z.null(), posY: z.null() }),
]);
export type DevicePosition = z.infer<typeof devicePositionSchema>;

export const positionsRequestSchema = z.object({
  positions: z.array(devicePositionSchema).min(1).max(MAX_BULK_DEVICE_COUNT),
});

/** A hardware id that a controller reports, with its last values. null means that the value was never reported. */
export const discoveredDeviceSchema = z.object({
  controllerId: idSchema,
  hardwareId: z.string(),
  /** null for a relay, which may switch a fan or a sprinkler. */
  type: deviceTypeSchema.nullable(),
  speedControl: z.boolean().nullable(),
  on: z.boolean().nullable(),
  speedPct: z.number().nullable(),
  rpm: z.number().nullable(),
  powerW: z.number().nullable(),
  tempC: z.number().nullable(),
  humidityPct: z.number().nullable(),
  fault: z.string().nullable(),
  lastSeenAt: timestampSchema,
  /** The device that has this hardware id and belongs to another controller. */
  conflictingDeviceId: idSchema.nullable(),
});
export type DiscoveredDevice = z.infer<typeof discoveredDeviceSchema>;
