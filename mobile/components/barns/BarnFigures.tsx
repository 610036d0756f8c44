import { getThiLevel } from '@fanstead/domain/climate/thi';
import type { Barn } from '@fanstead/domain/schemas/barn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MetricCard } from '@/components/common/MetricCard';
import { useDeviceStatuses } from '@/hooks/useDeviceState';
import { useFormatter } from '@/hooks/useFormatter';
import { BarnTemperature } from './BarnTemperature';
import { THI_TONES } from './ThiBadge';
import { useBarnClimate } from './useBarnClimate';
import { useBarnDevices } from './useBarnDevices';

export function BarnFigures({ barn }: { barn: Barn }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatPercent } = useFormatter();
  const { humidityPct, thi, isStale } = useBarnClimate(barn);
  const fanStatuses = useDeviceStatuses(useBarnDevices(barn.id).filter(({ type }) => type === 'fan'));
  const runningCount = fanStatuses.filter((status) => status === 'running').length;
  const thiTone = thi === null ? undefined : THI_TONES[getThiLevel(barn.species, thi)];
  return (
    <View className="gap-4">
      <BarnTemperature barn={barn} />
      <View className="flex-row gap-2">
        <MetricCard
          icon="water"
          label={t('deviceMetrics.humidity')}
          value={formatPercent(humidityPct)}
          muted={isStale}
        />
        <MetricCard
          icon="sunny"
          label={t('deviceMetrics.thi')}
          value={formatNumber(thi, 1)}
          tone={thiTone}
          muted={isStale}
        />
        <MetricCard
          icon="fan"
          label={t('barns.fansRunning')}
          value={t('barns.runningRatio', { runningCount, totalCount: barn.fanCount })}
        />
      </View>
    </View>
  );
}
