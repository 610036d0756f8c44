import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme/tokens';
import { TONE_COLORS, type Tone } from '@/theme/tones';
import { AppText } from './AppText';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { useIsNarrowWindow } from './useIsNarrowWindow';

const ACCENT_COLORS = { foreground: 'accentStrong', background: 'accentSoft' } as const;
const VALUE_VARIANTS = { regular: 'heading', large: 'title' } as const;
const NARROW_VALUE_VARIANTS = { regular: 'strong', large: 'heading' } as const;

interface MetricCardProps {
  icon: IconName;
  label: string;
  value: string;
  caption?: string;
  /** Colors the icon and the caption. */
  tone?: Tone;
  /** Greys a stale value. */
  muted?: boolean;
  /** A larger value, for a row of two cards. */
  large?: boolean;
  onPress?: () => void;
}

/** Shares the width of a `flex-row gap-3` parent with its siblings. */
export function MetricCard({
  icon,
  label,
  value,
  caption,
  tone,
  muted,
  large,
  onPress,
}: MetricCardProps): ReactElement {
  const valueVariants = useIsNarrowWindow() ? NARROW_VALUE_VARIANTS : VALUE_VARIANTS;
  const freshColors = tone ? TONE_COLORS[tone] : ACCENT_COLORS;
  const { foreground, background } = muted ? TONE_COLORS.neutral : freshColors;
  return (
    <Card
      accessibilityLabel={[label, value, caption].filter(Boolean).join(', ')}
      onPress={onPress}
      padded={false}
      className="flex-1 items-center px-1 py-3"
    >
      <View
        className="mb-1.5 h-9 w-9 items-center justify-center rounded-full"
        style={{ backgroundColor: colors[background] }}
      >
        <Icon name={icon} size={20} color={foreground} />
      </View>
      <AppText
        variant={large ? valueVariants.large : valueVariants.regular}
        color={muted ? 'muted' : 'ink'}
        centered
        adjustsFontSizeToFit
        numberOfLines={1}
      >
        {value}
      </AppText>
      <AppText variant="caption" color="muted" centered>
        {label}
      </AppText>
      {!!caption && (
        <AppText variant="tag" color={tone ? foreground : 'muted'} centered>
          {caption}
        </AppText>
      )}
    </Card>
  );
}
