import type { z } from 'zod';

/** Validates the part of a payload at `path`. The error's message names the first invalid field. */
export function parsePayloadValue<T>(schema: z.ZodType<T>, value: unknown, path: string[] = []): T {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  throw new Error(`${[...path, ...(issue?.path ?? [])].join('.') || 'payload'}: ${issue?.message}`);
}

export function parseJsonPayload<T>(schema: z.ZodType<T>, payload: string): T {
  return parsePayloadValue(schema, JSON.parse(payload));
}
