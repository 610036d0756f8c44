import { z } from 'zod';
import { idSchema, timestampSchema } from './common';

export const alarmKindSchema = z.enum([
  'fault',
  'offline',
  'highTemp',
  'programInputUnavailable',
  'heatStress',
  'lowTemp',
]);
export type AlarmKind = z.infer<typeof alarmKindSchema>;

export const alarmSchema = z.object({
  id: idSchema,
  barnId: idSchema.nullable(),
  deviceId: idSchema.nullable(),
  kind: alarmKindSchema,
  message: z.string(),
  raisedAt: timestampSchema,
  clearedAt: timestampSchema.nullable(),
  ackBy: idSchema.nullable(),
  ackAt: timestampSchema.nullable(),
});
export type Alarm = z.infer<typeof alarmSchema>;
