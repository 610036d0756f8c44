import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { AppText } from './AppText';
import { Card } from './Card';
import { Touchable } from './Touchable';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface ListCardProps {
  /** Omitted beside an `action` in a narrow window, where the texts need its width. */
  picture: ReactNode;
  title: string;
  subtitle?: string;
  /** One or more badges, below the subtitle. */
  badge?: ReactNode;
  /** Static content at the end of the row, inside the pressable area. */
  trailing?: ReactNode;
  /** A control of its own. It is outside the pressable area, so that screen readers reach it. */
  action?: ReactNode;
  onPress?: () => void;
  /** Content below the row. */
  children?: ReactNode;
}

export function ListCard(props: ListCardProps): ReactElement {
  const { picture, title, subtitle, badge, trailing, action, onPress, children } = props;
  const isNarrowWindow = useIsNarrowWindow();
  const summaryClassName = `flex-1 flex-row items-center gap-3 py-4 ps-4 ${action ? 'pe-2' : 'pe-4'}`;
  const summary = (
    <>
      {!(isNarrowWindow && action) && picture}
      <View className="flex-1">
        <AppText variant="strong">{title}</AppText>
        {!!subtitle && (
          <AppText variant="small" color="muted">
            {subtitle}
          </AppText>
        )}
        {!!badge && <View className="mt-1.5 flex-row flex-wrap items-center gap-1.5">{badge}</View>}
      </View>
      {trailing}
    </>
  );
  return (
    <Card padded={false}>
      <View className="flex-row items-center">
        {onPress ? (
          <Touchable onPress={() => onPress()} className={summaryClassName}>
            {summary}
          </Touchable>
        ) : (
          <View accessible className={summaryClassName}>
            {summary}
          </View>
        )}
        {!!action && <View className="pe-4">{action}</View>}
      </View>
      {!!children && <View className="gap-3 px-4 pb-4">{children}</View>}
    </Card>
  );
}
