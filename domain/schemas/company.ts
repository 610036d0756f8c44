import { z } from 'zod';
import { createTextSchema, hasAnyField, idSchema, timestampSchema } from './common';

// Intl also accepts offsets and abbreviations such as "IST", which other timezone libraries read differently.
const TIMEZONE_NAME_PATTERN = /^(UTC|[A-Z][a-z]+(\/[A-Z][\w+-]*){1,2})$/;

function isTimezone(timeZone: string): boolean {
  try {
    new Intl.DateTimeFormat('en', { timeZone });
    return TIMEZONE_NAME_PATTERN.test(timeZone);
  } catch {
    return false;
  }
}

export const companySchema = z.object({
  id: idSchema,
  name: z.string(),
  timezone: z.string(),
  createdAt: timestampSchema,
});
export type Company = z.infer<typeof companySchema>;

export const companyRequestSchema = z.object({
  name: createTextSchema(80),
  timezone: z.string().trim().refine(isTimezone, 'must be an IANA timezone name such as Europe/Istanbul'),
});
export type CompanyRequest = z.infer<typeof companyRequestSchema>;

export const companyChangesSchema = companyRequestSchema.partial().refine(hasAnyField, 'must contain name or timezone');
