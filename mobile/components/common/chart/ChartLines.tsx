import type { ReactElement } from 'react';
import { I18nManager, View } from 'react-native';
import { LineChart, type lineDataItem } from 'react-native-gifted-charts';
import { colors } from '@/theme/tokens';
import { PLOT_HEIGHT, type ChartLine } from './chartLayout';
import { getAxisFraction } from './valueAxis';

/** Each line is scaled to 0..100, so that two units and negative values share one quadrant. */
const MAX_SCALED_VALUE = 100;

/** `LineChart` draws `maxValue` this far below its top when `yAxisExtraHeight` is one point more. */
const TOP_INSET = 10;

function createDataItems({ values, axis, color }: ChartLine): lineDataItem[] {
  return values.map((value, index) => {
    const hasNeighbor = (values[index - 1] ?? values[index + 1] ?? null) !== null;
    return {
      value: value === null ? undefined : getAxisFraction(axis, value) * MAX_SCALED_VALUE,
      // A value between two gaps has no line segment, so it is drawn as a dot.
      hideDataPoint: value === null || hasNeighbor,
      dataPointColor: colors[color],
      // Without it, the chart mounts an empty Text for each of up to 300 points.
      labelComponent: () => null,
    };
  });
}

export function ChartLines({ lines, width }: { lines: ChartLine[]; width: number }): ReactElement | null {
  const [firstLine, secondLine] = lines;
  if (!firstLine) return null;
  // LineChart mirrors its lines under I18nManager.isRTL, whatever its parent's direction. A second mirroring undoes that.
  const transform = [{ scaleX: I18nManager.isRTL ? -1 : 1 }];
  return (
    <View className="absolute" style={{ top: -TOP_INSET, width, transform }}>
      <LineChart
        data={createDataItems(firstLine)}
        color1={colors[firstLine.color]}
        data2={secondLine && createDataItems(secondLine)}
        color2={secondLine && colors[secondLine.color]}
        interpolateMissingValues={false}
        maxValue={MAX_SCALED_VALUE}
        areaChart1
        startFillColor1={colors.accent}
        endFillColor1={colors.accent}
        startOpacity1={0.25}
        endOpacity1={0.02}
        thickness={1.75}
        dataPointsRadius={2}
        overflowBottom={2}
        width={width}
        height={PLOT_HEIGHT}
        spacing={width / firstLine.values.length}
        initialSpacing={0}
        endSpacing={0}
        hideAxesAndRules
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={TOP_INSET + 1}
        animationDuration={0}
        disableScroll
      />
    </View>
  );
}
