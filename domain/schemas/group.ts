import { z } from 'zod';
import { createIdListSchema, idSchema, nameSchema } from './common';

export const MAX_GROUP_FAN_COUNT = 50;

export const fanGroupSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  barnId: idSchema,
  name: z.string(),
  /** In the natural order of the fans' names. */
  fanIds: z.array(idSchema),
});
export type FanGroup = z.infer<typeof fanGroupSchema>;

export const fanGroupRequestSchema = z.object({
  barnId: idSchema,
  name: nameSchema,
  fanIds: createIdListSchema(MAX_GROUP_FAN_COUNT).min(1),
});
export type FanGroupRequest = z.infer<typeof fanGroupRequestSchema>;

export const fanGroupUpdateSchema = fanGroupRequestSchema.partial();
export type FanGroupUpdate = z.infer<typeof fanGroupUpdateSchema>;
