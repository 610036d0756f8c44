import type { ChartRange } from './schemas/common';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './time';

/** The duration of each chart range and the interval between its points (at most 300). */
export const CHART_RANGES: Record<ChartRange, { durationMs: number; intervalMs: number }> = {
  '24h': { durationMs: DAY_MS, intervalMs: 5 * MINUTE_MS },
  '7d': { durationMs: 7 * DAY_MS, intervalMs: HOUR_MS },
  '30d': { durationMs: 30 * DAY_MS, intervalMs: 3 * HOUR_MS },
};

export interface ChartWindow {
  startMs: number;
  /** A multiple of 5 minutes. Intervals are aligned to the Unix epoch. */
  intervalMs: number;
}

/** Returns the window of whole intervals that covers `range` up to `nowMs`. */
export function getChartWindow(range: ChartRange, nowMs: number): ChartWindow {
  const { durationMs, intervalMs } = CHART_RANGES[range];
  return { startMs: Math.floor(nowMs / intervalMs) * intervalMs - durationMs, intervalMs };
}
