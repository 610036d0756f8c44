import { resetConfirmationSchema } from '@fanstead/domain/schemas/auth';
import { FormikProvider } from 'formik';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormScreen } from '@/components/common/FormScreen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { MailIllustration } from '@/components/illustrations/MailIllustration';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession, useSignedInEmail } from '@/hooks/useSession';
import type { ScreenProps } from '@/navigation/types';
import { confirmReset } from '@/services/accountApi';
import { showToast } from '@/services/toast';
import { normalizeDigits } from '@/utils/parseDecimal';
import { CodeField, NewPasswordField } from './accountFields';
import { FormIntroduction } from './FormIntroduction';
import { useNextField } from './useNextField';

export function SetPasswordScreen({ navigation, route }: ScreenProps<'SetPassword'>): ReactElement {
  const { t } = useTranslation();
  const { email, code = '' } = route.params ?? {};
  const signedInEmail = useSignedInEmail();
  const { startSession } = useSession();
  const resetConfirmation = useApiMutation([], confirmReset);
  const [passwordInput, nextFieldProps] = useNextField();
  const form = useSchemaForm({
    initialValues: { code, password: '' },
    schema: resetConfirmationSchema,
    toRequest: (values) => ({ ...values, code: normalizeDigits(values.code) }),
    onSubmit: async (request) => {
      const session = await resetConfirmation.mutateAsync(request);
      await startSession(session);
      showToast('success', t('password.changed'));
      // Only a change of the user replaces the navigator.
      if (session.user.email === signedInEmail) navigation.popToTop();
    },
  });

  return (
    <FormScreen>
      <FormIntroduction
        illustration={MailIllustration}
        title={email ? t('password.sentTitle') : t('password.setTitle')}
        message={email ? t('password.sentMessage', { email }) : t('password.signOutNote')}
      />
      <FormikProvider value={form}>
        <CodeField {...nextFieldProps} />
        <NewPasswordField ref={passwordInput} name="password" label={t('password.new')} />
        <SubmitButton label={t('password.saveAndSignIn')} variant="gradient" />
      </FormikProvider>
    </FormScreen>
  );
}
