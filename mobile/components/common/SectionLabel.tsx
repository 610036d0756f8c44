import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';

export function SectionLabel({ label, action }: { label: string; action?: ReactNode }): ReactElement {
  return (
    <View className="mt-2 flex-row flex-wrap items-center justify-between gap-x-3">
      <View className="shrink gap-1.5">
        <AppText role="heading" variant="strong" color="muted">
          {label}
        </AppText>
        <View className="h-0.5 w-10 rounded-full bg-divider" />
      </View>
      {action}
    </View>
  );
}
