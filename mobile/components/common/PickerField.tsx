import { useState, type ReactElement } from 'react';
import { findOptionLabel, type Option, type OptionValue } from './option';
import { PickerDialog } from './PickerDialog';
import { PickerPill, type PickerPillAppearance } from './PickerPill';

export interface PickerFieldProps<T extends OptionValue> extends PickerPillAppearance {
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T) => void;
}

export function PickerField<T extends OptionValue>({
  options,
  value,
  onChange,
  ...pillProps
}: PickerFieldProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerPill {...pillProps} text={findOptionLabel(options, value)} onPress={() => setIsOpen(true)} />
      <PickerDialog
        visible={isOpen}
        title={pillProps.label}
        options={options}
        value={value}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
