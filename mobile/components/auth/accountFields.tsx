import { MIN_PASSWORD_LENGTH } from '@fanstead/domain/schemas/auth';
import { useFormikContext } from 'formik';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput, TextInputProps } from 'react-native';
import { FormPasswordField, FormTextField } from '@/components/common/formFields';

export function EmailField(props: TextInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="email"
      label={t('signIn.email')}
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function DisplayNameField(props: TextInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField name="displayName" label={t('profile.name')} autoComplete="name" autoCapitalize="words" {...props} />
  );
}

export function CodeField(props: TextInputProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      name="code"
      label={t('accountLink.code')}
      placeholder="XXXX-XXXX-XXXX-XXXX"
      keyboardType="ascii-capable"
      autoComplete="off"
      autoCapitalize="characters"
      autoCorrect={false}
      {...props}
    />
  );
}

/** The last field of its form: the return key submits. */
export function NewPasswordField(props: { name: string; label: string; ref: Ref<TextInput> }): ReactElement {
  const { t } = useTranslation();
  const { submitForm } = useFormikContext();
  return (
    <FormPasswordField
      hint={t('validation.tooShort', { count: MIN_PASSWORD_LENGTH })}
      autoComplete="new-password"
      returnKeyType="done"
      onSubmitEditing={submitForm}
      {...props}
    />
  );
}
