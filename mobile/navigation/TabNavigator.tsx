import { createBottomTabNavigator, type BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AlarmsScreen } from '@/components/alarms/AlarmsScreen';
import { BarnsScreen } from '@/components/barns/BarnsScreen';
import { DashboardScreen } from '@/components/dashboard/DashboardScreen';
import { DevicesScreen } from '@/components/devices/DevicesScreen';
import { ProgramsScreen } from '@/components/programs/ProgramsScreen';
import { useActiveAlarmCount } from '@/hooks/useAlarms';
import { createTabIcon, TabBar } from './TabBar';
import type { TabParamList } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  const { t } = useTranslation();
  const activeAlarmCount = useActiveAlarmCount();

  function createOptions(tabName: Lowercase<keyof TabParamList>): BottomTabNavigationOptions {
    return { title: t(`tabs.${tabName}`), tabBarIcon: createTabIcon(tabName) };
  }

  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tab.Screen name="Dashboard" component={DashboardScreen} options={createOptions('dashboard')} />
      <Tab.Screen name="Barns" component={BarnsScreen} options={createOptions('barns')} />
      <Tab.Screen name="Devices" component={DevicesScreen} options={createOptions('devices')} />
      <Tab.Screen name="Programs" component={ProgramsScreen} options={createOptions('programs')} />
      <Tab.Screen
        name="Alarms"
        component={AlarmsScreen}
        options={{ ...createOptions('alarms'), tabBarBadge: activeAlarmCount }}
      />
    </Tab.Navigator>
  );
}
