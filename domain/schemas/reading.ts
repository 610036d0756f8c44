import { z } from 'zod';
import { chartRangeSchema, idSchema, timestampSchema } from './common';

/** One chart point: the averages of the interval that starts at `ts`. An interval without data has no point. */
export const readingSchema = z.object({
  deviceId: idSchema,
  ts: timestampSchema,
  rpm: z.int().nullable(),
  powerW: z.number().nullable(),
  tempC: z.number().nullable(),
  humidityPct: z.number().nullable(),
});
export type Reading = z.infer<typeof readingSchema>;

export const readingQuerySchema = z.object({ range: chartRangeSchema.default('24h') });
