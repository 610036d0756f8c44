import type { Generated } from 'kysely';

export interface AlarmTables {
  alarms: { id: Generated<string>; companyId: string; clearedAt: string | null };
}
