import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  disabled?: boolean;
  trailingIcon?: IconName;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
}

export function Chip({
  label,
  selected,
  onPress,
  disabled,
  trailingIcon,
  accessibilityLabel = label,
}: ChipProps): ReactElement {
  const enabledColor = selected ? 'accentStrong' : 'ink';
  const color = disabled ? 'muted' : enabledColor;
  return (
    <Touchable
      accessibilityLabel={accessibilityLabel}
      aria-selected={selected}
      disabled={disabled}
      onPress={() => onPress()}
      className="min-h-touch min-w-touch justify-center"
    >
      <View
        className={`min-h-10 flex-row items-center justify-center gap-1 rounded-control border px-3.5 ${selected ? 'border-accent bg-accentSoft' : 'border-divider bg-page'}`}
      >
        <AppText variant="label" color={color} numberOfLines={1} className="shrink">
          {label}
        </AppText>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}
