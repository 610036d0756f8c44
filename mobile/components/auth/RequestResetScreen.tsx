import { resetRequestSchema } from '@fanstead/domain/schemas/auth';
import { FormikProvider } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/common/Button';
import { FormScreen } from '@/components/common/FormScreen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { MailIllustration } from '@/components/illustrations/MailIllustration';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import type { ScreenProps } from '@/navigation/types';
import { requestReset } from '@/services/accountApi';
import { EmailField } from './accountFields';
import { FormIntroduction } from './FormIntroduction';

export function RequestResetScreen({ navigation, route }: ScreenProps<'RequestReset'>): ReactElement {
  const { t } = useTranslation();
  const resetRequest = useApiMutation([], requestReset);
  const form = useSchemaForm({
    initialValues: { email: route.params?.email ?? '' },
    schema: resetRequestSchema,
    onSubmit: async ({ email }) => {
      await resetRequest.mutateAsync(email);
      if (navigation.isFocused()) navigation.navigate('SetPassword', { email });
    },
  });

  return (
    <FormScreen>
      <FormIntroduction
        illustration={MailIllustration}
        title={t('password.resetTitle')}
        message={t('password.resetMessage')}
      />
      <FormikProvider value={form}>
        <EmailField autoComplete="username" returnKeyType="send" onSubmitEditing={form.submitForm} />
        <SubmitButton label={t('password.sendLink')} variant="gradient" />
      </FormikProvider>
      <Button label={t('password.haveCode')} variant="link" onPress={() => navigation.navigate('SetPassword')} />
    </FormScreen>
  );
}
