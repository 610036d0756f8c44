import { NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useState, type ComponentType, type ReactElement } from 'react';
import { LinkHandler } from '@/components/auth/LinkHandler';
import { useIsRtl } from '@/hooks/useIsRtl';
import { useAppSelector } from '@/store/hooks';
import type { RootState } from '@/store/store';
import { navigationTheme } from '@/theme/navigationTheme';
import { accountScreens, companyPickerScreens, firstRunScreens, signedOutScreens } from './routes/accountRoutes';
import { barnScreens } from './routes/barnRoutes';
import { deviceScreens } from './routes/deviceRoutes';
import { deviceSetupScreens } from './routes/deviceSetupRoutes';
import { monitoringScreens } from './routes/monitoringRoutes';
import { programScreens } from './routes/programRoutes';
import { TabNavigator } from './TabNavigator';
import type { ScreenMap, StackParamList } from './types';

const Stack = createStackNavigator();

const companyScreens: ScreenMap<StackParamList> = {
  Tabs: TabNavigator,
  ...accountScreens,
  ...barnScreens,
  ...deviceScreens,
  ...deviceSetupScreens,
  ...monitoringScreens,
  ...programScreens,
};

/** The first screen of the result is the initial one. */
function selectAvailableScreens({ session, settings }: RootState): ScreenMap<StackParamList> {
  if (session.user === null) return settings.language === null ? firstRunScreens : signedOutScreens;
  return session.activeCompanyId === null ? companyPickerScreens : companyScreens;
}

export function RootNavigator(): ReactElement {
  const screens = useAppSelector(selectAvailableScreens);
  const isRtl = useIsRtl();
  const [isReady, setIsReady] = useState(false);

  return (
    <NavigationContainer onReady={() => setIsReady(true)} theme={navigationTheme} direction={isRtl ? 'rtl' : 'ltr'}>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: { flex: 1 } }}>
        {Object.entries(screens).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component as ComponentType} />
        ))}
      </Stack.Navigator>
      {isReady && <LinkHandler />}
    </NavigationContainer>
  );
}
