import type { ReactElement } from 'react';
import { AppText } from './AppText';
import { Field, type FieldTexts } from './Field';
import { InputPill, type InputPillProps } from './InputPill';

export interface TextFieldProps extends FieldTexts, Omit<InputPillProps, 'invalid'> {
  unit?: string;
}

export function TextField({ label, error, hint, unit, ...inputProps }: TextFieldProps): ReactElement {
  const unitText = !!unit && (
    <AppText color="muted" className="pe-4">
      {unit}
    </AppText>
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
