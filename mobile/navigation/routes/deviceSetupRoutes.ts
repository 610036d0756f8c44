import type { DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import { AddControllerScreen } from '@/components/controllers/AddControllerScreen';
import { ControllerDetailScreen } from '@/components/controllers/ControllerDetailScreen';
import { ControllerFormScreen } from '@/components/controllers/ControllerFormScreen';
import { ControllersScreen } from '@/components/controllers/ControllersScreen';
import { BulkDeviceFormScreen } from '@/components/deviceSetup/BulkDeviceFormScreen';
import { DeviceFormScreen } from '@/components/deviceSetup/DeviceFormScreen';
import { DeviceSetupScreen } from '@/components/deviceSetup/DeviceSetupScreen';
import type { ScreenMap } from '../types';

export type DeviceSetupParamList = {
  /** `barnId` is preselected for new devices, and `controllerId` filters the discovered ones. */
  DeviceSetup: { barnId?: string; controllerId?: string } | undefined;
  BulkDeviceForm: { discoveredDevices: DiscoveredDevice[]; barnId?: string };
  DeviceForm: { deviceId?: string; barnId?: string };
  Controllers: undefined;
  AddController: undefined;
  ControllerDetail: { controllerId: string };
  ControllerForm: { controllerId: string };
};

export const deviceSetupScreens: ScreenMap<DeviceSetupParamList> = {
  DeviceSetup: DeviceSetupScreen,
  BulkDeviceForm: BulkDeviceFormScreen,
  DeviceForm: DeviceFormScreen,
  Controllers: ControllersScreen,
  AddController: AddControllerScreen,
  ControllerDetail: ControllerDetailScreen,
  ControllerForm: ControllerFormScreen,
};
