import type { CycleState } from '@fanstead/domain/programs/fanSpeed';
import type { Program, ProgramDefinition } from '@fanstead/domain/schemas/program';

type ProgramSettings = Omit<ProgramDefinition, 'name' | 'targetGroupId'>;

export interface ProgramRow extends Omit<Program, keyof ProgramSettings> {
  settings: ProgramSettings;
  cycleState: CycleState | null;
}

export interface ProgramTables {
  programs: ProgramRow;
  activeProgramDevices: { deviceId: string; companyId: string; programId: string };
}
