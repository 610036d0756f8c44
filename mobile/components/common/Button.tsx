import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, type ColorToken } from '@/theme/tokens';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'cancel' | 'destructive' | 'gradient' | 'outline' | 'link';

interface ButtonAppearance {
  fillClassName: string;
  color: ColorToken;
}

const APPEARANCES: Record<ButtonVariant, ButtonAppearance> = {
  primary: { fillClassName: 'bg-primary', color: 'inverse' },
  cancel: { fillClassName: 'bg-cancel', color: 'ink' },
  destructive: { fillClassName: 'bg-danger', color: 'inverse' },
  gradient: { fillClassName: 'bg-accentStrong', color: 'inverse' },
  outline: { fillClassName: 'border border-primary bg-page', color: 'ink' },
  link: { fillClassName: '', color: 'accentStrong' },
};

function getDisabledAppearance(variant: ButtonVariant): ButtonAppearance {
  if (variant === 'link') return { fillClassName: '', color: 'muted' };
  if (variant === 'outline') return { fillClassName: 'border border-divider bg-surface', color: 'muted' };
  return { fillClassName: 'bg-disabled', color: 'primary' };
}

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  loading?: boolean;
  disabled?: boolean;
  /** Smaller text, for buttons that share a row or sit inside a card. */
  compact?: boolean;
  className?: string;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact = variant === 'link',
  className = '',
}: ButtonProps): ReactElement {
  const { fillClassName, color } = disabled ? getDisabledAppearance(variant) : APPEARANCES[variant];
  const sizeClassName = compact ? 'min-h-touch px-4' : 'min-h-control px-5';
  return (
    <Touchable
      accessibilityLabel={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 overflow-hidden rounded-control py-2 ${sizeClassName} ${fillClassName} ${className}`}
    >
      {variant === 'gradient' && !disabled && (
        <LinearGradient
          colors={[colors.gradientStart, colors.gradientEnd]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      )}
      {loading && <Spinner color={color} />}
      {icon && !loading && <Icon name={icon} size={compact ? 18 : 22} color={color} />}
      <AppText variant={compact ? 'label' : 'heading'} color={color} centered className="shrink">
        {label}
      </AppText>
    </Touchable>
  );
}
