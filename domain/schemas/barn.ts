import { z } from 'zod';
import { idSchema, nameSchema } from './common';

export const speciesSchema = z.enum(['cattle', 'sheep', 'mixed']);
export type Species = z.infer<typeof speciesSchema>;

export const floorSchema = z.object({
  id: idSchema,
  barnId: idSchema,
  label: z.string(),
  /** A path on the server, which needs the token and the company header. It changes with each upload. */
  planImageUrl: z.string().nullable(),
  widthPx: z.int(),
  heightPx: z.int(),
});
export type Floor = z.infer<typeof floorSchema>;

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
  thiThreshold: z.number().min(15).max(100).nullish(),
  lowTempThresholdC: z.number().min(-40).max(30).nullish(),
});
export type BarnRequest = z.infer<typeof barnRequestSchema>;
