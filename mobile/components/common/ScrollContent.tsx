import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, View } from 'react-native';
import { useRefreshControl, type RefreshHandler } from './useRefreshControl';

interface ScrollContentProps {
  ref?: Ref<ScrollView>;
  onRefresh?: RefreshHandler;
  children: ReactNode;
}

export function ScrollContent({ ref, onRefresh, children }: ScrollContentProps): ReactElement {
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScrollView
      ref={ref}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerClassName="grow"
    >
      <View className="grow gap-4 px-gutter pb-8 pt-2">{children}</View>
    </ScrollView>
  );
}
