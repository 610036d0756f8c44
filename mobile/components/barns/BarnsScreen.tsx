import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AddButton } from '@/components/common/AddButton';
import { EmptyState } from '@/components/common/EmptyState';
import { QueryState } from '@/components/common/QueryState';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { BarnIllustration } from '@/components/illustrations/BarnIllustration';
import { useBarns } from '@/hooks/useBarns';
import { useIsOnline } from '@/hooks/useConnection';
import { usePermission } from '@/hooks/usePermission';
import type { TabScreenProps } from '@/navigation/types';
import { BarnCard } from './BarnCard';

export function BarnsScreen({ navigation }: TabScreenProps<'Barns'>): ReactElement {
  const { t } = useTranslation();
  const barnsQuery = useBarns();
  const isAdmin = usePermission('manage');
  const isOnline = useIsOnline();
  const addAction = { label: t('barns.add'), disabled: !isOnline, onPress: () => navigation.navigate('BarnForm') };
  const emptyState = isAdmin
    ? { title: t('barns.emptyForAdmin.title'), message: t('barns.emptyForAdmin.message'), action: addAction }
    : { title: t('barns.empty.title'), message: t('barns.empty.message') };

  return (
    <Screen live title={t('tabs.barns')}>
      <QueryState query={barnsQuery}>
        {(barns) => (
          <>
            <RecordList
              records={barns}
              renderRecord={(barn) => <BarnCard barn={barn} />}
              onRefresh={barnsQuery.refetch}
              hasAddButton={isAdmin}
              empty={<EmptyState illustration={BarnIllustration} {...emptyState} />}
            />
            {isAdmin && barns.length > 0 && <AddButton {...addAction} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
