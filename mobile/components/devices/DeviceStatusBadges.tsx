import type { DeviceStatus } from '@fanstead/domain/devices/deviceStatus';
import type { Device, DeviceType } from '@fanstead/domain/schemas/device';
import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { useDeviceStatus } from '@/hooks/useDeviceState';
import { LOCK_APPEARANCE, STATUS_APPEARANCES } from './deviceAppearance';
import { useHasManualOverride } from './useHasManualOverride';

function translateStatus(t: TFunction, type: DeviceType, status: DeviceStatus): string {
  if (type === 'sensor' && status === 'running') return t('devices.online');
  if (type === 'sprinkler' && status === 'running') return t('devices.open');
  if (type === 'sprinkler' && status === 'stopped') return t('devices.closed');
  return t(`deviceStatuses.${status}`);
}

export function DeviceStatusBadges({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const status = useDeviceStatus(device);
  const hasManualOverride = useHasManualOverride(device);
  const lock = device.maintenanceLock;
  return (
    <>
      <Badge label={translateStatus(t, device.type, status)} {...STATUS_APPEARANCES[status]} />
      {lock && <Badge label={t('maintenanceLock.badge')} {...LOCK_APPEARANCE} />}
      {hasManualOverride && <Badge label={t('override.badge')} tone="warning" icon="hand-left" />}
    </>
  );
}
