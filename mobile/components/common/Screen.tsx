import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { NavigationContext } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useContext, useState, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '@/theme/tokens';
import { ConnectionBanner } from './ConnectionBanner';
import { Header } from './Header';

export interface ScreenProps {
  title?: string;
  subtitle?: string;
  headerAction?: ReactNode;
  /** Replaces the standard header. */
  header?: ReactNode;
  /** Defaults to `goBack` on a screen that was pushed onto the stack. */
  onBack?: () => void;
  /** Shows the connection banner while the data is offline or stale. */
  live?: boolean;
  dark?: boolean;
  children: ReactNode;
}

/** The root of every screen: safe areas, keyboard avoidance and the header. Its content is not padded or scrolled. */
export function Screen(props: ScreenProps): ReactElement {
  const { title, subtitle, headerAction, header, onBack, live = false, dark = false, children } = props;
  const insets = useSafeAreaInsets();
  // Both contexts are undefined for a screen outside the navigators, such as the error boundary's.
  const navigation = useContext(NavigationContext);
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  // Read once: `canGoBack` also becomes true for the first screen while another one covers it.
  const [isPushed] = useState(() => !isTabScreen && navigation?.canGoBack() === true);
  const handleBack = onBack ?? (isPushed ? navigation?.goBack : undefined);

  // An edge-to-edge Android window is not resized for the keyboard, so both platforms need `padding`.
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1, backgroundColor: dark ? colors.darkPage : colors.page }}>
      {dark && <StatusBar style="light" />}
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: isTabScreen ? 0 : insets.bottom }}>
        {header ?? <Header title={title} subtitle={subtitle} action={headerAction} onBack={handleBack} dark={dark} />}
        {live && <ConnectionBanner />}
        <View className="flex-1">{children}</View>
      </View>
    </KeyboardAvoidingView>
  );
}
