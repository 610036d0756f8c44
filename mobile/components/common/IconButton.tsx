import type { ReactElement } from 'react';
import { colors, type ColorToken } from '@/theme/tokens';
import { CountBadge } from './CountBadge';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  color?: ColorToken;
  background?: ColorToken;
  count?: number;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = 'ink',
  background = 'surface',
  count = 0,
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      accessibilityLabel={label}
      aria-valuetext={count > 0 ? String(count) : undefined}
      disabled={disabled}
      onPress={() => onPress()}
      className="h-touch w-touch items-center justify-center rounded-full"
      style={{ backgroundColor: colors[background] }}
    >
      <Icon name={icon} color={disabled ? 'disabled' : color} />
      <CountBadge count={count} />
    </Touchable>
  );
}
