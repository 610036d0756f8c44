import type { Program } from '@fanstead/domain/schemas/program';
import type { ProgramTestRequest } from '@fanstead/domain/schemas/programTest';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordList } from '@/components/common/RecordList';
import { RecordState } from '@/components/common/RecordState';
import { Screen } from '@/components/common/Screen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useDevices } from '@/hooks/useDevices';
import { useFormatter } from '@/hooks/useFormatter';
import type { ScreenProps } from '@/navigation/types';
import { testProgram } from '@/services/programsApi';
import { usePrograms } from '../usePrograms';
import { createCommandRows } from './commandRows';
import { SimulatedCommandRow } from './SimulatedCommandRow';
import { TestForm } from './TestForm';
import { TestResultSummary } from './TestResultSummary';

function ProgramTest({ program }: { program: Program }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { data: devices } = useDevices();
  const { data: result, mutateAsync } = useApiMutation(['programs'], (api, request: ProgramTestRequest) =>
    testProgram(api, program.id, request),
  );
  const rows = useMemo(
    () => (result && devices ? createCommandRows(result, devices, t, formatter) : []),
    [result, devices, t, formatter],
  );
  return (
    <RecordList
      records={rows}
      renderRecord={(row) => <SimulatedCommandRow row={row} />}
      header={
        <>
          <TestForm hasPassed={result?.passed === true} onSubmit={mutateAsync} />
          {result && <TestResultSummary program={program} result={result} />}
        </>
      }
    />
  );
}

export function ProgramTestScreen({ route }: ScreenProps<'ProgramTest'>): ReactElement {
  const { t } = useTranslation();
  const programsQuery = usePrograms();
  const program = programsQuery.data?.find(({ id }) => id === route.params.programId);
  return (
    <Screen live title={t('programTest.title')} subtitle={program?.name}>
      <RecordState query={programsQuery} record={program}>
        {/* A result holds for one version only. */}
        {(record) => <ProgramTest key={record.version} program={record} />}
      </RecordState>
    </Screen>
  );
}
