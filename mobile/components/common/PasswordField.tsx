import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

export function PasswordField(props: TextFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isMasked, setIsMasked] = useState(true);
  return (
    <TextField
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      secureTextEntry={isMasked}
      trailing={
        <IconButton
          icon={isMasked ? 'eye-outline' : 'eye-off-outline'}
          label={isMasked ? t('common.showPassword') : t('common.hidePassword')}
          color="muted"
          onPress={() => setIsMasked(!isMasked)}
        />
      }
      {...props}
    />
  );
}
