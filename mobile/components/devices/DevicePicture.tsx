import type { Device } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useDeviceStatus } from '@/hooks/useDeviceState';
import { DeviceTypeIllustration } from './DeviceTypeIllustration';

export function DevicePicture({ device, size }: { device: Device; size?: number }): ReactElement {
  const status = useDeviceStatus(device);
  return (
    <View className={status === 'offline' ? 'opacity-40' : 'opacity-100'}>
      <DeviceTypeIllustration type={device.type} size={size} running={status === 'running'} />
    </View>
  );
}
