import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { colors } from '@/theme/tokens';
import { AppText } from '../AppText';
import type { ChartLine } from './chartLayout';

/** Names a line with its extremes and unit. It is also the text alternative of the plot for screen readers. */
export function ChartLegend({ line }: { line: ChartLine }): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const minimum = formatNumber(line.minimum, line.fractionDigits);
  const maximum = formatNumber(line.maximum, line.fractionDigits);
  return (
    <View accessible className="flex-row flex-wrap items-center gap-x-2">
      <View className="h-1 w-4 rounded-full" style={{ backgroundColor: colors[line.color] }} />
      <AppText variant="label" className="grow">
        {line.label}
      </AppText>
      <AppText variant="small" color="muted">
        {minimum === maximum ? `${maximum} ${line.unit}` : t('chart.valueRange', { minimum, maximum, unit: line.unit })}
      </AppText>
    </View>
  );
}
