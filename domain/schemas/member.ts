import { z } from 'zod';
import { accountCodeSchema, displayNameSchema, emailSchema, newPasswordSchema, sessionSchema } from './auth';
import { idSchema, languageSchema, roleSchema, timestampSchema } from './common';

export const memberSchema = z.object({
  userId: idSchema,
  companyId: idSchema,
  email: z.string(),
  displayName: z.string(),
  role: roleSchema,
  alarmMailEnabled: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export const memberParamsSchema = memberSchema.pick({ userId: true });
export const roleChangeSchema = memberSchema.pick({ role: true });
export const alarmMailChangeSchema = memberSchema.pick({ alarmMailEnabled: true });

export const invitationSchema = z.object({
  id: idSchema,
  companyId: idSchema,
  email: z.string(),
  role: roleSchema,
  language: languageSchema,
  expiresAt: timestampSchema,
});
export type Invitation = z.infer<typeof invitationSchema>;

export const invitationRequestSchema = z.object({
  email: emailSchema,
  role: roleSchema,
  /** Default: the language of the inviting admin. A recipient with an account gets the language of that account. */
  language: languageSchema.nullish(),
});
export type InvitationRequest = z.infer<typeof invitationRequestSchema>;

export const invitationCodeSchema = z.object({ code: accountCodeSchema });

/** What the holder of an invitation code sees before accepting it. */
export const invitationPreviewSchema = z.object({
  email: z.string(),
  companyName: z.string(),
  role: roleSchema,
  hasAccount: z.boolean(),
});
export type InvitationPreview = z.infer<typeof invitationPreviewSchema>;

/** `displayName` and `password` are required for a new user, and ignored for an existing one. */
export const invitationAcceptanceSchema = invitationCodeSchema.extend({
  displayName: displayNameSchema.nullish(),
  password: newPasswordSchema.nullish(),
});
export type InvitationAcceptance = z.infer<typeof invitationAcceptanceSchema>;

export const acceptedInvitationSchema = z.object({
  companyId: idSchema,
  email: z.string(),
  /** null for an existing user, who signs in with the existing password. */
  session: sessionSchema.nullable(),
});
export type AcceptedInvitation = z.infer<typeof acceptedInvitationSchema>;
