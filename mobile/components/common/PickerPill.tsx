import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from './AppText';
import { Field, type FieldTexts } from './Field';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

export interface PickerPillAppearance extends FieldTexts {
  placeholder?: string;
  icon?: IconName;
  disabled?: boolean;
}

interface PickerPillProps extends PickerPillAppearance {
  /** The current selection. null shows the placeholder. */
  text: string | null;
  onPress: () => void;
}

export function PickerPill(props: PickerPillProps): ReactElement {
  const { label, error, hint, text, placeholder, icon = 'chevron-down', disabled, onPress } = props;
  const { t } = useTranslation();
  const displayedText = text ?? placeholder ?? t('picker.placeholder');
  return (
    <Field label={label} error={error} hint={hint}>
      <Touchable
        accessibilityLabel={label}
        aria-valuetext={displayedText}
        disabled={disabled}
        onPress={() => onPress()}
        className={`min-h-control flex-row items-center gap-2 rounded-control border bg-surface px-4 py-2 ${error ? 'border-danger' : 'border-surface'}`}
      >
        <AppText color={text === null || disabled ? 'muted' : 'ink'} numberOfLines={2} className="flex-1">
          {displayedText}
        </AppText>
        <Icon name={icon} size={20} color={disabled ? 'disabled' : 'muted'} />
      </Touchable>
    </Field>
  );
}
