import { chartRangeSchema, type ChartRange } from '@fanstead/domain/schemas/common';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from './SegmentedControl';

interface ChartRangeControlProps {
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function ChartRangeControl({ value, onChange }: ChartRangeControlProps): ReactElement {
  const { t } = useTranslation();
  const options = chartRangeSchema.options.map((range) => ({ value: range, label: t(`chart.ranges.${range}`) }));
  return <SegmentedControl options={options} value={value} onChange={onChange} />;
}
