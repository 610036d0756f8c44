import { z } from 'zod';
import { barnUpdateSchema, getThiThresholdRange } from './barn';
import type { BarnUpdate, Species } from './barn';
import { idSchema, pageQuerySchema, timestampSchema } from './common';

const alarmKindSchema = z.enum(['fault', 'offline', 'highTemp', 'programInputUnavailable', 'heatStress', 'lowTemp']);
export type AlarmKind = z.infer<typeof alarmKindSchema>;

/** The names and values at the time the alarm was raised. With `kind` they give its text in any language. */
const alarmParamsSchema = z.object({
  /** The name of the device, program or barn. */
  subjectName: z.string(),
  barnName: z.string(),
  /** `fault` only. */
  fault: z.string().optional(),
  /** `highTemp` and `lowTemp` only. */
  tempC: z.number().optional(),
  thresholdC: z.number().optional(),
  /** `heatStress` only. */
  thi: z.number().optional(),
  thiThreshold: z.number().optional(),
});
export type AlarmParams = z.infer<typeof alarmParamsSchema>;

/** The subject is the device, else the program, else the barn. It may have been deleted since. */
export const alarmSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  barnId: idSchema,
  deviceId: idSchema.nullable(),
  programId: idSchema.nullable(),
  kind: alarmKindSchema,
  params: alarmParamsSchema,
  /** English text with temperatures in °C, for clients that do not translate `kind` and `params`. */
  message: z.string(),
  raisedAt: timestampSchema,
  clearedAt: timestampSchema.nullable(),
  ackBy: idSchema.nullable(),
  ackByName: z.string().nullable(),
  ackAt: timestampSchema.nullable(),
});
export type Alarm = z.infer<typeof alarmSchema>;

/** An alarm is `active` until it clears, and `resolved` once it is also acknowledged. */
export const alarmStatusSchema = z.enum(['active', 'clearedUnacknowledged', 'resolved']);
export type AlarmStatus = z.infer<typeof alarmStatusSchema>;

export const alarmQuerySchema = pageQuerySchema.extend({
  status: alarmStatusSchema.optional(),
  kind: alarmKindSchema.optional(),
  barnId: idSchema.optional(),
});
export type AlarmQuery = z.infer<typeof alarmQuerySchema>;

export const MAX_ALARMS_PER_ACKNOWLEDGEMENT = 500;
export const acknowledgementRequestSchema = z.object({
  alarmIds: z.array(idSchema).min(1).max(MAX_ALARMS_PER_ACKNOWLEDGEMENT),
});

/** The barn update with the THI range of `species`, which the server checks against the stored barn. */
export function createAlarmThresholdsSchema(species: Species): z.ZodType<BarnUpdate> {
  const { min, max } = getThiThresholdRange(species);
  return barnUpdateSchema.extend({ thiThreshold: z.number().min(min).max(max).nullable() });
}

export const testAlarmResultSchema = z.object({ recipientCount: z.int(), hasWebhook: z.boolean() });
export type TestAlarmResult = z.infer<typeof testAlarmResultSchema>;
