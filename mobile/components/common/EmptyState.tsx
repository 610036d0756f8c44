import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { IllustrationProps } from '@/components/illustrations/RoundIllustration';
import { AppText } from './AppText';
import { Button } from './Button';
import { useIsShortWindow } from './useIsShortWindow';

const COMPACT_ILLUSTRATION_SIZE = 112;

interface EmptyStateProps {
  illustration: ComponentType<IllustrationProps>;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void; disabled?: boolean; variant?: 'link' };
}

export function EmptyState({ illustration: Illustration, title, message, action }: EmptyStateProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View className={`grow items-center justify-center px-gutter ${isShortWindow ? 'gap-3' : 'gap-5 py-6'}`}>
      <Illustration size={isShortWindow ? COMPACT_ILLUSTRATION_SIZE : undefined} />
      <View className="gap-1 self-stretch">
        {!!title && (
          <AppText role="heading" variant="heading" centered>
            {title}
          </AppText>
        )}
        <AppText color="muted" centered>
          {message}
        </AppText>
      </View>
      {action && <Button {...action} className="min-w-48 max-w-full" />}
    </View>
  );
}
