import type { Species } from '@fanstead/domain/schemas/barn';
import type { Device } from '@fanstead/domain/schemas/device';
import { useQueryClient } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { EditButton } from '@/components/common/EditButton';
import { RecordState } from '@/components/common/RecordState';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { useBarn } from '@/hooks/useBarn';
import { useDevice } from '@/hooks/useDevices';
import type { ScreenProps } from '@/navigation/types';
import { CommandHistory } from './detail/CommandHistory';
import { ControlCard } from './detail/ControlCard';
import { DeviceMetrics } from './detail/DeviceMetrics';
import { DeviceSummary } from './detail/DeviceSummary';
import { LockButton } from './detail/LockButton';
import { LockNotice } from './detail/LockNotice';
import { ProgramCard } from './detail/ProgramCard';
import { ReadingsSection } from './detail/ReadingsSection';

function DeviceDetail({ device, species }: { device: Device; species?: Species }): ReactElement {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const scrollViewRef = useRef<ScrollView>(null);
  const isControllable = device.type !== 'sensor';

  // The lock button is at the end of the screen, and "Stop not confirmed" is at its top.
  function scrollToLockNotice(): void {
    scrollViewRef.current?.scrollTo({ y: 0 });
  }

  return (
    <ScrollContent ref={scrollViewRef} onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
      <DeviceSummary device={device} />
      <LockNotice key={device.maintenanceLock?.lockedAt} device={device} />
      <DeviceMetrics device={device} species={species} />
      {isControllable && <ControlCard device={device} />}
      <ProgramCard device={device} />
      {device.type !== 'sprinkler' && <ReadingsSection device={device} />}
      {isControllable && <CommandHistory device={device} />}
      {isControllable && <LockButton device={device} onLocked={scrollToLockNotice} />}
      <AppText selectable variant="caption" color="muted" centered>
        {t('devices.hardwareId', { hardwareId: device.hardwareId })}
      </AppText>
    </ScrollContent>
  );
}

export function DeviceDetailScreen({ route, navigation }: ScreenProps<'DeviceDetail'>): ReactElement {
  const { deviceId } = route.params;
  const { t } = useTranslation();
  const deviceQuery = useDevice(deviceId);
  const device = deviceQuery.data ?? undefined;
  const barn = useBarn(device?.barnId);

  return (
    <Screen
      live
      title={device?.name}
      subtitle={barn?.name}
      headerAction={
        device && (
          <EditButton label={t('devices.edit')} onPress={() => navigation.navigate('DeviceForm', { deviceId })} />
        )
      }
    >
      <RecordState query={deviceQuery} record={device}>
        {(record) => <DeviceDetail key={deviceId} device={record} species={barn?.species} />}
      </RecordState>
    </Screen>
  );
}
