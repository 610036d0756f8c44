import { z } from 'zod';
import { ACCOUNT_CODE_PATTERN, normalizeAccountCode } from '../accounts/accountCodes';
import { createTextSchema, hasAnyField, idSchema, languageSchema, roleSchema, tempUnitSchema } from './common';

// A Turkish keyboard capitalizes "i" to U+0130, whose locale-independent lowercase is not ASCII.
// Text that is copied from a right-to-left message carries invisible direction marks (category Cf).
export const emailSchema = z
  .string()
  .overwrite((email) =>
    email
      .replace(/\p{Cf}/gu, '')
      .trim()
      .replaceAll('İ', 'i')
      .toLowerCase(),
  )
  .min(1)
  .max(254)
  .check(z.email());

export const MIN_PASSWORD_LENGTH = 10;
const MAX_PASSWORD_LENGTH = 128;

export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);
const currentPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);

export const displayNameSchema = createTextSchema(60);

export const accountCodeSchema = z
  .string()
  .overwrite(normalizeAccountCode)
  .min(1, { abort: true })
  .refine((code) => ACCOUNT_CODE_PATTERN.test(code), {
    error: 'must be 16 Latin letters and digits',
    params: { code: 'accountCode' },
  });

export const userProfileSchema = z.object({
  id: idSchema,
  email: z.string(),
  displayName: z.string(),
  language: languageSchema,
  tempUnit: tempUnitSchema,
});
export type UserProfile = z.infer<typeof userProfileSchema>;

export const profileChangesSchema = z
  .object({ displayName: displayNameSchema, language: languageSchema, tempUnit: tempUnitSchema })
  .partial()
  .refine(hasAnyField, 'must contain displayName, language or tempUnit');
export type ProfileChanges = z.infer<typeof profileChangesSchema>;

export const membershipSchema = z.object({
  companyId: idSchema,
  companyName: z.string(),
  timezone: z.string(),
  role: roleSchema,
  alarmMailEnabled: z.boolean(),
  activeAlarmCount: z.int(),
});
export type Membership = z.infer<typeof membershipSchema>;

export const loginRequestSchema = z.object({ email: emailSchema, password: currentPasswordSchema });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const refreshRequestSchema = z.object({ refreshToken: z.string().min(1).max(200) });

export const resetRequestSchema = z.object({ email: emailSchema });

export const resetConfirmationSchema = z.object({ code: accountCodeSchema, password: newPasswordSchema });
export type ResetConfirmation = z.infer<typeof resetConfirmationSchema>;

export const passwordChangeSchema = z.object({
  currentPassword: currentPasswordSchema,
  newPassword: newPasswordSchema,
});
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** The response of each request that signs a user in or renews the tokens. */
export const sessionSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userProfileSchema,
  memberships: z.array(membershipSchema),
});
export type Session = z.infer<typeof sessionSchema>;
