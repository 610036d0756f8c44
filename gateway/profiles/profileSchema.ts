import { MINUTE_MS } from '@fanstead/domain/time';
import { z } from 'zod';

const wordSchema = z.int().min(0).max(0xffff);

/** At least 100, so that every percentage is read back as it was written. */
export const fullScaleSchema = wordSchema.min(100);

const registerSchema = z.strictObject({
  table: z.enum(['holding', 'input']).default('holding'),
  /** Zero-based, as it is sent on the bus. */
  address: wordSchema,
  format: z.enum(['uint16', 'int16', 'uint32', 'int32', 'float32']).default('uint16'),
  wordOrder: z.enum(['highFirst', 'lowFirst']).default('highFirst'),
  mask: wordSchema.min(1).optional(),
});
export type Register = z.infer<typeof registerSchema>;

const measurementSchema = registerSchema.extend({
  scale: z.number().positive().default(1),
  multiplyBy: registerSchema.optional(),
});
export type MeasurementRegister = z.infer<typeof measurementSchema>;

const driveProfileSchema = z.strictObject({
  kind: z.literal('drive'),
  setpoint: z.strictObject({ address: wordSchema, fullScale: fullScaleSchema }),
  /** Absent for a fan that the setpoint alone starts and stops. `prepare` precedes `run` on a stopped drive. */
  control: z
    .strictObject({ address: wordSchema, prepare: wordSchema.optional(), run: wordSchema, stop: wordSchema })
    .optional(),
  /** Non-zero while the drive runs. */
  running: registerSchema.optional(),
  /** Conditions under which the drive accepts Modbus commands. */
  requirements: z.array(registerSchema.extend({ expected: wordSchema, message: z.string().min(1) })).default([]),
  /** Non-zero on a fault. `bitNames` is keyed by bit index. */
  fault: registerSchema.extend({ bitNames: z.record(z.string().regex(/^\d+$/), z.string()).default({}) }).optional(),
  rpm: measurementSchema.optional(),
  powerW: measurementSchema.optional(),
});
export type DriveProfile = z.infer<typeof driveProfileSchema>;

const relayProfileSchema = z.strictObject({
  kind: z.literal('relay'),
  channelCount: z.int().min(1).max(256),
  /** The coil of channel 1. Further channels follow it, as they follow `timer.address`. */
  coilAddress: wordSchema,
  timer: z
    .strictObject({
      table: z.enum(['coil', 'holding']),
      address: wordSchema,
      unitMs: z.int().min(1).max(1000),
      maxValue: wordSchema,
    })
    .refine(({ unitMs, maxValue }) => unitMs * maxValue >= MINUTE_MS, 'unitMs times maxValue must be at least 60000')
    .optional(),
});
export type RelayProfile = z.infer<typeof relayProfileSchema>;

const sensorProfileSchema = z.strictObject({
  kind: z.literal('sensor'),
  tempC: measurementSchema.extend({ format: registerSchema.shape.format.default('int16') }),
  humidityPct: measurementSchema.optional(),
});
export type SensorProfile = z.infer<typeof sensorProfileSchema>;

export const profileSchema = z.discriminatedUnion(
  'kind',
  [
    driveProfileSchema.refine(({ control, running }) => control === undefined || running !== undefined, {
      path: ['running'],
      error: 'is required with control, to confirm a start',
    }),
    relayProfileSchema,
    sensorProfileSchema,
  ],
  'must be drive, relay or sensor',
);
export type Profile = z.infer<typeof profileSchema>;
