import { deviceTypeSchema, type Device } from '@fanstead/domain/schemas/device';
import { deviceRequestSchema, type DeviceRequest } from '@fanstead/domain/schemas/deviceSetup';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarnField } from '@/components/barns/BarnField';
import { useBarnOptions } from '@/components/barns/useBarnOptions';
import { FormSegmentedControl, FormSwitchRow, FormTextField } from '@/components/common/formFields';
import { RecordForm } from '@/components/common/RecordForm';
import { RecordFormScreen } from '@/components/common/RecordFormScreen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDevices } from '@/hooks/useDevices';
import { useFanGroups } from '@/hooks/useFanGroups';
import { useFormatter } from '@/hooks/useFormatter';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/types';
import { createDevice, deleteDevice, updateDevice } from '@/services/deviceSetupApi';
import type { QueryName } from '@/services/query/queryClient';
import { DiscoveredUnitPicker } from './DiscoveredUnitPicker';
import { FanRatingFields } from './FanRatingFields';
import { showAddedToast } from './showAddedToast';

const AFFECTED_QUERIES: QueryName[] = ['devices', 'discovered-devices', 'barns', 'groups'];

/** Names the groups that are deleted when `device`, their only fan, leaves its barn. Empty if there are none. */
function useGroupLossWarning(device: Device | undefined): string {
  const { t } = useTranslation();
  const { formatList } = useFormatter();
  const groups = useFanGroups().data?.filter(({ fanIds }) => fanIds.every((id) => id === device?.id)) ?? [];
  return groups.length === 0
    ? ''
    : t('deviceSetup.groupLoss', { groupNames: formatList(groups.map(({ name }) => name)) });
}

function DeviceForm({ device, barnId }: { device?: Device; barnId?: string }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const navigation = useNavigation();
  const { defaultBarnId } = useBarnOptions();
  const groupLossWarning = useGroupLossWarning(device);
  const saveMutation = useApiMutation(AFFECTED_QUERIES, (api, request: DeviceRequest) =>
    device ? updateDevice(api, device.id, request) : createDevice(api, request),
  );
  const form = useSchemaForm({
    initialValues: {
      type: device?.type ?? 'fan',
      name: device?.name ?? '',
      hardwareId: device?.hardwareId ?? '',
      barnId: device?.barnId ?? barnId ?? defaultBarnId,
      speedControl: device?.speedControl ?? true,
      ratedPowerW: device?.ratedPowerW ?? null,
      maxRpm: device?.maxRpm ?? null,
    },
    schema: deviceRequestSchema,
    toRequest(values) {
      const { speedControl, ratedPowerW, maxRpm, ...commonValues } = values;
      return values.type === 'fan' ? values : commonValues;
    },
    onSubmit: (request) => saveMutation.mutateAsync(request, { onSuccess: finishSaving }),
  });
  const isMoved = device !== undefined && form.values.barnId !== device.barnId;

  function finishSaving(): void {
    // The screen below the form lists only discovered devices, so it does not show the new one.
    if (!device) showAddedToast(t, 1);
    closeScreen();
  }

  return (
    <RecordForm
      form={form}
      deletion={
        device && {
          label: t('deviceSetup.delete'),
          name: device.name,
          message: `${t('deviceSetup.deleteMessage')} ${groupLossWarning}`,
          invalidates: AFFECTED_QUERIES,
          sendRequest: (api) => deleteDevice(api, device.id),
          // The screen below is the detail screen of the deleted device.
          onDeleted: () => navigation.dispatch(StackActions.pop(2)),
        }
      }
    >
      {!device && (
        <FormSegmentedControl
          name="type"
          label={t('devices.filters.type')}
          options={deviceTypeSchema.options.map((value) => ({ value, label: t(`deviceTypes.${value}`) }))}
        />
      )}
      <FormTextField name="name" label={t('common.name')} returnKeyType="done" />
      <FormTextField
        name="hardwareId"
        label={t('deviceSetup.hardwareId')}
        hint={device ? t('deviceSetup.replaceHint') : t('deviceSetup.hardwareIdHint')}
        keyboardType="ascii-capable"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
      />
      <DiscoveredUnitPicker
        type={form.values.type}
        onSelect={({ hardwareId, speedControl }) =>
          void form.setValues({ ...form.values, hardwareId, speedControl: speedControl ?? true })
        }
      />
      <BarnField hint={isMoved ? `${t('deviceSetup.moveHint')} ${groupLossWarning}` : undefined} />
      {form.values.type === 'fan' && (
        <>
          <FormSwitchRow
            name="speedControl"
            label={t('deviceSetup.speedControl')}
            description={t('deviceSetup.speedControlHint')}
          />
          <FanRatingFields />
        </>
      )}
    </RecordForm>
  );
}

export function DeviceFormScreen({ route }: ScreenProps<'DeviceForm'>): ReactElement {
  const { deviceId, barnId } = route.params;
  const { t } = useTranslation();
  return (
    <RecordFormScreen
      title={deviceId ? t('devices.edit') : t('deviceSetup.addManually')}
      query={useDevices()}
      recordId={deviceId}
    >
      {(device) => <DeviceForm device={device} barnId={barnId} />}
    </RecordFormScreen>
  );
}
