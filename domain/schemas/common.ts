import { z } from 'zod';
import { formatTimestamp } from '../time';

// PostgreSQL returns lowercase UUIDs, so ids from requests are normalized before they are compared.
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** Removes repeated ids. */
export function createIdListSchema(maxCount: number): z.ZodArray<typeof idSchema> {
  return z
    .array(idSchema)
    .overwrite((ids) => [...new Set(ids)])
    .max(maxCount);
}

/** ISO 8601 in UTC, as every record carries it. */
export const timestampSchema = z.iso.datetime();

export const roleSchema = z.enum(['admin', 'operator', 'viewer']);
export type Role = z.infer<typeof roleSchema>;

export const languageSchema = z.enum(['tr', 'en', 'ar', 'ru', 'de']);
export type Language = z.infer<typeof languageSchema>;

export const tempUnitSchema = z.enum(['C', 'F']);
export type TempUnit = z.infer<typeof tempUnitSchema>;

export const chartRangeSchema = z.enum(['24h', '7d', '30d']);
export type ChartRange = z.infer<typeof chartRangeSchema>;

/**
 * One line of text that a user typed. Each run of whitespace, control characters and unpaired
 * surrogates becomes one space, so pasted text is safe to store and to put in a mail header.
 */
export function createTextSchema(maxLength: number): z.ZodString {
  return z
    .string()
    .overwrite((text) => text.replace(/[\s\p{Cc}\p{Cs}]+/gu, ' ').trim())
    .min(1)
    .max(maxLength);
}

export const nameSchema = createTextSchema(40);

/** The refinement of a `PATCH` body, whose fields are all optional. */
export function hasAnyField(changes: object): boolean {
  return Object.keys(changes).length > 0;
}

export const pageQuerySchema = z.object({
  limit: z.coerce.number().int().min(1).max(500).default(100),
  createdBefore: z.iso
    .datetime({ offset: true })
    .regex(/^(19|2\d)/, 'the year must be in the range 1900..2999')
    .transform((timestamp) => formatTimestamp(Date.parse(timestamp)))
    .optional(),
});
export type PageQuery = z.infer<typeof pageQuerySchema>;
