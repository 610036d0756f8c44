import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Field, type FieldTexts } from './Field';
import { InputPill, type InputPillProps } from './InputPill';

export interface TextFieldProps extends FieldTexts, Omit<InputPillProps, 'invalid'> {
  unit?: string;
}

export function TextField({ label, error, hint, unit, ...inputProps }: TextFieldProps): ReactElement {
  const unitText = !!unit && (
    <View className="pe-4">
      <AppText color="muted">{unit}</AppText>
    </View>
  );
  return (
    <Field label={label} error={error} hint={hint}>
      <InputPill
        accessibilityLabel={label}
        accessibilityHint={error ?? hint}
        invalid={!!error}
        trailing={unitText}
        {...inputProps}
      />
    </Field>
  );
}
