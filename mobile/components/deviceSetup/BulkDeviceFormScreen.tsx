import { deviceTypeSchema, type DeviceType } from '@fanstead/domain/schemas/device';
import type { DeviceRequest } from '@fanstead/domain/schemas/deviceSetup';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarnField } from '@/components/barns/BarnField';
import { useBarnOptions } from '@/components/barns/useBarnOptions';
import { FormPickerField } from '@/components/common/formFields';
import { RecordForm } from '@/components/common/RecordForm';
import { Screen } from '@/components/common/Screen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDevices } from '@/hooks/useDevices';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/types';
import { createDevices } from '@/services/deviceSetupApi';
import { bulkSettingsSchema, createDeviceRequests, type BulkSettings, type Naming } from './bulkDevices';
import { FanRatingFields } from './FanRatingFields';
import { NamePreview } from './NamePreview';
import { NamingFields } from './NamingFields';
import { showAddedToast } from './showAddedToast';

export function BulkDeviceFormScreen({ route }: ScreenProps<'BulkDeviceForm'>): ReactElement {
  const { discoveredDevices } = route.params;
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { defaultBarnId } = useBarnOptions();
  const existingDevices = useDevices().data ?? [];
  const createMutation = useApiMutation(['devices', 'discovered-devices', 'barns'], createDevices);
  const hasRelays = discoveredDevices.some(({ type }) => type === null);

  function createNaming(type: DeviceType): Naming {
    return { prefix: t(`deviceTypes.${type}`), firstNumber: null };
  }

  function getExistingNames(barnId: string | null): string[] {
    return existingDevices.filter((device) => device.barnId === barnId).map(({ name }) => name);
  }

  function createRequests(settings: BulkSettings): DeviceRequest[] {
    return createDeviceRequests(discoveredDevices, settings, getExistingNames(settings.barnId));
  }

  function finishSetup(): void {
    showAddedToast(t, discoveredDevices.length);
    closeScreen();
  }

  const form = useSchemaForm({
    initialValues: {
      barnId: route.params.barnId ?? defaultBarnId,
      // Relays get no default, because a valve that was added as a fan would open without a timer.
      relayType: hasRelays ? null : 'fan',
      namings: { fan: createNaming('fan'), sprinkler: createNaming('sprinkler'), sensor: createNaming('sensor') },
      ratedPowerW: null,
      maxRpm: null,
    },
    schema: bulkSettingsSchema,
    onSubmit: (settings) => createMutation.mutateAsync(createRequests(settings), { onSuccess: finishSetup }),
  });
  const { values, errors } = form;
  const validSettings = bulkSettingsSchema.safeParse(values).data;
  const addedTypes = new Set(discoveredDevices.map(({ type }) => type ?? values.relayType));
  // A field with an error stays visible after a change of `relayType`, because the error still blocks the form.
  const visibleTypes = deviceTypeSchema.options.filter((type) => addedTypes.has(type) || errors.namings?.[type]);
  const hasRatingFields = addedTypes.has('fan') || !!(errors.ratedPowerW ?? errors.maxRpm);

  return (
    <Screen live title={t('devices.add')} subtitle={t('deviceSetup.deviceCount', { count: discoveredDevices.length })}>
      <RecordForm form={form} submitLabel={t('common.add')}>
        <BarnField />
        {hasRelays && (
          <FormPickerField
            name="relayType"
            label={t('deviceSetup.relayType')}
            hint={t('deviceSetup.relayTypeHint')}
            options={bulkSettingsSchema.shape.relayType.options.map((value) => ({
              value,
              label: t(`deviceTypes.${value}`),
            }))}
          />
        )}
        {visibleTypes.map((type) => (
          <NamingFields key={type} type={type} existingNames={getExistingNames(values.barnId)} />
        ))}
        {hasRatingFields && <FanRatingFields />}
        {validSettings && <NamePreview requests={createRequests(validSettings)} />}
      </RecordForm>
    </Screen>
  );
}
