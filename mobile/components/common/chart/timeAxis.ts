import { CHART_RANGES, getChartWindow } from '@fanstead/domain/chartRanges';
import type { ChartRange } from '@fanstead/domain/schemas/common';
import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

/** The ticks of each range: local wall-clock hours on days that are counted back from the last one. */
const TICK_CANDIDATES: Record<ChartRange, { dayOffsets: number[]; hours: number[] }> = {
  '24h': { dayOffsets: [1, 0], hours: [0, 6, 12, 18] },
  '7d': { dayOffsets: [6, 4, 2, 0], hours: [0] },
  '30d': { dayOffsets: [26, 18, 10, 2], hours: [0] },
};

export interface TimeAxis {
  startMs: number;
  intervalMs: number;
  intervalCount: number;
  tickTimesMs: number[];
}

/** Returns the axis whose last interval contains `nowMs`. */
export function createTimeAxis(range: ChartRange, nowMs: number, timezone: string): TimeAxis {
  const { durationMs, intervalMs } = CHART_RANGES[range];
  const { dayOffsets, hours } = TICK_CANDIDATES[range];
  const { startMs } = getChartWindow(range, nowMs);
  const tickTimesMs = dayOffsets
    .map((dayOffset) => moment(nowMs).tz(timezone).subtract(dayOffset, 'days').startOf('day'))
    .flatMap((day) => hours.map((hour) => day.clone().hour(hour).valueOf()))
    .filter((timeMs) => timeMs >= startMs && timeMs <= nowMs);
  return { startMs, intervalMs, intervalCount: durationMs / intervalMs + 1, tickTimesMs };
}

/** Returns 0 for the start of the axis and 1 for the end of its last interval. */
export function getTimeFraction({ startMs, intervalMs, intervalCount }: TimeAxis, timeMs: number): number {
  return (timeMs - startMs) / (intervalMs * intervalCount);
}
