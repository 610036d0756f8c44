import type { Generated } from 'kysely';

export interface GroupTables {
  fanGroups: { id: Generated<string>; companyId: string; barnId: string; name: string };
  fanGroupMembers: { companyId: string; groupId: string; deviceId: string };
}
