import type { Device } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/common/Badge';
import { LOCK_APPEARANCE, STATUS_APPEARANCES } from '@/components/devices/deviceAppearance';
import { useDeviceStatuses } from '@/hooks/useDeviceState';

/** Counts the running fans among `devices`, and the devices that are faulted, offline or locked. */
export function StatusCountBadges({ devices }: { devices: Device[] }): ReactElement[] {
  const { t } = useTranslation();
  const statuses = useDeviceStatuses(devices);
  const runningFans = devices.filter(({ type }, index) => type === 'fan' && statuses[index] === 'running');
  const badges = [
    { name: 'running', count: runningFans.length, tone: 'success', icon: 'fan' },
    { name: 'fault', count: statuses.filter((status) => status === 'fault').length, ...STATUS_APPEARANCES.fault },
    { name: 'offline', count: statuses.filter((status) => status === 'offline').length, ...STATUS_APPEARANCES.offline },
    { name: 'locked', count: devices.filter((device) => device.maintenanceLock).length, ...LOCK_APPEARANCE },
  ] as const;
  return badges
    .filter(({ count }) => count > 0)
    .map(({ name, count, tone, icon }) => (
      <Badge key={name} label={t(`statusCounts.${name}`, { count })} tone={tone} icon={icon} />
    ));
}
