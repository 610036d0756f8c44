import type { Generated } from 'kysely';

export interface ProgramTables {
  programs: { id: Generated<string>; companyId: string; name: string };
  activeProgramDevices: { deviceId: string; companyId: string; programId: string };
}
