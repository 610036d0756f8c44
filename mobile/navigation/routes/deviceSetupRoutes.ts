import type { ScreenMap } from '../types';

export type DeviceSetupParamList = Record<never, never>;

export const deviceSetupScreens: ScreenMap<DeviceSetupParamList> = {};
