import type { ChartRange } from '@fanstead/domain/schemas/common';
import type { DashboardPoint } from '@fanstead/domain/schemas/dashboard';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ChartSeries } from '@/components/common/chart/chartSeries';
import { createTemperatureSeries } from '@/components/common/chart/temperatureSeries';
import { TimeSeriesChart } from '@/components/common/chart/TimeSeriesChart';
import { ChartRangeControl } from '@/components/common/ChartRangeControl';
import { QueryState } from '@/components/common/QueryState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { ChartSkeleton } from '@/skeletons/ChartSkeleton';
import { DEFAULT_RANGE, useDashboard } from './useDashboard';

// One skeleton per chart keeps the scroll position while another range loads.
const SKELETONS = [0, 1, 2].map((index) => <ChartSkeleton key={index} />);

function ChartStack({ range, points }: { range: ChartRange; points: DashboardPoint[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const allSeries: ChartSeries[] = [
    createTemperatureSeries(t('dashboard.averageTemperature'), points, formatter),
    {
      label: t('dashboard.totalPower'),
      unit: t('dashboard.kilowattUnit'),
      fractionDigits: 2,
      startsAtZero: true,
      points: points.map(({ ts, powerW }) => ({ ts, value: powerW === null ? null : powerW / 1_000 })),
    },
    {
      label: t('dashboard.fanSpeed'),
      unit: t('deviceMetrics.rpmUnit'),
      fractionDigits: 0,
      startsAtZero: true,
      points: points.map(({ ts, rpm }) => ({ ts, value: rpm })),
    },
  ];
  return (
    <View className="gap-8">
      {allSeries.map((series) => (
        <TimeSeriesChart key={series.label} range={range} series={series} />
      ))}
    </View>
  );
}

export function TrendCharts({ barnId }: { barnId: string | undefined }): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(DEFAULT_RANGE);
  const dashboardQuery = useDashboard(barnId, range);
  return (
    <>
      <SectionLabel label={t('dashboard.trends')} />
      <ChartRangeControl value={range} onChange={setRange} />
      <QueryState query={dashboardQuery} skeleton={SKELETONS}>
        {({ series }) => <ChartStack range={range} points={series} />}
      </QueryState>
    </>
  );
}
