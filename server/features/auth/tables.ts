import type { Language, Role, TempUnit } from '@fanstead/domain/schemas/common';
import type { Generated } from 'kysely';

export interface AccountTables {
  companies: { id: Generated<string>; name: string; timezone: string; createdAt: string };
  users: {
    id: Generated<string>;
    email: string;
    passwordHash: string;
    displayName: string;
    language: Language;
    tempUnit: Generated<TempUnit>;
    /** The source of the latest sign-in or token refresh. */
    lastIpAddress: string | null;
    createdAt: string;
  };
  memberships: { companyId: string; userId: string; role: Role; alarmMailEnabled: Generated<boolean> };
  sessions: { id: Generated<string>; userId: string; lastUsedAt: string };
  refreshTokens: { tokenHash: string; sessionId: string; predecessorHash: string | null };
  passwordResets: { codeHash: string; userId: string; expiresAt: string };
  invitations: {
    id: Generated<string>;
    companyId: string;
    email: string;
    role: Role;
    language: Language;
    codeHash: string;
    expiresAt: string;
  };
}
