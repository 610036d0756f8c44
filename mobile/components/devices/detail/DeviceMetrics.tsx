import { calculateThi, getThiLevel } from '@fanstead/domain/climate/thi';
import type { Species } from '@fanstead/domain/schemas/barn';
import type { Device, DeviceState } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { THI_TONES } from '@/components/barns/ThiBadge';
import { MetricCard } from '@/components/common/MetricCard';
import { useDeviceFreshness, useDeviceState } from '@/hooks/useDeviceState';
import { useFormatter } from '@/hooks/useFormatter';
import { useServerTimeMs } from '@/hooks/useServerTimeMs';
import { useDeviceAgeText } from '../DeviceAge';
import { markEstimate } from '../deviceTexts';

interface StateMetricsProps {
  state: DeviceState | null;
  isStale: boolean;
}

function FanMetrics({ state, isStale }: StateMetricsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPower } = useFormatter();
  const { rpm = null, rpmEstimated, powerW = null, powerEstimated } = state ?? {};
  return (
    <>
      <MetricCard
        icon="speedometer"
        label={t('deviceMetrics.rpmUnit')}
        value={markEstimate(formatNumber(rpm), rpmEstimated)}
        caption={rpmEstimated ? t('deviceMetrics.estimated') : undefined}
        muted={isStale}
      />
      <MetricCard
        icon="flash"
        label={t('deviceMetrics.power')}
        value={markEstimate(formatPower(powerW), powerEstimated)}
        caption={powerEstimated ? t('deviceMetrics.estimated') : undefined}
        muted={isStale}
      />
    </>
  );
}

function SprinklerMetrics({
  state,
  isStale,
  valveCloseAt,
}: StateMetricsProps & Pick<Device, 'valveCloseAt'>): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatNumber, formatTime } = useFormatter();
  const nowMs = useServerTimeMs();
  const closeAt = state?.on ? valveCloseAt : null;
  return (
    <>
      <MetricCard
        icon="hourglass"
        label={t('deviceMetrics.timeLeft')}
        value={closeAt === null ? formatNumber(null) : formatDuration(Date.parse(closeAt) - nowMs)}
        muted={isStale}
      />
      <MetricCard
        icon="water"
        label={t('deviceMetrics.closesAt')}
        value={closeAt === null ? formatNumber(null) : formatTime(closeAt)}
        muted={isStale}
      />
    </>
  );
}

function SensorMetrics({ state, isStale, species }: StateMetricsProps & { species?: Species }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const { tempC = null, humidityPct = null } = state ?? {};
  const thi = species && tempC !== null && humidityPct !== null ? calculateThi(species, tempC, humidityPct) : null;
  const level = species && thi !== null ? getThiLevel(species, thi) : undefined;
  return (
    <>
      <MetricCard icon="water" label={t('deviceMetrics.humidity')} value={formatPercent(humidityPct)} muted={isStale} />
      <MetricCard
        icon="sunny"
        label={t('deviceMetrics.thi')}
        value={formatNumber(thi, 1)}
        caption={level && t(`thiLevels.${level}`)}
        tone={level && THI_TONES[level]}
        muted={isStale}
      />
    </>
  );
}

function LastUpdateMetric({ device, state, isStale }: StateMetricsProps & { device: Device }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatTime } = useFormatter();
  const ageText = useDeviceAgeText(device);
  return (
    <MetricCard
      icon="time"
      label={t('deviceMetrics.lastUpdate')}
      value={state === null ? formatNumber(null) : formatTime(state.updatedAt)}
      caption={ageText}
      tone={isStale ? 'warning' : undefined}
    />
  );
}

export function DeviceMetrics({ device, species }: { device: Device; species?: Species }): ReactElement {
  const state = useDeviceState(device);
  const isStale = useDeviceFreshness(device) !== 'fresh';
  return (
    <View className="flex-row gap-2">
      {device.type === 'fan' && <FanMetrics state={state} isStale={isStale} />}
      {device.type === 'sprinkler' && (
        <SprinklerMetrics state={state} isStale={isStale} valveCloseAt={device.valveCloseAt} />
      )}
      {device.type === 'sensor' && <SensorMetrics state={state} isStale={isStale} species={species} />}
      <LastUpdateMetric device={device} state={state} isStale={isStale} />
    </View>
  );
}
