import { z } from 'zod';
import { idSchema, nameSchema } from './common';

export const MAX_PLAN_MEGABYTES = 20;
export const MAX_PLAN_MEGAPIXELS = 100;

export const speciesSchema = z.enum(['cattle', 'sheep', 'mixed']);
export type Species = z.infer<typeof speciesSchema>;

export const floorSchema = z.object({
  id: idSchema,
  barnId: idSchema,
  label: z.string(),
  /** A path on the server, which needs the token and the company header. It changes with each upload. */
  planImageUrl: z.string().nullable(),
  /** Both are 0 without a plan. */
  widthPx: z.int(),
  heightPx: z.int(),
});
export type Floor = z.infer<typeof floorSchema>;

export const floorRequestSchema = z.object({ label: nameSchema });
export type FloorRequest = z.infer<typeof floorRequestSchema>;

export const barnSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: z.string(),
  species: speciesSchema,
  /** null selects the default of the species. */
  thiThreshold: z.number().nullable(),
  /** null disables the `lowTemp` alarm. */
  lowTempThresholdC: z.number().nullable(),
  floors: z.array(floorSchema),
  fanCount: z.int(),
  tempC: z.number().nullable(),
  humidityPct: z.number().nullable(),
  thi: z.number().nullable(),
});
export type Barn = z.infer<typeof barnSchema>;

export const barnRequestSchema = z.object({
  name: nameSchema,
  species: speciesSchema,
  /** Must also be within `getThiThresholdRange` of the barn's species. */
  thiThreshold: z.number().nullish(),
  lowTempThresholdC: z.number().min(-40).max(30).nullish(),
});
export type BarnRequest = z.infer<typeof barnRequestSchema>;

export const barnUpdateSchema = barnRequestSchema.partial();
export type BarnUpdate = z.infer<typeof barnUpdateSchema>;

/** The index of sheep is on a °C scale and that of cattle on a °F scale, so the ranges do not overlap. */
export function getThiThresholdRange(species: Species): { min: number; max: number } {
  return species === 'sheep' ? { min: 15, max: 40 } : { min: 60, max: 100 };
}
