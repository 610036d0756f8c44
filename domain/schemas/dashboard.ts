import { z } from 'zod';
import { THI_LEVELS } from '../climate/thi';
import { idSchema, timestampSchema } from './common';
import { readingQuerySchema } from './reading';

export const dashboardQuerySchema = readingQuerySchema.extend({ barnId: idSchema.optional() });
export type DashboardQuery = z.infer<typeof dashboardQuerySchema>;

/** The figures that follow from the current device states. null means that no device provides the value. */
const liveFiguresSchema = z.object({
  averageTempC: z.number().nullable(),
  averageHumidityPct: z.number().nullable(),
  runningFanCount: z.int(),
  totalFanCount: z.int(),
  totalPowerKw: z.number().nullable(),
  /** The THI of `thiBarnId`, the barn with the most heat stress, on the scale of its species. */
  thi: z.number().nullable(),
  thiLevel: z.enum(THI_LEVELS).nullable(),
  thiBarnId: idSchema.nullable(),
});
export type LiveFigures = z.infer<typeof liveFiguresSchema>;

/** `tempC` is the mean over sensors, `powerW` the sum over fans and `rpm` the mean over running fans. */
const dashboardPointSchema = z.object({
  ts: timestampSchema,
  tempC: z.number().nullable(),
  powerW: z.number().nullable(),
  rpm: z.int().nullable(),
});
export type DashboardPoint = z.infer<typeof dashboardPointSchema>;

export const dashboardSchema = liveFiguresSchema.extend({
  energyTodayKwh: z.number().nullable(),
  activeAlarmCount: z.int(),
  series: z.array(dashboardPointSchema),
});
export type Dashboard = z.infer<typeof dashboardSchema>;
