import type { ReactElement, ReactNode } from 'react';
import { Switch as NativeSwitch, View } from 'react-native';
import { colors } from '@/theme/tokens';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';

const TRACK_COLORS = { false: colors.disabled, true: colors.accentStrong };
const DISABLED_TRACK_COLORS = { false: colors.divider, true: colors.muted };

export interface SwitchProps {
  label: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Shows a spinner while a change awaits confirmation. */
  pending?: boolean;
}

/**
 * The platform's switch is smaller than a 48-point target, so a pressable around it takes the touches.
 * `children` are rendered before the switch and are part of that target.
 */
export function Switch(props: SwitchProps & { accessibilityHint?: string; children?: ReactNode }): ReactElement {
  const { label, value, onChange, disabled = false, pending = false, accessibilityHint, children } = props;
  const trackColors = disabled ? DISABLED_TRACK_COLORS : TRACK_COLORS;
  return (
    <Touchable
      role="switch"
      accessibilityLabel={label}
      accessibilityHint={accessibilityHint}
      aria-checked={value}
      aria-busy={pending}
      disabled={disabled}
      onPress={() => onChange(!value)}
      className="min-h-touch min-w-touch flex-row items-center justify-end gap-3"
    >
      {children}
      {pending && <Spinner />}
      <View aria-hidden pointerEvents="none">
        <NativeSwitch
          value={value}
          disabled={disabled}
          trackColor={trackColors}
          thumbColor={colors.page}
          ios_backgroundColor={trackColors.false}
        />
      </View>
    </Touchable>
  );
}
