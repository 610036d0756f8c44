import type { Device } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MainFigure } from '@/components/common/MainFigure';
import { Notice } from '@/components/common/Notice';
import { useIsShortWindow } from '@/components/common/useIsShortWindow';
import { useDeviceFreshness, useDeviceState } from '@/hooks/useDeviceState';
import { useFormatter } from '@/hooks/useFormatter';
import { DevicePicture } from '../DevicePicture';
import { DeviceStatusBadges } from '../DeviceStatusBadges';
import { formatMainValue } from '../deviceTexts';
import { translateFault } from '../translateFault';

function ProblemNotice({ device }: { device: Device }): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  const state = useDeviceState(device);
  const isDeviceOffline = useDeviceFreshness(device) === 'offline';

  if (state === null) return <Notice tone="warning" icon="cloud-offline" message={t('devices.neverReported')} />;
  if (isDeviceOffline) {
    const message = t('devices.offlineSince', { time: formatDateTime(state.updatedAt) });
    return <Notice tone="warning" icon="cloud-offline" message={message} />;
  }
  if (state.fault === null) return null;
  return <Notice tone="danger" icon="warning" message={translateFault(t, state.fault)} />;
}

export function DeviceSummary({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const state = useDeviceState(device);
  const pictureSize = useIsShortWindow() ? 56 : 96;
  const isStale = useDeviceFreshness(device) !== 'fresh';
  return (
    <>
      <View className="items-center">
        <DevicePicture device={device} size={pictureSize} />
        <MainFigure value={formatMainValue(device, state, t, formatter)} muted={isStale} />
        <View className="flex-row flex-wrap justify-center gap-1.5">
          <DeviceStatusBadges device={device} />
        </View>
      </View>
      <ProblemNotice device={device} />
    </>
  );
}
