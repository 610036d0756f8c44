import { useField, useFormikContext } from 'formik';
import { useState, type ReactElement } from 'react';
import { useFormatter } from '@/hooks/useFormatter';
import { parseDecimal } from '@/utils/parseDecimal';
import { MultiPickerField, type MultiPickerFieldProps } from './MultiPickerField';
import { NumberField, type NumberFieldProps } from './NumberField';
import type { OptionValue } from './option';
import { PasswordField } from './PasswordField';
import { PickerField, type PickerFieldProps } from './PickerField';
import { SegmentedControl, type SegmentedControlProps } from './SegmentedControl';
import { SwitchRow, type SwitchRowProps } from './SwitchRow';
import { TextField, type TextFieldProps } from './TextField';

/** The props of a control, with the name of a Formik field instead of its value, change handler and error. */
type BoundProps<Props> = Omit<Props, 'value' | 'values' | 'onChange' | 'onChangeText' | 'error'> & { name: string };

interface FieldBinding<T> {
  value: T;
  error: string | undefined;
  setValue: (value: T) => void;
  markTouched: () => void;
}

function useFieldBinding<T>(name: string): FieldBinding<T> {
  const { submitCount } = useFormikContext();
  const [{ value }, { error, touched }, { setValue, setTouched }] = useField<T>(name);
  return {
    value,
    // Formik gives an array field the errors of its elements, which are not a message.
    error: (touched || submitCount > 0) && typeof error === 'string' ? error : undefined,
    setValue: (nextValue) => void setValue(nextValue),
    markTouched: () => void setTouched(true),
  };
}

export function FormTextField({ name, ...props }: BoundProps<TextFieldProps>): ReactElement {
  const { value, error, setValue, markTouched } = useFieldBinding<string>(name);
  return <TextField {...props} value={value} error={error} onChangeText={setValue} onBlur={markTouched} />;
}

export function FormPasswordField({ name, ...props }: BoundProps<TextFieldProps>): ReactElement {
  const { value, error, setValue, markTouched } = useFieldBinding<string>(name);
  return <PasswordField {...props} value={value} error={error} onChangeText={setValue} onBlur={markTouched} />;
}

/** The Formik value is a number: null for blank text and NaN for text that is not a number. */
export function FormNumberField({ name, ...props }: BoundProps<NumberFieldProps>): ReactElement {
  const { value, error, setValue, markTouched } = useFieldBinding<number | null>(name);
  const { formatInputNumber } = useFormatter();
  const [typedText, setTypedText] = useState('');
  // Partial input such as "2," or "-" is kept until the form sets a different value.
  const text = Object.is(parseDecimal(typedText), value) ? typedText : formatInputNumber(value);

  function changeText(nextText: string): void {
    setTypedText(nextText);
    setValue(parseDecimal(nextText));
  }

  return <NumberField {...props} value={text} error={error} onChangeText={changeText} onBlur={markTouched} />;
}

export function FormPickerField<T extends OptionValue>({
  name,
  ...props
}: BoundProps<PickerFieldProps<T>>): ReactElement {
  const { value, error, setValue } = useFieldBinding<T | null>(name);
  return <PickerField {...props} value={value} error={error} onChange={setValue} />;
}

export function FormMultiPickerField<T extends OptionValue>({
  name,
  ...props
}: BoundProps<MultiPickerFieldProps<T>>): ReactElement {
  const { value, error, setValue } = useFieldBinding<T[]>(name);
  return <MultiPickerField {...props} values={value} error={error} onChange={setValue} />;
}

export function FormSegmentedControl<T extends OptionValue>({
  name,
  ...props
}: BoundProps<SegmentedControlProps<T>>): ReactElement {
  const { value, error, setValue } = useFieldBinding<T>(name);
  return <SegmentedControl {...props} value={value} error={error} onChange={setValue} />;
}

export function FormSwitchRow({ name, ...props }: BoundProps<SwitchRowProps>): ReactElement {
  const { value, setValue } = useFieldBinding<boolean>(name);
  return <SwitchRow {...props} value={value} onChange={setValue} />;
}
