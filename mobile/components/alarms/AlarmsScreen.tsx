import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/common/IconButton';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { useActiveAlarms } from '@/hooks/useAlarms';
import { useBarns } from '@/hooks/useBarns';
import { usePermission } from '@/hooks/usePermission';
import type { TabScreenProps } from '@/navigation/types';
import { AlarmList } from './AlarmList';

/** The filter is a route param, so that other screens can open the alarms of one barn. */
export function AlarmsScreen({ route, navigation }: TabScreenProps<'Alarms'>): ReactElement {
  const { t } = useTranslation();
  const isAdmin = usePermission('manage');
  // The filter ends when its barn is deleted.
  const barnId = useBarns().data?.find(({ id }) => id === route.params?.barnId)?.id;
  const filter = { kind: route.params?.kind, barnId };
  const activeQuery = useActiveAlarms(filter);
  return (
    <Screen
      live
      title={t('tabs.alarms')}
      headerAction={
        isAdmin && (
          <IconButton
            icon="settings-outline"
            label={t('alarms.settings.title')}
            onPress={() => navigation.navigate('AlarmSettings')}
          />
        )
      }
    >
      <QueryState query={activeQuery}>
        {(activeAlarms) => (
          <AlarmList activeAlarms={activeAlarms} filter={filter} onFilterChange={navigation.setParams} />
        )}
      </QueryState>
    </Screen>
  );
}
