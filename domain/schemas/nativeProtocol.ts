import { z } from 'zod';
import { commandActionSchema, commandSourceSchema } from './command';
import { deviceTypeSchema } from './device';

/** The payload of `devices/<hardwareId>/state`. Absent or null means unknown; only `fault: null` clears a value. */
export const reportSchema = z.object({
  type: deviceTypeSchema.nullish(),
  /** false for a relay output. Only discovery reads it. */
  speedControl: z.boolean().nullish(),
  on: z.boolean().nullish(),
  speedPct: z.number().nullish(),
  rpm: z.number().nullish(),
  powerW: z.number().nullish(),
  tempC: z.number().nullish(),
  humidityPct: z.number().nullish(),
  fault: z.string().nullish(),
  commandId: z.string().nullish(),
  error: z.string().nullish(),
  ts: z.iso.datetime({ offset: true }).nullish(),
});
export type Report = z.infer<typeof reportSchema>;

/** The payload of `devices/<hardwareId>/command`. */
export const commandMessageSchema = z.object({
  id: z.string(),
  source: commandSourceSchema,
  action: commandActionSchema,
  value: z.number().nullish(),
});
export type CommandMessage = z.infer<typeof commandMessageSchema>;

export function formatStateTopic(hardwareId: string): string {
  return `devices/${hardwareId}/state`;
}

export function formatCommandTopic(hardwareId: string): string {
  return `devices/${hardwareId}/command`;
}

/** Returns the `hardwareId` segment of `devices/<hardwareId>/<suffix>`, or null for another topic. */
export function parseDeviceTopic(topic: string, suffix: 'state' | 'command'): string | null {
  const segments = topic.split('/');
  const isDeviceTopic = segments.length === 3 && segments[0] === 'devices' && segments[2] === suffix;
  return isDeviceTopic ? (segments[1] ?? null) : null;
}
