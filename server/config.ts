import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    JWT_SECRET: z.string().min(32, 'must have at least 32 characters'),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z.string().includes('@', 'must contain an e-mail address'),
    PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
    HOST: z.string().default('0.0.0.0'),
    HTTP_PORT: portSchema.default(3000),
    MQTT_PORT: portSchema.default(1883),
    MQTT_TLS_CERT_FILE: z.string().optional(),
    MQTT_TLS_KEY_FILE: z.string().optional(),
    TRUSTED_PROXIES: z.string().optional(),
    READING_RETENTION_DAYS: z.coerce.number().int().min(2).max(3_650).default(35),
    ALARM_WEBHOOK_URL: httpUrlSchema.optional(),
    HEARTBEAT_URL: httpUrlSchema.optional(),
    LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  })
  .refine((config) => (config.MQTT_TLS_CERT_FILE === undefined) === (config.MQTT_TLS_KEY_FILE === undefined), {
    path: ['MQTT_TLS_CERT_FILE'],
    error: 'must be set together with MQTT_TLS_KEY_FILE',
  });

export type Config = z.infer<typeof configSchema>;

/** Validates the environment. An empty variable counts as unset. The error names each variable, never its value. */
export function parseConfig(environment: Record<string, string | undefined>): Config {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`);
  throw new Error(`Invalid configuration: ${problems.join('; ')}`);
}
