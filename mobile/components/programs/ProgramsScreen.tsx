import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/components/common/AddButton';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryState } from '@/components/common/QueryState';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { ProgramIllustration } from '@/components/illustrations/ProgramIllustration';
import { useIsOnline } from '@/hooks/useConnection';
import { usePermission } from '@/hooks/usePermission';
import type { TabScreenProps } from '@/navigation/types';
import { ProgramRow } from './ProgramRow';
import { usePrograms } from './usePrograms';

export function ProgramsScreen({ navigation }: TabScreenProps<'Programs'>): ReactElement {
  const { t } = useTranslation();
  const programsQuery = usePrograms();
  const isAdmin = usePermission('manage');
  const isOnline = useIsOnline();
  const emptyMessage = isAdmin ? t('programs.emptyForAdmin') : t('programs.empty');
  return (
    <Screen title={t('tabs.programs')} live>
      <QueryState query={programsQuery}>
        {(programs) => (
          <RecordList
            records={programs}
            renderRecord={(program) => <ProgramRow program={program} />}
            onRefresh={programsQuery.refetch}
            hasAddButton={isAdmin}
            empty={<EmptyState illustration={ProgramIllustration} message={emptyMessage} />}
          />
        )}
      </QueryState>
      {isAdmin && (
        <AddButton
          label={t('programs.add')}
          disabled={!isOnline}
          onPress={() => navigation.navigate('ProgramTemplate')}
        />
      )}
    </Screen>
  );
}
