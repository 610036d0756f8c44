import { loginRequestSchema } from '@fanstead/domain/schemas/auth';
import { FormikProvider } from 'formik';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/common/Button';
import { FormPasswordField } from '@/components/common/formFields';
import { FormScreen } from '@/components/common/FormScreen';
import { SubmitButton } from '@/components/common/SubmitButton';
import { useIsShortWindow } from '@/components/common/useIsShortWindow';
import { FarmIllustration } from '@/components/illustrations/FarmIllustration';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/types';
import { EmailField } from './accountFields';
import { FormIntroduction } from './FormIntroduction';
import { ServerAddressDialog } from './ServerAddressDialog';
import { SignInHeader } from './SignInHeader';
import { useNextField } from './useNextField';

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const { serverUrl } = useSettings();
  const isShortWindow = useIsShortWindow();
  const [passwordInput, nextFieldProps] = useNextField();
  const [isEditingServer, setIsEditingServer] = useState(false);
  const form = useSchemaForm({
    initialValues: { email: '', password: '' },
    schema: loginRequestSchema,
    onSubmit: async (credentials) => {
      if (serverUrl === null) setIsEditingServer(true);
      else await signIn(credentials);
    },
  });

  // The invitation screen returns here with the account's address.
  const { setFieldValue } = form;
  useEffect(() => {
    if (route.params?.email) void setFieldValue('email', route.params.email);
  }, [route.params, setFieldValue]);

  return (
    <FormScreen
      header={<SignInHeader />}
      footer={
        <Button
          label={serverUrl === null ? t('signIn.enterServer') : t('signIn.server', { host: new URL(serverUrl).host })}
          icon="server-outline"
          variant="link"
          disabled={form.isSubmitting}
          onPress={() => setIsEditingServer(true)}
        />
      }
    >
      <FormIntroduction
        illustration={FarmIllustration}
        title={t('signIn.title')}
        message={isShortWindow ? undefined : t('signIn.subtitle')}
      />
      <FormikProvider value={form}>
        <EmailField autoComplete="username" {...nextFieldProps} />
        <View>
          <FormPasswordField
            ref={passwordInput}
            name="password"
            label={t('signIn.password')}
            returnKeyType="go"
            onSubmitEditing={form.submitForm}
          />
          <Button
            label={t('signIn.forgotPassword')}
            variant="link"
            className="-mb-3 self-end"
            onPress={() => navigation.navigate('RequestReset', { email: form.values.email })}
          />
        </View>
        <SubmitButton label={t('signIn.submit')} variant="gradient" />
      </FormikProvider>
      <Button
        label={t('signIn.haveInvitation')}
        variant="outline"
        compact
        onPress={() => navigation.navigate('AcceptInvitation')}
      />
      <ServerAddressDialog visible={isEditingServer} onClose={() => setIsEditingServer(false)} />
    </FormScreen>
  );
}
