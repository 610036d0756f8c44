import type { HistoryOutcome } from '@fanstead/domain/schemas/programTest';
import { MINUTE_MS } from '@fanstead/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { createTemperatureSeries } from '@/components/common/chart/temperatureSeries';
import { TimeSeriesChart } from '@/components/common/chart/TimeSeriesChart';
import { MetricCard } from '@/components/common/MetricCard';
import { Notice } from '@/components/common/Notice';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useFormatter } from '@/hooks/useFormatter';

function SpeedChart({ series }: Pick<HistoryOutcome, 'series'>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const speedPoints = series.map(({ ts, speedPct }) => ({ ts, value: speedPct }));
  return (
    <TimeSeriesChart
      range="24h"
      series={createTemperatureSeries(t('deviceMetrics.temperature'), series, formatter)}
      secondarySeries={{
        label: t('deviceControls.speed'),
        unit: t('deviceMetrics.percentUnit'),
        fractionDigits: 0,
        startsAtZero: true,
        points: speedPoints,
      }}
    />
  );
}

export function HistorySummary({
  history,
  hasSprinkler,
}: {
  history: HistoryOutcome;
  hasSprinkler: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatEnergy, formatNumber } = useFormatter();
  return (
    <>
      <SectionLabel label={t('programTest.since', { time: formatDateTime(history.startedAt) })} />
      <SpeedChart series={history.series} />
      <View className="flex-row gap-3">
        <MetricCard
          icon="flash-outline"
          label={t('programTest.estimatedEnergy')}
          value={formatEnergy(history.estimatedKwh)}
        />
        <MetricCard icon="flash" label={t('programTest.actualEnergy')} value={formatEnergy(history.actualKwh)} />
      </View>
      <View className="flex-row gap-3">
        <MetricCard
          icon="swap-vertical"
          label={t('programTest.speedChanges')}
          value={formatNumber(history.speedChangeCount)}
        />
        {hasSprinkler && (
          <MetricCard
            icon="water"
            label={t('programTest.sprinklerTime')}
            value={t('units.minutes', { value: formatNumber(history.sprinklerMin) })}
          />
        )}
      </View>
      {history.estimatedKwh === null && <Notice message={t('programTest.noRatedPower')} />}
      {history.inputUnavailableMin > 0 && (
        <Notice
          tone="warning"
          message={t('programTest.inputGap', { duration: formatDuration(history.inputUnavailableMin * MINUTE_MS) })}
        />
      )}
    </>
  );
}
