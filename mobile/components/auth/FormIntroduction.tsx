import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { useIsShortWindow } from '@/components/common/useIsShortWindow';

const COMPACT_ILLUSTRATION_SIZE = 120;

interface FormIntroductionProps {
  illustration: ComponentType<{ size?: number }>;
  title: string;
  message?: string;
}

export function FormIntroduction({ illustration: Illustration, title, message }: FormIntroductionProps): ReactElement {
  const isShortWindow = useIsShortWindow();
  return (
    <View className="gap-1">
      <View className="items-center">
        <Illustration size={isShortWindow ? COMPACT_ILLUSTRATION_SIZE : undefined} />
      </View>
      <AppText role="heading" variant="title" centered className="mt-2">
        {title}
      </AppText>
      {!!message && (
        <AppText color="muted" centered>
          {message}
        </AppText>
      )}
    </View>
  );
}
