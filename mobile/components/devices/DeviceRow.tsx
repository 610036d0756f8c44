import type { Device } from '@fanstead/domain/schemas/device';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { ListCard } from '@/components/common/ListCard';
import { useIsNarrowWindow } from '@/components/common/useIsNarrowWindow';
import { DeviceAge } from './DeviceAge';
import { DevicePicture } from './DevicePicture';
import { DeviceStatusBadges } from './DeviceStatusBadges';
import { useLiveValue } from './useLiveValue';

function LiveValue({ device, className }: { device: Device; className: string }): ReactElement {
  const { text, detail, isStale } = useLiveValue(device);
  return (
    <View className={className}>
      <AppText variant="strong" color={isStale ? 'muted' : 'ink'}>
        {text}
      </AppText>
      {isStale && <DeviceAge device={device} />}
      {!isStale && detail !== null && (
        <AppText variant="small" color="muted">
          {detail}
        </AppText>
      )}
    </View>
  );
}

interface DeviceRowProps {
  device: Device;
  barnName?: string;
}

/** Its parts select the state of their own device, so a state event renders no other row. */
export const DeviceRow = memo(function DeviceRow({ device, barnName }: DeviceRowProps): ReactElement {
  const navigation = useNavigation();
  const isNarrowWindow = useIsNarrowWindow();
  return (
    <ListCard
      picture={<DevicePicture device={device} />}
      title={device.name}
      subtitle={barnName}
      badge={
        <>
          {isNarrowWindow && <LiveValue device={device} className="w-full flex-row flex-wrap items-center gap-x-2" />}
          <DeviceStatusBadges device={device} />
        </>
      }
      trailing={!isNarrowWindow && <LiveValue device={device} className="items-end" />}
      onPress={() => navigation.navigate('DeviceDetail', { deviceId: device.id })}
    />
  );
});
