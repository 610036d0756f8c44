import { floorRequestSchema, type Barn, type FloorRequest } from '@fanstead/domain/schemas/barn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Deletion } from '@/components/common/DeleteButton';
import { FormTextField } from '@/components/common/formFields';
import { RecordForm } from '@/components/common/RecordForm';
import { RecordFormScreen } from '@/components/common/RecordFormScreen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useBarns } from '@/hooks/useBarns';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/types';
import { createFloor, deleteFloor, updateFloor } from '@/services/barnsApi';
import { formatFloorLabel } from './formatFloorLabel';

function FloorForm({ barn, floorId }: { barn: Barn; floorId?: string }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const floor = barn.floors.find(({ id }) => id === floorId);
  const saveMutation = useApiMutation(['barns'], (api, request: FloorRequest) =>
    floorId ? updateFloor(api, floorId, request) : createFloor(api, barn.id, request),
  );
  const form = useSchemaForm({
    initialValues: { label: floor?.label ?? '' },
    schema: floorRequestSchema,
    onSubmit: (request) => saveMutation.mutateAsync(request, { onSuccess: closeScreen }),
  });
  const deletion: Deletion | undefined = floor && {
    label: t('floors.delete'),
    name: formatFloorLabel(t, floor),
    message: t('floors.deleteMessage'),
    invalidates: ['barns', 'devices'],
    sendRequest: (api) => deleteFloor(api, floor.id),
    onDeleted: closeScreen,
  };
  return (
    <RecordForm form={form} deletion={barn.floors.length > 1 ? deletion : undefined}>
      <FormTextField
        name="label"
        label={t('common.name')}
        hint={t('floors.hint')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </RecordForm>
  );
}

export function FloorFormScreen({ route }: ScreenProps<'FloorForm'>): ReactElement {
  const { barnId, floorId } = route.params;
  const { t } = useTranslation();
  return (
    <RecordFormScreen title={floorId ? t('floors.edit') : t('floors.add')} query={useBarns()} recordId={barnId}>
      {(barn) => barn && <FloorForm barn={barn} floorId={floorId} />}
    </RecordFormScreen>
  );
}
