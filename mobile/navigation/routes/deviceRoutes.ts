import { DeviceDetailScreen } from '@/components/devices/DeviceDetailScreen';
import type { ScreenMap } from '../types';

export type DeviceParamList = { DeviceDetail: { deviceId: string } };

export const deviceScreens: ScreenMap<DeviceParamList> = { DeviceDetail: DeviceDetailScreen };
