import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const ROW_CLASS_NAME = 'min-h-16 flex-row items-center gap-4 border-b border-divider py-2';

interface IconRowProps {
  icon: IconName;
  label: string;
  value?: string;
  onPress?: () => void;
  destructive?: boolean;
  disabled?: boolean;
}

export function IconRow({ icon, label, value, onPress, destructive, disabled }: IconRowProps): ReactElement {
  const enabledColor = destructive ? 'danger' : 'ink';
  const color = disabled ? 'muted' : enabledColor;
  const content = (
    <>
      <Icon name={icon} color={color} />
      <View className="flex-1">
        <AppText color={color}>{label}</AppText>
        {!!value && (
          <AppText variant="small" color="muted">
            {value}
          </AppText>
        )}
      </View>
    </>
  );
  if (!onPress) {
    return (
      <View accessible className={ROW_CLASS_NAME}>
        {content}
      </View>
    );
  }
  return (
    <Touchable
      accessibilityLabel={label}
      aria-valuetext={value}
      disabled={disabled}
      onPress={() => onPress()}
      className={ROW_CLASS_NAME}
    >
      {content}
      {!destructive && !disabled && <Icon name="chevron-forward" size={20} color="muted" />}
    </Touchable>
  );
}
