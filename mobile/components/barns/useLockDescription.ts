import type { Device } from '@fanstead/domain/schemas/device';
import { useTranslation } from 'react-i18next';
import { useFormatter } from '@/hooks/useFormatter';

/** Returns who locked `device`, when and why; null for a device without a maintenance lock. */
export function useLockDescription(device: Device): string | null {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatter();
  if (device.maintenanceLock === null) return null;
  const { note, lockedByName, lockedAt } = device.maintenanceLock;
  return `${note}\n${t('maintenanceLock.lockedBy', { name: lockedByName, time: formatDateTime(lockedAt) })}`;
}
