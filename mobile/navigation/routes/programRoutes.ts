import type { TemplateName } from '@fanstead/domain/programs/programTemplates';
import { ProgramEditorScreen } from '@/components/programs/editor/ProgramEditorScreen';
import { ProgramTemplateScreen } from '@/components/programs/editor/ProgramTemplateScreen';
import { ProgramDetailScreen } from '@/components/programs/ProgramDetailScreen';
import { ProgramTestScreen } from '@/components/programs/simulation/ProgramTestScreen';
import type { ScreenMap } from '../types';

export type ProgramParamList = {
  ProgramDetail: { programId: string };
  ProgramTemplate: undefined;
  /** Without `programId`, a new program starts from the template. */
  ProgramEditor: { programId?: string; templateName?: TemplateName };
  ProgramTest: { programId: string };
};

export const programScreens: ScreenMap<ProgramParamList> = {
  ProgramDetail: ProgramDetailScreen,
  ProgramTemplate: ProgramTemplateScreen,
  ProgramEditor: ProgramEditorScreen,
  ProgramTest: ProgramTestScreen,
};
