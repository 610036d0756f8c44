import { useState, type ReactElement } from 'react';
import { Chip } from './Chip';
import { findOptionLabel, type Option, type OptionValue } from './option';
import { PickerDialog } from './PickerDialog';

const ALL_VALUE = '';

interface FilterChipProps<T extends OptionValue> {
  /** Names the filter. The chip shows it while `value` is null. */
  label: string;
  /** Names the option that sets `value` to null. */
  allLabel: string;
  options: readonly Option<T>[];
  value: T | null;
  onChange: (value: T | null) => void;
}

export function FilterChip<T extends OptionValue>({
  label,
  allLabel,
  options,
  value,
  onChange,
}: FilterChipProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel = findOptionLabel(options, value);
  return (
    <>
      <Chip
        label={selectedLabel ?? label}
        accessibilityLabel={`${label}: ${selectedLabel ?? allLabel}`}
        selected={value !== null}
        trailingIcon="chevron-down"
        onPress={() => setIsOpen(true)}
      />
      <PickerDialog<T | typeof ALL_VALUE>
        visible={isOpen}
        title={label}
        options={[{ value: ALL_VALUE, label: allLabel }, ...options]}
        value={value ?? ALL_VALUE}
        onSelect={(selectedValue) => onChange(selectedValue === ALL_VALUE ? null : selectedValue)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
