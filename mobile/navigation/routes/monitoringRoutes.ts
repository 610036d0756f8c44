import type { ScreenMap } from '../types';

export type MonitoringParamList = Record<never, never>;

export const monitoringScreens: ScreenMap<MonitoringParamList> = {};
