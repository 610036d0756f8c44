import { indexById } from '@fanstead/domain/collections';
import { MAX_BULK_DEVICE_COUNT, type DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { ChipRow } from '@/components/common/ChipRow';
import { EmptyState } from '@/components/common/EmptyState';
import { Field } from '@/components/common/Field';
import { FilterChip } from '@/components/common/FilterChip';
import { QueryState } from '@/components/common/QueryState';
import { RecordList } from '@/components/common/RecordList';
import { Screen } from '@/components/common/Screen';
import { SearchField } from '@/components/common/SearchField';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useControllers } from '@/components/controllers/useControllers';
import { ControllerIllustration } from '@/components/illustrations/ControllerIllustration';
import { NoResultsIllustration } from '@/components/illustrations/NoResultsIllustration';
import type { ScreenProps } from '@/navigation/types';
import { matchesSearch } from '@/utils/search';
import { ConflictNotice } from './ConflictNotice';
import { DiscoveredDeviceRow } from './DiscoveredDeviceRow';
import { SelectionLinks } from './SelectionLinks';
import { SetupLinks } from './SetupLinks';
import { useDiscoveredDevices } from './useDiscoveredDevices';
import { useDiscoverySelection } from './useDiscoverySelection';

function isAddable({ conflictingDeviceId }: DiscoveredDevice): boolean {
  return conflictingDeviceId === null;
}

export function DeviceSetupScreen({ route, navigation }: ScreenProps<'DeviceSetup'>): ReactElement {
  const barnId = route.params?.barnId;
  const { t } = useTranslation();
  const controllers = useControllers().data ?? [];
  const controllersById = indexById(controllers);
  const controllerId = controllers.find(({ id }) => id === route.params?.controllerId)?.id ?? null;
  const discoveryQuery = useDiscoveredDevices();
  const selection = useDiscoverySelection();
  const [searchText, setSearchText] = useState('');

  const devices = discoveryQuery.data ?? [];
  const matchingDevices = devices.filter(
    (device) =>
      (controllerId === null || device.controllerId === controllerId) && matchesSearch(device.hardwareId, searchText),
  );
  const selectedDevices = devices.filter(isAddable).filter(selection.isSelected);
  const selectedCount = selectedDevices.length;
  const hasTooMany = selectedCount > MAX_BULK_DEVICE_COUNT;

  function renderDevice(device: DiscoveredDevice): ReactElement {
    if (device.conflictingDeviceId !== null) {
      return (
        <ConflictNotice
          deviceId={device.conflictingDeviceId}
          controllerId={device.controllerId}
          controllersById={controllersById}
        />
      );
    }
    const controllerName = controllers.length > 1 ? controllersById.get(device.controllerId)?.name : undefined;
    return (
      <DiscoveredDeviceRow
        device={device}
        controllerName={controllerName}
        isSelected={selection.isSelected(device)}
        onSelect={selection.setSelected}
      />
    );
  }

  const filters = (
    <View className="gap-1">
      <SearchField value={searchText} onChange={setSearchText} placeholder={t('deviceSetup.search')} />
      {controllers.length > 1 && (
        <ChipRow>
          <FilterChip
            label={t('controllers.controller')}
            allLabel={t('controllers.all')}
            options={controllers.map(({ id, name }) => ({ value: id, label: name }))}
            value={controllerId}
            onChange={(id) => navigation.setParams({ controllerId: id ?? undefined })}
          />
        </ChipRow>
      )}
    </View>
  );
  const emptyState =
    devices.length > 0
      ? { illustration: NoResultsIllustration, message: t('devices.noMatches') }
      : { illustration: ControllerIllustration, message: t('deviceSetup.nothingFound') };

  return (
    <Screen
      live
      title={t('devices.add')}
      subtitle={selectedCount > 0 ? t('picker.selectedCount', { selectedCount }) : undefined}
    >
      <RecordList
        records={matchingDevices}
        getKey={(device) => `${device.controllerId}/${device.hardwareId}`}
        renderRecord={renderDevice}
        onRefresh={discoveryQuery.refetch}
        header={
          <>
            <SetupLinks controllers={controllers} barnId={barnId} />
            <SectionLabel label={t('deviceSetup.found')} />
            {devices.length > 0 && filters}
          </>
        }
        empty={<QueryState query={discoveryQuery}>{() => <EmptyState {...emptyState} />}</QueryState>}
      />
      {devices.some(isAddable) && (
        <View className="border-t border-divider px-gutter pb-3">
          <SelectionLinks devices={matchingDevices.filter(isAddable)} selection={selection} />
          <Field error={hasTooMany ? t('validation.tooMany', { limit: MAX_BULK_DEVICE_COUNT }) : undefined}>
            <Button
              label={t('common.next')}
              disabled={selectedCount === 0 || hasTooMany}
              onPress={() => navigation.navigate('BulkDeviceForm', { discoveredDevices: selectedDevices, barnId })}
            />
          </Field>
        </View>
      )}
    </Screen>
  );
}
