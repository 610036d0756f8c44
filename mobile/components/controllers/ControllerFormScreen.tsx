import { controllerUpdateSchema, type Controller } from '@fanstead/domain/schemas/controller';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components/common/formFields';
import { RecordForm } from '@/components/common/RecordForm';
import { RecordFormScreen } from '@/components/common/RecordFormScreen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/types';
import { deleteController, renameController } from '@/services/controllersApi';
import { useControllers } from './useControllers';

function ControllerForm({ controller }: { controller: Controller }): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const navigation = useNavigation();
  const renameMutation = useApiMutation(['controllers'], (api, name: string) =>
    renameController(api, controller.id, name),
  );
  const form = useSchemaForm({
    initialValues: { name: controller.name },
    schema: controllerUpdateSchema,
    onSubmit: ({ name }) => renameMutation.mutateAsync(name, { onSuccess: closeScreen }),
  });
  return (
    <RecordForm
      form={form}
      deletion={{
        label: t('controllers.delete'),
        name: controller.name,
        message: t('controllers.deleteMessage'),
        invalidates: ['controllers', 'devices', 'discovered-devices'],
        sendRequest: (api) => deleteController(api, controller.id),
        onDeleted: () => navigation.dispatch(StackActions.popTo('Controllers')),
      }}
    >
      <FormTextField
        name="name"
        label={t('common.name')}
        hint={t('controllers.nameHint')}
        returnKeyType="done"
        onSubmitEditing={form.submitForm}
      />
    </RecordForm>
  );
}

export function ControllerFormScreen({ route }: ScreenProps<'ControllerForm'>): ReactElement {
  const { t } = useTranslation();
  return (
    <RecordFormScreen title={t('controllers.edit')} query={useControllers()} recordId={route.params.controllerId}>
      {(controller) => controller && <ControllerForm controller={controller} />}
    </RecordFormScreen>
  );
}
