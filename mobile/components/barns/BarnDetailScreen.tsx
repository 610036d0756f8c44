import type { Barn } from '@fanstead/domain/schemas/barn';
import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { EditButton } from '@/components/common/EditButton';
import { Notice } from '@/components/common/Notice';
import { QueryState } from '@/components/common/QueryState';
import { RecordList } from '@/components/common/RecordList';
import { RecordState } from '@/components/common/RecordState';
import { Screen } from '@/components/common/Screen';
import { SectionLabel } from '@/components/common/SectionLabel';
import { DeviceRow } from '@/components/devices/DeviceRow';
import { PlanSection } from '@/components/plan/PlanSection';
import { useBarns } from '@/hooks/useBarns';
import { useBarnSubscription } from '@/hooks/useBarnSubscription';
import { useDevices } from '@/hooks/useDevices';
import { useCanManage, usePermission } from '@/hooks/usePermission';
import type { ScreenProps } from '@/navigation/types';
import { BarnFigures } from './BarnFigures';
import { BarnGroupChips } from './BarnGroupChips';
import { useBarnDevices } from './useBarnDevices';

function BarnDetail({ barn }: { barn: Barn }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const isAdmin = usePermission('manage');
  const canManage = useCanManage();
  const devicesQuery = useDevices();
  const devices = useBarnDevices(barn.id);

  const addButton = isAdmin && (
    <Button
      variant="link"
      icon="add"
      label={t('devices.add')}
      className="-mx-4 shrink"
      disabled={!canManage}
      onPress={() => navigation.navigate('DeviceSetup', { barnId: barn.id })}
    />
  );
  return (
    <RecordList
      records={devices}
      renderRecord={(device) => <DeviceRow device={device} />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      header={
        <>
          <BarnFigures barn={barn} />
          <PlanSection floors={barn.floors} devices={devices} />
          <BarnGroupChips barnId={barn.id} />
          <SectionLabel label={t('devices.title')} action={addButton} />
        </>
      }
      empty={<QueryState query={devicesQuery}>{() => <Notice message={t('barns.noDevices')} />}</QueryState>}
    />
  );
}

export function BarnDetailScreen({ route, navigation }: ScreenProps<'BarnDetail'>): ReactElement {
  const { barnId } = route.params;
  const { t } = useTranslation();
  const barnsQuery = useBarns();
  const barn = barnsQuery.data?.find(({ id }) => id === barnId);
  useBarnSubscription(barnId);
  return (
    <Screen
      live
      title={barn?.name}
      subtitle={barn && t(`species.${barn.species}`)}
      headerAction={
        barn && <EditButton label={t('barns.edit')} onPress={() => navigation.navigate('BarnForm', { barnId })} />
      }
    >
      <RecordState query={barnsQuery} record={barn}>
        {(record) => <BarnDetail barn={record} />}
      </RecordState>
    </Screen>
  );
}
