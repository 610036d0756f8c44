import { z } from 'zod';
import { commandSchema } from './command';
import { createTextSchema, idSchema, timestampSchema } from './common';

export const deviceTypeSchema = z.enum(['fan', 'sprinkler', 'sensor']);
export type DeviceType = z.infer<typeof deviceTypeSchema>;

export const HARDWARE_ID_PATTERN = /^[A-Za-z0-9_.:-]{1,64}$/;
export const hardwareIdSchema = z.string().trim().min(1).regex(HARDWARE_ID_PATTERN);

const deviceStateSchema = z.object({
  deviceId: idSchema,
  online: z.boolean(),
  on: z.boolean().nullable(),
  /** 0 while a fan is off. */
  speedPct: z.int().nullable(),
  rpm: z.int().nullable(),
  rpmEstimated: z.boolean(),
  powerW: z.number().nullable(),
  powerEstimated: z.boolean(),
  tempC: z.number().nullable(),
  humidityPct: z.number().nullable(),
  /** The controller's own fault text, or one of `DERIVED_FAULTS`. */
  fault: z.string().nullable(),
  updatedAt: timestampSchema,
});
export type DeviceState = z.infer<typeof deviceStateSchema>;

export const deviceSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  barnId: idSchema,
  floorId: idSchema.nullable(),
  /** null until a controller reports the `hardwareId`. */
  controllerId: idSchema.nullable(),
  type: deviceTypeSchema,
  name: z.string(),
  hardwareId: z.string(),
  posX: z.number().nullable(),
  posY: z.number().nullable(),
  ratedPowerW: z.int().nullable(),
  maxRpm: z.int().nullable(),
  /** false for a relay fan. */
  speedControl: z.boolean(),
  createdAt: timestampSchema,
  state: deviceStateSchema.nullable(),
  pendingCommand: commandSchema.nullable(),
  activeProgram: z.object({ id: idSchema, name: z.string() }).nullable(),
  overrideUntil: timestampSchema.nullable(),
  overrideByName: z.string().nullable(),
  /** The deadline of the valve's latest run. */
  valveCloseAt: timestampSchema.nullable(),
  maintenanceLock: z
    .object({ note: z.string(), lockedByName: z.string(), lockedAt: timestampSchema, stopConfirmed: z.boolean() })
    .nullable(),
});
export type Device = z.infer<typeof deviceSchema>;

export const maintenanceLockRequestSchema = z.object({ note: createTextSchema(200) });
