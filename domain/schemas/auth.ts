import { z } from 'zod';
import { idSchema, languageSchema, roleSchema, tempUnitSchema } from './common';

// A Turkish keyboard capitalizes "i" to U+0130, whose locale-independent lowercase is not ASCII.
export const emailSchema = z
  .string()
  .overwrite((email) => email.trim().replaceAll('İ', 'i').toLowerCase())
  .min(1)
  .max(254)
  .check(z.email());

export const userProfileSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  language: languageSchema,
  tempUnit: tempUnitSchema,
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export const membershipSchema = z.object({
  companyId: idSchema,
  companyName: z.string(),
  timezone: z.string(),
  role: roleSchema,
  alarmMailEnabled: z.boolean(),
  activeAlarmCount: z.int(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const loginRequestSchema = z.object({ email: emailSchema, password: z.string().min(1).max(128) });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

/** The response of `POST /auth/login` and `POST /auth/refresh`. */
export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userProfileSchema,
  memberships: z.array(membershipSchema),
});
export type Session = z.infer<typeof sessionSchema>;
