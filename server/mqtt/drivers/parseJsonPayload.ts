import type { z } from 'zod';

/** Parses and validates a JSON payload. The error's message names the first invalid field. */
export function parseJsonPayload<T>(schema: z.ZodType<T>, payload: string): T {
  const result = schema.safeParse(JSON.parse(payload));
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${issue?.path.join('.') || 'payload'}: ${issue?.message}`);
}
