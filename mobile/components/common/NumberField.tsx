import type { ReactElement } from 'react';
import { Platform, type KeyboardTypeOptions } from 'react-native';
import { TextField, type TextFieldProps } from './TextField';

// The number pads of iOS have no minus key.
const SIGNED_KEYBOARD_TYPE: KeyboardTypeOptions = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface NumberFieldProps extends TextFieldProps {
  /** Offers a minus key. */
  signed?: boolean;
  /** Offers no decimal separator key. */
  integer?: boolean;
}

export function NumberField({ signed, integer, ...fieldProps }: NumberFieldProps): ReactElement {
  const unsignedKeyboardType = integer ? 'number-pad' : 'decimal-pad';
  return (
    <TextField
      autoCorrect={false}
      keyboardType={signed ? SIGNED_KEYBOARD_TYPE : unsignedKeyboardType}
      returnKeyType="done"
      selectTextOnFocus
      {...fieldProps}
    />
  );
}
