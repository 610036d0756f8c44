import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { colors, type ColorToken } from '@/theme/tokens';

interface SpinnerProps {
  /** Omit it inside a control that announces its own busy state. */
  label?: string;
  color?: ColorToken;
}

export function Spinner({ label, color = 'accentStrong' }: SpinnerProps): ReactElement {
  return <ActivityIndicator accessible={label !== undefined} accessibilityLabel={label} color={colors[color]} />;
}
