import { passwordChangeSchema } from '@fanstead/domain/schemas/auth';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NewPasswordField } from '@/components/auth/accountFields';
import { useNextField } from '@/components/auth/useNextField';
import { Button } from '@/components/common/Button';
import { FormPasswordField } from '@/components/common/formFields';
import { Notice } from '@/components/common/Notice';
import { RecordForm } from '@/components/common/RecordForm';
import { Screen } from '@/components/common/Screen';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useCloseScreen } from '@/hooks/useCloseScreen';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUser } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { changePassword } from '@/services/accountApi';
import { showToast } from '@/services/toast';

export function ChangePasswordScreen({ navigation }: ScreenProps<'ChangePassword'>): ReactElement {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { email } = useUser();
  const passwordChange = useApiMutation([], changePassword);
  const [newPasswordInput, nextFieldProps] = useNextField();
  const form = useSchemaForm({
    initialValues: { currentPassword: '', newPassword: '' },
    schema: passwordChangeSchema,
    onSubmit: async (request) => {
      await passwordChange.mutateAsync(request);
      showToast('success', t('password.changed'));
      closeScreen();
    },
  });

  return (
    <Screen title={t('password.change')} live>
      <RecordForm form={form}>
        <FormPasswordField name="currentPassword" label={t('password.current')} {...nextFieldProps} />
        <NewPasswordField ref={newPasswordInput} name="newPassword" label={t('password.new')} />
        <Notice message={t('password.signOutNote')} />
        <Button
          label={t('signIn.forgotPassword')}
          variant="link"
          onPress={() => navigation.navigate('RequestReset', { email })}
        />
      </RecordForm>
    </Screen>
  );
}
