import type { ChartRange } from '@fanstead/domain/schemas/common';
import type { Device, DeviceType } from '@fanstead/domain/schemas/device';
import type { Reading } from '@fanstead/domain/schemas/reading';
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
import { useReadings } from './deviceQueries';

function useReadingSeries(type: DeviceType, readings: Reading[]): [ChartSeries, ChartSeries] {
  const { t } = useTranslation();
  const formatter = useFormatter();

  function createSeries(field: 'rpm' | 'powerW' | 'humidityPct', label: string, unit: string): ChartSeries {
    const points = readings.map((reading) => ({ ts: reading.ts, value: reading[field] }));
    return { label, unit, fractionDigits: 0, startsAtZero: true, points };
  }

  if (type === 'sensor') {
    return [
      createTemperatureSeries(t('deviceMetrics.temperature'), readings, formatter),
      createSeries('humidityPct', t('deviceMetrics.humidity'), t('deviceMetrics.percentUnit')),
    ];
  }
  return [
    createSeries('rpm', t('deviceControls.speed'), t('deviceMetrics.rpmUnit')),
    createSeries('powerW', t('deviceMetrics.power'), t('deviceMetrics.powerUnit')),
  ];
}

interface ReadingChartsProps {
  type: DeviceType;
  range: ChartRange;
  readings: Reading[];
}

function ReadingCharts({ type, range, readings }: ReadingChartsProps): ReactElement {
  const [mainSeries, optionalSeries] = useReadingSeries(type, readings);
  const hasOptionalValues = optionalSeries.points.some(({ value }) => value !== null);
  return (
    <View className="gap-6">
      <TimeSeriesChart range={range} series={mainSeries} />
      {hasOptionalValues && <TimeSeriesChart range={range} series={optionalSeries} />}
    </View>
  );
}

export function ReadingsSection({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<ChartRange>('24h');
  const readingsQuery = useReadings(device.id, range);
  return (
    <>
      <SectionLabel label={t('devices.history')} />
      <ChartRangeControl value={range} onChange={setRange} />
      <QueryState query={readingsQuery} skeleton={<ChartSkeleton />}>
        {(readings) => <ReadingCharts type={device.type} range={range} readings={readings} />}
      </QueryState>
    </>
  );
}
