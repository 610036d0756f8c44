import { barnRequestSchema, speciesSchema, type Barn, type BarnRequest } from '@fanstead/domain/schemas/barn';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FormSegmentedControl, FormTextField } from '@/components/common/formFields';
import { IconRow } from '@/components/common/IconRow';
import { RecordForm } from '@/components/common/RecordForm';
import { RecordFormScreen } from '@/components/common/RecordFormScreen';
import { BarnIllustration } from '@/components/illustrations/BarnIllustration';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useBarns } from '@/hooks/useBarns';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/types';
import { createBarn, deleteBarn, updateBarn } from '@/services/barnsApi';
import { formatFloorLabel } from './formatFloorLabel';

function BarnLinks({ barn: { id: barnId, floors } }: { barn: Barn }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View>
      {floors.map((floor) => (
        <IconRow
          key={floor.id}
          icon="layers-outline"
          label={formatFloorLabel(t, floor)}
          onPress={() => navigation.navigate('FloorForm', { barnId, floorId: floor.id })}
        />
      ))}
      <IconRow icon="add" label={t('floors.add')} onPress={() => navigation.navigate('FloorForm', { barnId })} />
      <IconRow
        icon="notifications-outline"
        label={t('barns.alarmThresholds')}
        onPress={() => navigation.navigate('BarnAlarmSettings', { barnId })}
      />
    </View>
  );
}

function BarnForm({ barn }: { barn?: Barn }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const navigation = useNavigation();
  const saveMutation = useApiMutation(['barns'], (api, request: BarnRequest) =>
    barn ? updateBarn(api, barn.id, request) : createBarn(api, request),
  );
  const form = useSchemaForm({
    initialValues: { name: barn?.name ?? '', species: barn?.species ?? 'cattle' },
    schema: barnRequestSchema,
    onSubmit: (request) => saveMutation.mutateAsync(request, { onSuccess: closeScreen }),
  });
  return (
    <RecordForm
      form={form}
      deletion={
        barn && {
          label: t('barns.delete'),
          name: barn.name,
          message: t('barns.deleteMessage'),
          invalidates: ['barns'],
          sendRequest: (api) => deleteBarn(api, barn.id),
          onDeleted: () => navigation.dispatch(StackActions.popToTop()),
        }
      }
    >
      <View className="items-center">
        <BarnIllustration species={form.values.species} size={112} />
      </View>
      <FormTextField name="name" label={t('common.name')} returnKeyType="done" />
      <FormSegmentedControl
        name="species"
        label={t('barns.species')}
        options={speciesSchema.options.map((value) => ({ value, label: t(`species.${value}`) }))}
      />
      {barn && <BarnLinks barn={barn} />}
    </RecordForm>
  );
}

export function BarnFormScreen({ route }: ScreenProps<'BarnForm'>): ReactElement {
  const barnId = route.params?.barnId;
  const { t } = useTranslation();
  return (
    <RecordFormScreen title={barnId ? t('barns.edit') : t('barns.add')} query={useBarns()} recordId={barnId}>
      {(barn) => <BarnForm barn={barn} />}
    </RecordFormScreen>
  );
}
