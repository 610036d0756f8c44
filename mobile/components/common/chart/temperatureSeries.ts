import { convertFromCelsius } from '@fanstead/domain/units';
import type { Formatter } from '@/i18n/formatter';
import type { ChartSeries } from './chartSeries';

/** Returns the temperatures of `records` in the user's unit. */
export function createTemperatureSeries(
  label: string,
  records: readonly { ts: string; tempC: number | null }[],
  { tempUnit, tempUnitLabel }: Formatter,
): ChartSeries {
  const points = records.map(({ ts, tempC }) => ({
    ts,
    value: tempC === null ? null : convertFromCelsius(tempC, tempUnit),
  }));
  return { label, unit: tempUnitLabel, fractionDigits: 1, points };
}
