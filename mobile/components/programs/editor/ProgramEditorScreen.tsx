import { PROGRAM_TEMPLATES } from '@fanstead/domain/programs/programTemplates';
import type { Program } from '@fanstead/domain/schemas/program';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/common/QueryState';
import { RecordFormScreen } from '@/components/common/RecordFormScreen';
import { useBarns } from '@/hooks/useBarns';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDevices } from '@/hooks/useDevices';
import { useFanGroups } from '@/hooks/useFanGroups';
import type { ScreenProps } from '@/navigation/types';
import { usePrograms } from '../usePrograms';
import { ProgramEditor } from './ProgramEditor';

export function ProgramEditorScreen({ route, navigation }: ScreenProps<'ProgramEditor'>): ReactElement {
  const { programId, templateName = 'empty' } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const devicesQuery = useDevices();
  const barnsQuery = useBarns();
  const groupsQuery = useFanGroups();
  // The form drops every id that its pickers do not offer, so it waits for all three lists.
  const awaitedQuery: UseQueryResult<unknown> = [barnsQuery, groupsQuery].find(({ data }) => !data) ?? devicesQuery;
  const name = templateName === 'empty' ? '' : t(`programEditor.templates.${templateName}`);
  const template = { ...PROGRAM_TEMPLATES[templateName], name };

  function showSavedProgram({ id }: Program): void {
    if (programId) closeScreen();
    else navigation.replace('ProgramDetail', { programId: id });
  }

  return (
    <RecordFormScreen
      title={programId ? t('programs.edit') : t('programs.add')}
      query={usePrograms()}
      recordId={programId}
    >
      {(program) => (
        <QueryState query={awaitedQuery}>
          {() => <ProgramEditor program={program} template={template} onSaved={showSavedProgram} />}
        </QueryState>
      )}
    </RecordFormScreen>
  );
}
