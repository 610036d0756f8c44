import type { DeviceStatus } from '@fanstead/domain/devices/deviceStatus';
import type { Device } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { DEVICE_STATUSES } from '@/components/devices/deviceAppearance';
import { StatusSymbol } from '@/components/devices/DeviceSymbol';

function LegendEntry({
  label,
  ...symbolProps
}: {
  label: string;
  status: DeviceStatus;
  locked?: boolean;
}): ReactElement {
  return (
    <View className="flex-row items-center gap-1.5">
      <StatusSymbol type="fan" size={22} {...symbolProps} />
      <AppText variant="caption" color="muted">
        {label}
      </AppText>
    </View>
  );
}

export function PlanLegend({ devices }: { devices: Device[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View aria-hidden className="shrink flex-row flex-wrap gap-x-3 gap-y-2">
      {DEVICE_STATUSES.map((status) => (
        <LegendEntry key={status} status={status} label={t(`deviceStatuses.${status}`)} />
      ))}
      {devices.some((device) => device.maintenanceLock) && (
        <LegendEntry status="stopped" locked label={t('maintenanceLock.badge')} />
      )}
    </View>
  );
}
