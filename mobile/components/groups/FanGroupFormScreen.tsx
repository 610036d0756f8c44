import {
  fanGroupRequestSchema,
  MAX_GROUP_FAN_COUNT,
  type FanGroup,
  type FanGroupRequest,
} from '@fanstead/domain/schemas/group';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BarnField } from '@/components/barns/BarnField';
import { useBarnOptions } from '@/components/barns/useBarnOptions';
import { FormMultiPickerField, FormTextField } from '@/components/common/formFields';
import { RecordForm } from '@/components/common/RecordForm';
import { RecordFormScreen } from '@/components/common/RecordFormScreen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useDevices } from '@/hooks/useDevices';
import { useFanGroups } from '@/hooks/useFanGroups';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/types';
import { createGroup, deleteGroup, updateGroup } from '@/services/groupsApi';

function FanGroupForm({ group }: { group?: FanGroup }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const navigation = useNavigation();
  const { defaultBarnId } = useBarnOptions();
  const fans = useDevices().data?.filter(({ type }) => type === 'fan') ?? [];
  const saveMutation = useApiMutation(['groups'], (api, request: FanGroupRequest) =>
    group ? updateGroup(api, group.id, request) : createGroup(api, request),
  );
  const form = useSchemaForm({
    initialValues: { name: group?.name ?? '', barnId: group?.barnId ?? defaultBarnId, fanIds: group?.fanIds ?? [] },
    schema: fanGroupRequestSchema,
    // Fans that were chosen while another barn was selected are not shown, so they are not sent either.
    toRequest: (values) => ({
      ...values,
      fanIds: values.fanIds.filter((fanId) => fans.some(({ id, barnId }) => id === fanId && barnId === values.barnId)),
    }),
    onSubmit: (request) => saveMutation.mutateAsync(request, { onSuccess: closeScreen }),
  });
  const barnFans = fans.filter(({ barnId }) => barnId === form.values.barnId);

  return (
    <RecordForm
      form={form}
      deletion={
        group && {
          label: t('groups.delete'),
          name: group.name,
          message: t('groups.deleteMessage'),
          invalidates: ['groups'],
          sendRequest: (api) => deleteGroup(api, group.id),
          // The screen below is the detail screen of the deleted group.
          onDeleted: () => navigation.dispatch(StackActions.pop(2)),
        }
      }
    >
      <FormTextField name="name" label={t('common.name')} returnKeyType="done" />
      <BarnField />
      <FormMultiPickerField
        name="fanIds"
        label={t('groups.fans')}
        hint={t('groups.fansHint', { limit: MAX_GROUP_FAN_COUNT })}
        options={barnFans.map(({ id, name }) => ({ value: id, label: name }))}
        disabled={form.values.barnId === null}
      />
    </RecordForm>
  );
}

export function FanGroupFormScreen({ route }: ScreenProps<'FanGroupForm'>): ReactElement {
  const groupId = route.params?.groupId;
  const { t } = useTranslation();
  return (
    <RecordFormScreen title={groupId ? t('groups.edit') : t('groups.add')} query={useFanGroups()} recordId={groupId}>
      {(group) => <FanGroupForm group={group} />}
    </RecordFormScreen>
  );
}
