import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import type { IllustrationProps } from '@/components/illustrations/RoundIllustration';
import { AppText } from './AppText';
import { Button } from './Button';

interface EmptyStateProps {
  illustration: ComponentType<IllustrationProps>;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void; disabled?: boolean };
}

export function EmptyState({ illustration: Illustration, title, message, action }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-5 px-gutter py-6">
      <Illustration />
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
