import { getFreshness } from '@fanstead/domain/devices/freshness';
import type { DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { OptionRow } from '@/components/common/OptionRow';
import { useFormatter } from '@/hooks/useFormatter';
import { selectServerTimeMs } from '@/store/clockSlice';
import { useAppSelector } from '@/store/hooks';

/** Returns the last values, or their age once the controller has stopped reporting the device. */
function useValueTexts({
  on,
  speedPct,
  rpm,
  powerW,
  tempC,
  humidityPct,
  fault,
  lastSeenAt,
}: DiscoveredDevice): string[] {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const ageText = useAppSelector((state) => {
    const [lastSeenAtMs, nowMs] = [Date.parse(lastSeenAt), selectServerTimeMs(state)];
    return getFreshness(lastSeenAtMs, nowMs) === 'fresh' ? null : formatter.formatAge(nowMs - lastSeenAtMs);
  });
  if (ageText !== null) return [t('deviceSetup.lastSeen', { age: ageText })];
  return [
    on !== null && t(on ? 'devices.on' : 'devices.off'),
    on === true && speedPct !== null && formatter.formatPercent(speedPct),
    rpm !== null && formatter.formatRpm(rpm),
    powerW !== null && formatter.formatPower(powerW),
    tempC !== null && formatter.formatTemperature(tempC),
    humidityPct !== null && formatter.formatPercent(humidityPct),
    fault !== null && t('deviceStatuses.fault'),
  ].filter((text) => text !== false);
}

interface DiscoveredDeviceRowProps {
  device: DiscoveredDevice;
  controllerName: string | undefined;
  isSelected: boolean;
  onSelect: (devices: DiscoveredDevice[], isSelected: boolean) => void;
}

export const DiscoveredDeviceRow = memo(function DiscoveredDeviceRow(props: DiscoveredDeviceRowProps): ReactElement {
  const { device, controllerName, isSelected, onSelect } = props;
  const { t } = useTranslation();
  const { formatDetails } = useFormatter();
  const valueTexts = useValueTexts(device);
  const typeText = device.type === null ? t('deviceSetup.relay') : t(`deviceTypes.${device.type}`);
  return (
    <OptionRow
      role="checkbox"
      label={device.hardwareId}
      description={[formatDetails([typeText, ...valueTexts]), controllerName].filter(Boolean).join('\n')}
      checked={isSelected}
      onPress={() => onSelect([device], !isSelected)}
    />
  );
});
