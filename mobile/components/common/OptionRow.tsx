import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const ROLE_ICONS = {
  radio: { checked: 'checkmark-circle', unchecked: 'ellipse-outline' },
  checkbox: { checked: 'checkbox', unchecked: 'square-outline' },
} as const;

interface OptionRowProps {
  role: 'radio' | 'checkbox';
  label: string;
  description?: string;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

export function OptionRow({ role, label, description, checked, disabled, onPress }: OptionRowProps): ReactElement {
  const enabledIconColor = checked ? 'accentStrong' : 'muted';
  return (
    <Touchable
      role={role}
      accessibilityLabel={label}
      accessibilityHint={description}
      aria-checked={checked}
      disabled={disabled}
      onPress={onPress}
      className={`mb-1 min-h-touch flex-row items-center gap-3 rounded-card px-3 py-2 ${checked ? 'bg-accentSoft' : 'bg-page'}`}
    >
      <View className="flex-1">
        <AppText color={disabled ? 'muted' : 'ink'}>{label}</AppText>
        {!!description && (
          <AppText variant="small" color="muted">
            {description}
          </AppText>
        )}
      </View>
      <Icon
        name={ROLE_ICONS[role][checked ? 'checked' : 'unchecked']}
        size={24}
        color={disabled ? 'divider' : enabledIconColor}
      />
    </Touchable>
  );
}
