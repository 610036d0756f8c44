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
    createdAt: string;
  };
  memberships: { companyId: string; userId: string; role: Role; alarmMailEnabled: Generated<boolean> };
  sessions: { id: Generated<string>; userId: string; lastUsedAt: string };
}
