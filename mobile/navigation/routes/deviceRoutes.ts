import type { ScreenMap } from '../types';

export type DeviceParamList = Record<never, never>;

export const deviceScreens: ScreenMap<DeviceParamList> = {};
