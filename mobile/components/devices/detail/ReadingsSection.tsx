import type { ChartRange } from '@fanstead/domain/schemas/common';
import type { Device } from '@fanstead/domain/schemas/device';
import type { Reading } from '@fanstead/domain/schemas/reading';
import { convertFromCelsius } from '@fanstead/domain/units';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TimeSeriesChart } from '@/components/common/chart/TimeSeriesChart';
import { ChartRangeControl } from '@/components/common/ChartRangeControl';
import { QueryState } from '@/components/common/QueryState';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useFormatter } from '@/hooks/useFormatter';
import { ChartSkeleton } from '@/skeletons/ChartSkeleton';
import { useReadings } from './deviceQueries';

interface ReadingsChartProps {
  range: ChartRange;
  readings: Reading[];
}

function FanChart({ range, readings }: ReadingsChartProps): ReactElement {
  const { t } = useTranslation();
  return (
    <TimeSeriesChart
      range={range}
      series={{
        label: t('deviceControls.speed'),
        unit: t('deviceMetrics.rpmUnit'),
        fractionDigits: 0,
        startsAtZero: true,
        points: readings.map(({ ts, rpm }) => ({ ts, value: rpm })),
      }}
      secondarySeries={{
        label: t('deviceMetrics.power'),
        unit: t('deviceMetrics.powerUnit'),
        fractionDigits: 0,
        startsAtZero: true,
        points: readings.map(({ ts, powerW }) => ({ ts, value: powerW })),
      }}
    />
  );
}

function SensorChart({ range, readings }: ReadingsChartProps): ReactElement {
  const { t } = useTranslation();
  const { tempUnit, tempUnitLabel } = useFormatter();
  return (
    <TimeSeriesChart
      range={range}
      series={{
        label: t('deviceMetrics.temperature'),
        unit: tempUnitLabel,
        fractionDigits: 1,
        points: readings.map(({ ts, tempC }) => ({
          ts,
          value: tempC === null ? null : convertFromCelsius(tempC, tempUnit),
        })),
      }}
      secondarySeries={{
        label: t('deviceMetrics.humidity'),
        unit: '%',
        fractionDigits: 0,
        points: readings.map(({ ts, humidityPct }) => ({ ts, value: humidityPct })),
      }}
    />
  );
}

export function ReadingsSection({ device }: { device: Device }): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState<ChartRange>('24h');
  const readingsQuery = useReadings(device.id, range);
  const ReadingsChart = device.type === 'sensor' ? SensorChart : FanChart;
  return (
    <>
      <SectionLabel label={t('devices.history')} />
      <ChartRangeControl value={range} onChange={setRange} />
      <QueryState query={readingsQuery} skeleton={<ChartSkeleton />}>
        {(readings) => <ReadingsChart range={range} readings={readings} />}
      </QueryState>
    </>
  );
}
