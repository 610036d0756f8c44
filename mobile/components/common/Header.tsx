import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { useIsNarrowWindow } from './useIsNarrowWindow';

interface HeaderProps {
  title?: string;
  subtitle?: string;
  action?: ReactNode;
  onBack?: () => void;
  dark: boolean;
}

export function Header({ title, subtitle, action, onBack, dark }: HeaderProps): ReactElement | null {
  const { t } = useTranslation();
  const titleVariant = useIsNarrowWindow() ? 'strong' : 'heading';
  if (!title && !action && !onBack) return null;
  const color = dark ? 'inverse' : 'ink';
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 py-2">
      <View className="w-touch">
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            color={color}
            background={dark ? 'darkCard' : 'surface'}
            onPress={onBack}
          />
        )}
      </View>
      <View className="flex-1">
        {!!title && (
          <AppText role="heading" variant={titleVariant} color={color} centered numberOfLines={2}>
            {title}
          </AppText>
        )}
        {!!subtitle && (
          <AppText variant="caption" color={dark ? 'darkMuted' : 'muted'} centered numberOfLines={1}>
            {subtitle}
          </AppText>
        )}
      </View>
      <View className="min-w-touch flex-row justify-end gap-2">{action}</View>
    </View>
  );
}
