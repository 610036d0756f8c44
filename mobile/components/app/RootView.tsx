import type { PropsWithChildren, ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useIsRtl } from '@/hooks/useIsRtl';

export function RootView({ children }: PropsWithChildren): ReactElement {
  // Expo Go resets the direction of I18nManager at each start.
  const direction = useIsRtl() ? 'rtl' : 'ltr';
  return (
    <GestureHandlerRootView style={{ flex: 1, direction }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>{children}</SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
