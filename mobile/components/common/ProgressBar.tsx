import type { ReactElement } from 'react';
import { View } from 'react-native';

/** `fraction` is in the range 0..1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 flex-row overflow-hidden rounded-full bg-divider"
    >
      <View className="bg-accentStrong" style={{ width: `${percent}%` }} />
    </View>
  );
}
