import type { DeviceStatus } from '@fanstead/domain/devices/deviceStatus';
import type { AlarmKind } from '@fanstead/domain/schemas/alarm';
import type { DeviceType } from '@fanstead/domain/schemas/device';
import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { ComponentType } from 'react';
import type { AccountParamList } from './routes/accountRoutes';
import type { BarnParamList } from './routes/barnRoutes';
import type { DeviceParamList } from './routes/deviceRoutes';
import type { DeviceSetupParamList } from './routes/deviceSetupRoutes';
import type { MonitoringParamList } from './routes/monitoringRoutes';
import type { ProgramParamList } from './routes/programRoutes';

export type TabParamList = {
  Dashboard: undefined;
  Barns: undefined;
  Devices: { type?: DeviceType; status?: DeviceStatus; barnId?: string; segment?: 'devices' | 'groups' } | undefined;
  Programs: undefined;
  Alarms: { kind?: AlarmKind; barnId?: string } | undefined;
};

export type StackParamList = { Tabs: NavigatorScreenParams<TabParamList> | undefined } & AccountParamList &
  BarnParamList &
  DeviceParamList &
  DeviceSetupParamList &
  MonitoringParamList &
  ProgramParamList;

export type ScreenProps<Name extends keyof StackParamList> = StackScreenProps<StackParamList, Name>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  ScreenProps<'Tabs'>
>;

/** The components of some or all routes of `ParamList`. */
export type ScreenMap<ParamList> = {
  [Name in keyof ParamList & keyof StackParamList]?: ComponentType<ScreenProps<Name>>;
};

// This declaration, in the form that React Navigation prescribes, types `useNavigation`.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackParamList {}
  }
}
