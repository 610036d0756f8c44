import { z } from 'zod';
import { idSchema } from './common';

export const programSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  name: z.string(),
  state: z.enum(['draft', 'testing', 'active', 'inactive']),
  version: z.int(),
});
export type Program = z.infer<typeof programSchema>;
