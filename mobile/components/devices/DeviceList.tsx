import type { Device } from '@fanstead/domain/schemas/device';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { EmptyState } from '@/components/common/EmptyState';
import { RecordList } from '@/components/common/RecordList';
import { SearchField } from '@/components/common/SearchField';
import type { RefreshHandler } from '@/components/common/useRefreshControl';
import { FanIllustration } from '@/components/illustrations/FanIllustration';
import { NoResultsIllustration } from '@/components/illustrations/NoResultsIllustration';
import { useBarns } from '@/hooks/useBarns';
import { useDeviceStatuses } from '@/hooks/useDeviceState';
import { usePermission } from '@/hooks/usePermission';
import { matchesSearch } from '@/utils/search';
import { DeviceFilters, type DeviceFilter } from './DeviceFilters';
import { DeviceRow } from './DeviceRow';

function useMatchingDevices(devices: Device[], { type, status, barnId }: DeviceFilter, searchText: string): Device[] {
  const statuses = useDeviceStatuses(devices);
  return devices.filter(
    (device, index) =>
      (type === undefined || device.type === type) &&
      (status === undefined || statuses[index] === status) &&
      (barnId === undefined || device.barnId === barnId) &&
      matchesSearch(device.name, searchText),
  );
}

interface DeviceListProps {
  devices: Device[];
  filter: DeviceFilter;
  onFilterChange: (changedFields: DeviceFilter) => void;
  onRefresh: RefreshHandler;
}

export function DeviceList({ devices, filter, onFilterChange, onRefresh }: DeviceListProps): ReactElement {
  const { t } = useTranslation();
  const isAdmin = usePermission('manage');
  const barns = useBarns().data ?? [];
  const [searchText, setSearchText] = useState('');
  const matchingDevices = useMatchingDevices(devices, filter, searchText);

  function getBarnIndex(device: Device): number {
    return barns.findIndex((barn) => barn.id === device.barnId);
  }

  function clearFilters(): void {
    setSearchText('');
    onFilterChange({ type: undefined, status: undefined, barnId: undefined });
  }

  const hasDevices = devices.length > 0;
  return (
    <RecordList
      records={[...matchingDevices].sort((first, second) => getBarnIndex(first) - getBarnIndex(second))}
      renderRecord={(device) => <DeviceRow device={device} barnName={barns[getBarnIndex(device)]?.name} />}
      onRefresh={onRefresh}
      hasAddButton={isAdmin}
      header={
        hasDevices && (
          <View className="gap-1">
            <SearchField value={searchText} onChange={setSearchText} placeholder={t('devices.search')} />
            <DeviceFilters filter={filter} onChange={onFilterChange} />
          </View>
        )
      }
      empty={
        hasDevices ? (
          <EmptyState
            illustration={NoResultsIllustration}
            message={t('devices.noMatches')}
            action={{ label: t('devices.filters.clear'), variant: 'link', onPress: clearFilters }}
          />
        ) : (
          <EmptyState
            illustration={FanIllustration}
            message={isAdmin ? t('devices.emptyForAdmin') : t('devices.empty')}
          />
        )
      }
    />
  );
}
