import { SPEED_STEP_PCT } from '@fanstead/domain/schemas/command';
import { HARDWARE_ID_PATTERN } from '@fanstead/domain/schemas/device';
import { z } from 'zod';
import { fullScaleSchema, profileSchema } from '../profiles/profileSchema';

const textSchema = z.string().trim().min(1);

const serverSchema = z.strictObject({
  url: z.url({ protocol: /^mqtts?$/, hostname: /./, error: 'must be mqtt://host:port or mqtts://host:port' }),
  username: textSchema,
  password: textSchema,
});
export type ServerConfig = z.infer<typeof serverSchema>;

const deviceEntrySchema = z.strictObject({
  hardwareId: z.string().regex(HARDWARE_ID_PATTERN, 'must be 1 to 64 of the characters A-Z a-z 0-9 _ . : -'),
  profile: textSchema,
  // 0 is the broadcast address. Modbus TCP devices also use 255.
  unitId: z.int().min(1).max(255),
  channel: z.int().min(1).optional(),
  type: z.enum(['fan', 'sprinkler']).optional(),
  fullScale: fullScaleSchema.optional(),
});
export type DeviceEntry = z.infer<typeof deviceEntrySchema>;

const busShape = {
  timeoutMs: z.int().min(50).max(5000).default(500),
  devices: z.array(deviceEntrySchema).min(1),
};

const busEntrySchema = z.discriminatedUnion(
  'protocol',
  [
    z.strictObject({
      protocol: z.literal('rtu'),
      path: textSchema,
      baudRate: z.int().min(1200).max(256_000),
      parity: z.enum(['none', 'even', 'odd']),
      stopBits: z.literal([1, 2]).default(1),
      ...busShape,
    }),
    z.strictObject({
      protocol: z.literal('tcp'),
      host: z.union([z.hostname(), z.ipv6()], 'must be a host name or an IP address without a port'),
      port: z.int().min(1).max(65_535).default(502),
      ...busShape,
    }),
  ],
  'must be rtu or tcp',
);
export type BusEntry = z.infer<typeof busEntrySchema>;

export const configFileSchema = z.strictObject({
  server: serverSchema,
  fallbackSpeedPct: z.int().min(0).max(100).multipleOf(SPEED_STEP_PCT),
  dataDirectory: textSchema.default('gateway-data'),
  buses: z.array(busEntrySchema).min(1),
  profiles: z.record(z.string(), profileSchema).nullish(),
});
export type ConfigFile = z.infer<typeof configFileSchema>;

export function formatBusName(bus: BusEntry): string {
  return bus.protocol === 'rtu' ? bus.path : `${bus.host}:${bus.port}`;
}
