import type { TimeAxis } from './timeAxis';
import { createValueAxis, type ValueAxis } from './valueAxis';

export interface ChartSeries {
  label: string;
  unit: string;
  /** The precision of the values in the legend and under the finger. */
  fractionDigits: number;
  /** In the display unit. An interval without a point, or with a null value, is drawn as a gap. */
  points: readonly { ts: string; value: number | null }[];
  startsAtZero?: boolean;
}

export interface PlottedSeries extends ChartSeries {
  /** One element for each interval of the time axis. */
  values: (number | null)[];
  minimum: number;
  maximum: number;
  axis: ValueAxis;
}

/** Returns null for a series that has no value on `timeAxis`. */
export function plotSeries(series: ChartSeries, timeAxis: TimeAxis): PlottedSeries | null {
  const values = new Array<number | null>(timeAxis.intervalCount).fill(null);
  for (const { ts, value } of series.points) {
    const index = Math.floor((Date.parse(ts) - timeAxis.startMs) / timeAxis.intervalMs);
    if (index >= 0 && index < values.length) values[index] = value;
  }
  const presentValues = values.filter((value): value is number => Number.isFinite(value));
  if (presentValues.length === 0) return null;

  const minimum = Math.min(...presentValues);
  const maximum = Math.max(...presentValues);
  const axis = createValueAxis(series.startsAtZero ? 0 : minimum, maximum, series.fractionDigits);
  return { ...series, values, minimum, maximum, axis };
}
