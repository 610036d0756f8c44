import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { colors } from '@/theme/tokens';
import { TONE_COLORS, type Tone } from '@/theme/tones';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useAnnouncement } from './useAnnouncement';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  info: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

interface NoticeProps {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message: string;
  /** Actions or details, below the message. */
  children?: ReactNode;
}

export function Notice({
  tone = 'neutral',
  icon = TONE_ICONS[tone],
  title,
  message,
  children,
}: NoticeProps): ReactElement {
  const { foreground, background } = TONE_COLORS[tone];
  const isAlert = tone === 'danger';
  useAnnouncement(isAlert ? (title ?? message) : null);
  return (
    <View className="gap-3 rounded-card p-3" style={{ backgroundColor: colors[background] }}>
      <View accessible role={isAlert ? 'alert' : undefined} className="flex-row gap-2.5">
        <Icon name={icon} size={20} color={foreground} />
        <View className="flex-1 gap-0.5">
          {!!title && <AppText variant="label">{title}</AppText>}
          <AppText variant="small">{message}</AppText>
        </View>
      </View>
      {children}
    </View>
  );
}
