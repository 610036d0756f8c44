import type { Device } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '@/components/common/AppText';
import { useDeviceState } from '@/hooks/useDeviceState';
import { useFormatter } from '@/hooks/useFormatter';
import { selectServerTimeMs } from '@/store/clockSlice';
import { useAppSelector } from '@/store/hooks';

/** Returns the age of the last report. The caller renders when that text changes, not on each tick of the clock. */
export function useDeviceAgeText(device: Device): string {
  const { t } = useTranslation();
  const { formatAge } = useFormatter();
  const updatedAt = useDeviceState(device)?.updatedAt;
  return useAppSelector((state) =>
    updatedAt === undefined ? t('devices.noData') : formatAge(selectServerTimeMs(state) - Date.parse(updatedAt)),
  );
}

export function DeviceAge({ device }: { device: Device }): ReactElement {
  const ageText = useDeviceAgeText(device);
  return (
    <AppText variant="caption" color="muted">
      {ageText}
    </AppText>
  );
}
