import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AddButton } from '@/components/common/AddButton';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { SegmentedControl } from '@/components/common/SegmentedControl';
import { FanGroupList } from '@/components/groups/FanGroupList';
import { useIsOnline } from '@/hooks/useConnection';
import { useDevices } from '@/hooks/useDevices';
import { usePermission } from '@/hooks/usePermission';
import type { TabScreenProps } from '@/navigation/types';
import { DeviceList } from './DeviceList';

/** The segment and the filter are route params, so that other screens can open a filtered list. */
export function DevicesScreen({ route, navigation }: TabScreenProps<'Devices'>): ReactElement {
  const { segment = 'devices', ...filter } = route.params ?? {};
  const { t } = useTranslation();
  const isAdmin = usePermission('manage');
  const isOnline = useIsOnline();
  const devicesQuery = useDevices();

  return (
    <Screen live title={t('devices.title')}>
      <View className="px-gutter pb-1">
        <SegmentedControl
          options={[
            { value: 'devices', label: t('devices.segments.devices') },
            { value: 'groups', label: t('devices.segments.groups') },
          ]}
          value={segment}
          onChange={(selectedSegment) => navigation.setParams({ segment: selectedSegment })}
        />
      </View>
      {segment === 'groups' ? (
        <FanGroupList />
      ) : (
        <>
          <QueryState query={devicesQuery}>
            {(devices) => (
              <DeviceList
                devices={devices}
                filter={filter}
                onFilterChange={navigation.setParams}
                onRefresh={devicesQuery.refetch}
              />
            )}
          </QueryState>
          {isAdmin && (
            <AddButton
              label={t('devices.add')}
              disabled={!isOnline}
              onPress={() => navigation.navigate('DeviceSetup')}
            />
          )}
        </>
      )}
    </Screen>
  );
}
