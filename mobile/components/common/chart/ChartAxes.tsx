import type { ChartRange } from '@fanstead/domain/schemas/common';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import type { ColorToken } from '@/theme/tokens';
import { AppText } from '../AppText';
import { PLOT_HEIGHT, type ChartLine } from './chartLayout';
import { getTimeFraction, type TimeAxis } from './timeAxis';
import { SECTION_COUNT } from './valueAxis';

const LABEL_HEIGHT = 17;
const TIME_LABEL_WIDTH = 72;

/** From the top grid line to the bottom one. */
const GRID_LINE_INDEXES = Array.from({ length: SECTION_COUNT + 1 }, (_, index) => SECTION_COUNT - index);

/** The plot leaves no room for font scaling. The legend repeats the extremes in scalable text. */
function AxisLabel({ text, color }: { text: string; color: ColorToken }): ReactElement {
  return (
    <AppText variant="caption" color={color} allowFontScaling={false} numberOfLines={1}>
      {text}
    </AppText>
  );
}

export function GridLines(): ReactElement {
  return (
    <View className="h-full justify-between">
      {GRID_LINE_INDEXES.map((index) => (
        <View key={index} className={`h-px ${index === 0 ? 'bg-disabled' : 'bg-divider'}`} />
      ))}
    </View>
  );
}

interface ValueLabelsProps {
  line: ChartLine;
  color: ColorToken;
  className: string;
}

export function ValueLabels({ line: { axis, fractionDigits }, color, className }: ValueLabelsProps): ReactElement {
  const { formatNumber } = useFormatter();
  return (
    <View
      className={`justify-between ${className}`}
      style={{ height: PLOT_HEIGHT + LABEL_HEIGHT, marginTop: -LABEL_HEIGHT / 2 }}
    >
      {GRID_LINE_INDEXES.map((index) => (
        <AxisLabel key={index} text={formatNumber(axis.start + index * axis.step, fractionDigits)} color={color} />
      ))}
    </View>
  );
}

interface TimeLabelsProps {
  range: ChartRange;
  timeAxis: TimeAxis;
  width: number;
}

export function TimeLabels({ range, timeAxis, width }: TimeLabelsProps): ReactElement {
  const { formatTime, formatDate } = useFormatter();
  return (
    <View className="h-6">
      {timeAxis.tickTimesMs.map((timeMs) => (
        <View
          key={timeMs}
          className="absolute items-center gap-0.5"
          style={{ left: getTimeFraction(timeAxis, timeMs) * width - TIME_LABEL_WIDTH / 2, width: TIME_LABEL_WIDTH }}
        >
          <View className="h-1 w-px bg-disabled" />
          <AxisLabel text={range === '24h' ? formatTime(timeMs) : formatDate(timeMs)} color="muted" />
        </View>
      ))}
    </View>
  );
}
