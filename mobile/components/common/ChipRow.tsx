import type { ReactElement, ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** Scrolls chips horizontally, past the gutter of its parent to the edges of the screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <View className="-mx-gutter">
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="grow gap-2 px-gutter"
      >
        {children}
      </ScrollView>
    </View>
  );
}
