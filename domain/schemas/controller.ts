import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './common';

export const protocolSchema = z.enum(['native', 'tasmota', 'shelly']);
export type Protocol = z.infer<typeof protocolSchema>;

/** Held in the server's memory: the counters restart with the server. */
const controllerStatusSchema = z.object({
  connected: z.boolean(),
  rejectedMessageCount: z.int(),
  lastRejection: z.object({ reason: z.string(), rejectedAt: timestampSchema }).nullable(),
});
export type ControllerStatus = z.infer<typeof controllerStatusSchema>;

export const controllerSchema = controllerStatusSchema.extend({
  id: idSchema,
  companyId: idSchema,
  name: z.string(),
  protocol: protocolSchema,
  username: z.string(),
  createdAt: timestampSchema,
});
export type Controller = z.infer<typeof controllerSchema>;

export const controllerRequestSchema = z.object({ name: nameSchema, protocol: protocolSchema });
export type ControllerRequest = z.infer<typeof controllerRequestSchema>;
