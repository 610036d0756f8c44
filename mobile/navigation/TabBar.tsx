import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { CountBadge } from '@/components/common/CountBadge';
import { Icon, type IconName } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useIsNarrowWindow } from '@/components/common/useIsNarrowWindow';

const TAB_ICONS = {
  dashboard: 'grid',
  barns: 'barn',
  devices: 'fan',
  programs: 'options',
  alarms: 'notifications',
} satisfies Record<string, IconName>;

export function createTabIcon(tabName: keyof typeof TAB_ICONS): () => ReactElement {
  return function TabIcon() {
    return <Icon name={TAB_ICONS[tabName]} size={24} color="inverse" />;
  };
}

function useIsKeyboardVisible(): boolean {
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener('keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener('keyboardDidHide', () => setIsVisible(false)),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);
  return isVisible;
}

interface TabProps {
  label: string;
  icon: ReactNode;
  count: number;
  focused: boolean;
  onPress: () => void;
}

function Tab({ label, icon, count, focused, onPress }: TabProps): ReactElement {
  const fontSize = useIsNarrowWindow() ? 10 : 11;
  return (
    <Touchable
      role="tab"
      accessibilityLabel={label}
      aria-selected={focused}
      aria-valuetext={count > 0 ? String(count) : undefined}
      // Five labels leave no room for font scaling. As in the system's tab bar, a long press enlarges them on iOS.
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="h-16 min-w-14 grow items-center justify-end px-0.5 pb-2"
    >
      {/* Android draws square corners on a view that gets its first background color after mounting. */}
      <View
        className={`items-center justify-center rounded-full ${focused ? 'h-14 w-14 border-4 border-tabBar bg-accentActive' : 'h-8 w-10 bg-tabBar'}`}
      >
        {icon}
        <CountBadge count={count} />
      </View>
      <AppText
        variant="tag"
        color={focused ? 'inverse' : 'darkMuted'}
        allowFontScaling={false}
        numberOfLines={1}
        className="shrink-0"
        style={{ fontSize }}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement | null {
  if (useIsKeyboardVisible()) return null;
  return (
    <View role="tablist" className="flex-row rounded-t-3xl bg-tabBar px-1" style={{ paddingBottom: insets.bottom }}>
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon, tabBarBadge = 0 } = descriptors[route.key]?.options ?? {};
        const focused = index === state.index;
        return (
          <Tab
            key={route.key}
            label={title}
            icon={tabBarIcon?.({ focused, color: 'white', size: 24 })}
            count={Number(tabBarBadge)}
            focused={focused}
            onPress={() => navigation.navigate(route.name, route.params)}
          />
        );
      })}
    </View>
  );
}
