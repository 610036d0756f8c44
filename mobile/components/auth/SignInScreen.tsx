import { loginRequestSchema } from '@fanstead/domain/schemas/auth';
import { FormikProvider } from 'formik';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View, type TextInput } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { FormPasswordField, FormTextField } from '@/components/common/formFields';
import { FormScreen } from '@/components/common/FormScreen';
import { Notice } from '@/components/common/Notice';
import { FarmIllustration } from '@/components/illustrations/FarmIllustration';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useSession } from '@/hooks/useSession';
import { useSettings } from '@/hooks/useSettings';
import type { ScreenProps } from '@/navigation/types';
import { ServerAddressDialog } from './ServerAddressDialog';
import { SignInHeader } from './SignInHeader';

/** In a shorter window, the introduction shrinks to keep the sign-in button in view. */
const FULL_LAYOUT_MIN_HEIGHT = 760;
const COMPACT_ILLUSTRATION_SIZE = 120;

export function SignInScreen({ navigation, route }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation();
  const { signIn } = useSession();
  const { serverUrl } = useSettings();
  const isShortWindow = useWindowDimensions().height < FULL_LAYOUT_MIN_HEIGHT;
  const passwordInput = useRef<TextInput>(null);
  const [isEditingServer, setIsEditingServer] = useState(false);
  const form = useSchemaForm({
    initialValues: { email: '', password: '' },
    schema: loginRequestSchema,
    onSubmit: async (credentials) => {
      // The keyboard would cover the error message.
      Keyboard.dismiss();
      if (serverUrl === null) setIsEditingServer(true);
      else await signIn(credentials);
    },
  });

  // The invitation and password reset screens return here with the account's address.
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
      <View className="items-center gap-1">
        <FarmIllustration size={isShortWindow ? COMPACT_ILLUSTRATION_SIZE : undefined} />
        <AppText role="heading" variant="title" centered className="mt-2">
          {t('signIn.title')}
        </AppText>
        {!isShortWindow && (
          <AppText color="muted" centered>
            {t('signIn.subtitle')}
          </AppText>
        )}
      </View>
      <FormikProvider value={form}>
        <FormTextField
          name="email"
          label={t('signIn.email')}
          inputMode="email"
          autoComplete="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordInput.current?.focus()}
        />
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
      </FormikProvider>
      {!!form.status && <Notice tone="danger" message={form.status} />}
      <Button label={t('signIn.submit')} variant="gradient" loading={form.isSubmitting} onPress={form.submitForm} />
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
