import { CHART_RANGES } from '@fanstead/domain/chartRanges';
import type { ChartRange } from '@fanstead/domain/schemas/common';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useActiveMembership } from '@/hooks/useSession';
import { selectServerTimeMs } from '@/store/clockSlice';
import { useAppSelector } from '@/store/hooks';
import type { ColorToken } from '@/theme/tokens';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { GridLines, TimeLabels, ValueLabels } from './ChartAxes';
import { ChartCursor } from './ChartCursor';
import { PLOT_HEIGHT, type ChartLine } from './chartLayout';
import { ChartLegend } from './ChartLegend';
import { ChartLines } from './ChartLines';
import { plotSeries, type ChartSeries } from './chartSeries';
import { createTimeAxis, type TimeAxis } from './timeAxis';

/** Renders the caller once per interval of the range, not on each tick of the clock. */
function useTimeAxis(range: ChartRange): TimeAxis {
  const { timezone } = useActiveMembership();
  const { intervalMs } = CHART_RANGES[range];
  const intervalStartMs = useAppSelector((state) => Math.floor(selectServerTimeMs(state) / intervalMs) * intervalMs);
  return createTimeAxis(range, intervalStartMs, timezone);
}

function createLine(series: ChartSeries | undefined, color: ColorToken, timeAxis: TimeAxis): ChartLine | null {
  const plottedSeries = series && plotSeries(series, timeAxis);
  return plottedSeries ? { ...plottedSeries, color } : null;
}

function EmptyChart({ label }: { label: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible className="min-h-36 items-center justify-center gap-1 rounded-card bg-surface p-4">
      <Icon name="analytics-outline" size={32} color="muted" />
      <AppText variant="label" centered>
        {label}
      </AppText>
      <AppText variant="small" color="muted" centered>
        {t('chart.empty')}
      </AppText>
    </View>
  );
}

interface TimeSeriesChartProps {
  range: ChartRange;
  series: ChartSeries;
  /** Drawn against its own axis, on the right. */
  secondarySeries?: ChartSeries;
}

/** A line chart of the `range` that ends now, with its legend. */
export function TimeSeriesChart({ range, series, secondarySeries }: TimeSeriesChartProps): ReactElement {
  const timeAxis = useTimeAxis(range);
  const [plotWidth, setPlotWidth] = useState(0);
  const lines = [createLine(series, 'accentStrong', timeAxis), createLine(secondarySeries, 'info', timeAxis)].filter(
    (line) => line !== null,
  );
  const [firstLine, secondLine] = lines;
  if (!firstLine) return <EmptyChart label={series.label} />;

  return (
    <View className="gap-1">
      {lines.map((line) => (
        <ChartLegend key={line.label} line={line} />
      ))}
      {/* Time runs from left to right in every language. */}
      <View aria-hidden className="mt-4 flex-row gap-2" style={{ direction: 'ltr' }}>
        <ValueLabels line={firstLine} color={secondLine ? firstLine.color : 'muted'} className="min-w-5 items-end" />
        <View className="flex-1" onLayout={({ nativeEvent }) => setPlotWidth(nativeEvent.layout.width)}>
          <View style={{ height: PLOT_HEIGHT }}>
            <GridLines />
            {plotWidth > 0 && <ChartLines key={range} lines={lines} width={plotWidth} />}
            <ChartCursor lines={lines} timeAxis={timeAxis} width={plotWidth} />
          </View>
          <TimeLabels range={range} timeAxis={timeAxis} width={plotWidth} />
        </View>
        {secondLine && <ValueLabels line={secondLine} color={secondLine.color} className="items-start" />}
      </View>
    </View>
  );
}
