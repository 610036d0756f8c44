import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { Option, OptionValue } from './option';
import { OptionList } from './OptionList';
import { OptionRow } from './OptionRow';
import { PickerPill, type PickerPillAppearance } from './PickerPill';

/** The pill names up to this many selected options, and shows a count for more. */
const MAX_NAMED_COUNT = 3;

export interface MultiPickerFieldProps<T extends OptionValue> extends PickerPillAppearance {
  options: readonly Option<T>[];
  values: readonly T[];
  onChange: (values: T[]) => void;
}

export function MultiPickerField<T extends OptionValue>(props: MultiPickerFieldProps<T>): ReactElement {
  const { options, values, onChange, ...pillProps } = props;
  const { t } = useTranslation();
  const { formatList, formatNumber } = useFormatter();
  const [isOpen, setIsOpen] = useState(false);

  function describeSelection(): string | null {
    const labels = options.filter((option) => values.includes(option.value)).map((option) => option.label);
    if (labels.length === 0) return null;
    if (labels.length > MAX_NAMED_COUNT)
      return t('picker.selectedCount', { selectedCount: formatNumber(labels.length) });
    return formatList(labels);
  }

  function renderCheckbox(texts: Omit<Option<T>, 'value'>, toggledValues: T[]): ReactElement {
    const isChecked = toggledValues.every((value) => values.includes(value));
    const otherValues = values.filter((value) => !toggledValues.includes(value));
    return (
      <OptionRow
        {...texts}
        role="checkbox"
        checked={isChecked}
        // A selected option that has become unavailable must stay removable.
        disabled={texts.disabled && !isChecked}
        onPress={() => onChange(isChecked ? otherValues : [...otherValues, ...toggledValues])}
      />
    );
  }

  function renderSelectAll(matchingOptions: Option<T>[]): ReactElement | null {
    const enabledValues = matchingOptions.filter((option) => !option.disabled).map((option) => option.value);
    return enabledValues.length > 1 ? renderCheckbox({ label: t('picker.selectAll') }, enabledValues) : null;
  }

  return (
    <>
      <PickerPill {...pillProps} text={describeSelection()} onPress={() => setIsOpen(true)} />
      <Dialog
        visible={isOpen}
        title={pillProps.label}
        onClose={() => setIsOpen(false)}
        scrollable={false}
        footer={<Button label={t('common.done')} onPress={() => setIsOpen(false)} />}
      >
        <OptionList
          options={options}
          renderHeader={renderSelectAll}
          renderOption={(option) => renderCheckbox(option, [option.value])}
        />
      </Dialog>
    </>
  );
}
