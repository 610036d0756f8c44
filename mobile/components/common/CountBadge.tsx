import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { AppText } from './AppText';

const MAX_DISPLAYED_COUNT = 99;

/** Overlaps the top end corner of its parent. Renders nothing for a count of 0. */
export function CountBadge({ count }: { count: number }): ReactElement | null {
  const { formatNumber } = useFormatter();
  if (count === 0) return null;
  const countText = formatNumber(Math.min(count, MAX_DISPLAYED_COUNT));
  return (
    <View className="absolute -end-1 -top-1 h-5 min-w-5 items-center justify-center rounded-full border border-page bg-danger px-1">
      <AppText variant="tag" color="inverse" allowFontScaling={false} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${countText}+` : countText}
      </AppText>
    </View>
  );
}
