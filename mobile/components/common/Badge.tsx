import type { ReactElement } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme/tokens';
import { TONE_COLORS, type Tone } from '@/theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  // The outer row keeps the badge at its content width in a parent that stretches its children.
  return (
    <View className="max-w-full flex-row">
      <View
        className="shrink flex-row items-center gap-1 rounded-badge px-2 py-1"
        style={{ backgroundColor: colors[background] }}
      >
        {icon && <Icon name={icon} size={13} color={foreground} />}
        <AppText variant="tag" color={foreground} className="shrink">
          {label}
        </AppText>
      </View>
    </View>
  );
}
