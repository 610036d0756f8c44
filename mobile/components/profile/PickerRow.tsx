import { useState, type ReactElement } from 'react';
import type { IconName } from '@/components/common/Icon';
import { IconRow } from '@/components/common/IconRow';
import { findOptionLabel, type Option } from '@/components/common/option';
import { PickerDialog } from '@/components/common/PickerDialog';

interface PickerRowProps<T extends string> {
  icon: IconName;
  label: string;
  options: readonly Option<T>[];
  value: T;
  disabled: boolean;
  onSelect: (value: T) => void;
}

export function PickerRow<T extends string>({
  options,
  value,
  onSelect,
  ...rowProps
}: PickerRowProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <IconRow {...rowProps} value={findOptionLabel(options, value) ?? undefined} onPress={() => setIsOpen(true)} />
      <PickerDialog
        visible={isOpen}
        title={rowProps.label}
        options={options}
        value={value}
        onSelect={onSelect}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
