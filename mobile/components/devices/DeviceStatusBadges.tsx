import type { Device } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { useDeviceStatus } from '@/hooks/useDeviceState';
import { LOCK_APPEARANCE, STATUS_APPEARANCES } from './deviceAppearance';
import { useHasManualOverride } from './useHasManualOverride';

export function DeviceStatusBadges({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const status = useDeviceStatus(device);
  const hasManualOverride = useHasManualOverride(device);
  const isWorkingSensor = device.type === 'sensor' && status === 'running';
  return (
    <>
      <Badge
        label={isWorkingSensor ? t('devices.online') : t(`deviceStatuses.${status}`)}
        {...STATUS_APPEARANCES[status]}
      />
      {device.maintenanceLock && <Badge label={t('maintenanceLock.badge')} {...LOCK_APPEARANCE} />}
      {hasManualOverride && <Badge label={t('override.badge')} tone="warning" icon="hand-left" />}
    </>
  );
}
