import { AlarmSettingsScreen } from '@/components/alarms/AlarmSettingsScreen';
import { BarnAlarmSettingsScreen } from '@/components/alarms/BarnAlarmSettingsScreen';
import type { ScreenMap } from '../types';

export type MonitoringParamList = {
  AlarmSettings: undefined;
  BarnAlarmSettings: { barnId: string };
};

export const monitoringScreens: ScreenMap<MonitoringParamList> = {
  AlarmSettings: AlarmSettingsScreen,
  BarnAlarmSettings: BarnAlarmSettingsScreen,
};
