import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { colors } from '@/theme/tokens';
import { AppText } from '../AppText';
import { PLOT_HEIGHT, type ChartLine } from './chartLayout';
import type { TimeAxis } from './timeAxis';
import { getAxisFraction } from './valueAxis';

const MARKER_SIZE = 12;

interface ChartCursorProps {
  lines: ChartLine[];
  timeAxis: TimeAxis;
  width: number;
}

function Marker({ line, index, x }: { line: ChartLine; index: number; x: number }): ReactElement | null {
  const value = line.values[index] ?? null;
  if (value === null) return null;
  return (
    <View
      className="absolute rounded-full border-2 border-page"
      style={{
        left: x - MARKER_SIZE / 2,
        bottom: getAxisFraction(line.axis, value) * PLOT_HEIGHT - MARKER_SIZE / 2,
        width: MARKER_SIZE,
        height: MARKER_SIZE,
        backgroundColor: colors[line.color],
      }}
    />
  );
}

function Readout({ lines, timeAxis, width, index }: ChartCursorProps & { index: number }): ReactElement {
  const { formatDateTime, formatNumber } = useFormatter();
  const fraction = index / timeAxis.intervalCount;
  return (
    <>
      <View className="absolute h-full w-px bg-primary" style={{ left: fraction * width }} />
      {lines.map((line) => (
        <Marker key={line.label} line={line} index={index} x={fraction * width} />
      ))}
      {/* The tooltip is above the plot, clear of the finger. The two spacers keep it within the plot's width. */}
      <View className="absolute w-full flex-row" style={{ bottom: PLOT_HEIGHT }}>
        <View style={{ flexGrow: fraction }} />
        <View className="rounded-badge bg-tabBar px-3 py-1.5">
          <AppText variant="caption" color="darkMuted" centered>
            {formatDateTime(timeAxis.startMs + index * timeAxis.intervalMs)}
          </AppText>
          {lines.map(({ label, values, fractionDigits, unit }) => (
            <AppText key={label} variant="label" color="inverse" centered>
              {formatNumber(values[index] ?? null, fractionDigits)} {unit}
            </AppText>
          ))}
        </View>
        <View style={{ flexGrow: 1 - fraction }} />
      </View>
    </>
  );
}

/** Covers the plot and shows the time and the values under the finger. */
export function ChartCursor(props: ChartCursorProps): ReactElement {
  const { intervalCount } = props.timeAxis;
  const [index, setIndex] = useState<number | null>(null);

  function selectInterval({ nativeEvent }: GestureResponderEvent): void {
    const nearestIndex = Math.round((nativeEvent.locationX / props.width) * intervalCount);
    setIndex(Math.max(0, Math.min(nearestIndex, intervalCount - 1)));
  }

  return (
    <View
      pointerEvents="box-only"
      onStartShouldSetResponder={() => true}
      onResponderGrant={selectInterval}
      onResponderMove={selectInterval}
      onResponderRelease={() => setIndex(null)}
      onResponderTerminate={() => setIndex(null)}
      style={StyleSheet.absoluteFill}
    >
      {index !== null && <Readout {...props} index={index} />}
    </View>
  );
}
