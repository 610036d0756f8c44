import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Dialog } from './Dialog';
import type { Option, OptionValue } from './option';
import { OptionList } from './OptionList';
import { OptionRow } from './OptionRow';

interface PickerDialogProps<T extends OptionValue> {
  visible: boolean;
  title: string;
  options: readonly Option<T>[];
  value: T | null;
  onSelect: (value: T) => void;
  /** Also called for a selection, before `onSelect`. */
  onClose: () => void;
}

export function PickerDialog<T extends OptionValue>(props: PickerDialogProps<T>): ReactElement {
  const { visible, title, options, value, onSelect, onClose } = props;
  const { t } = useTranslation();

  function selectOption(option: Option<T>): void {
    onClose();
    onSelect(option.value);
  }

  return (
    <Dialog
      visible={visible}
      title={title}
      onClose={onClose}
      scrollable={false}
      footer={<Button label={t('common.cancel')} variant="cancel" onPress={onClose} />}
    >
      <OptionList
        options={options}
        renderOption={(option) => (
          <OptionRow {...option} role="radio" checked={option.value === value} onPress={() => selectOption(option)} />
        )}
      />
    </Dialog>
  );
}
