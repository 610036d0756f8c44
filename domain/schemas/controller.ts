import { z } from 'zod';
import { idSchema, nameSchema, timestampSchema } from './common';

const protocolSchema = z.enum(['native', 'tasmota', 'shelly']);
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
  /** The MQTT address to enter in the controller. */
  broker: z.object({ host: z.string(), port: z.int(), tls: z.boolean() }),
  createdAt: timestampSchema,
});
export type Controller = z.infer<typeof controllerSchema>;

/** The only response that carries the password. The server stores its hash. */
export const controllerCredentialSchema = controllerSchema.extend({ password: z.string() });
export type ControllerCredential = z.infer<typeof controllerCredentialSchema>;

export const controllerRequestSchema = z.object({ name: nameSchema, protocol: protocolSchema });
export type ControllerRequest = z.infer<typeof controllerRequestSchema>;

export const controllerUpdateSchema = controllerRequestSchema.pick({ name: true });
