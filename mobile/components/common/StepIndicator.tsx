import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFormatter } from '@/hooks/useFormatter';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

function StepCircle({ index, currentIndex }: { index: number; currentIndex: number }): ReactElement {
  const { formatNumber } = useFormatter();
  const circleClassName = 'h-9 w-9 items-center justify-center rounded-full border-2';
  if (index < currentIndex) {
    return (
      <View className={`${circleClassName} border-accentActive bg-accentSoft`}>
        <Icon name="checkmark" size={20} color="accentStrong" />
      </View>
    );
  }
  const isCurrent = index === currentIndex;
  return (
    <View className={`${circleClassName} ${isCurrent ? 'border-accentStrong bg-accentStrong' : 'border-divider'}`}>
      <AppText variant="strong" color={isCurrent ? 'inverse' : 'muted'} allowFontScaling={false}>
        {formatNumber(index + 1)}
      </AppText>
    </View>
  );
}

interface StepIndicatorProps {
  labels: readonly string[];
  currentIndex: number;
  onSelect?: (index: number) => void;
}

export function StepIndicator({ labels, currentIndex, onSelect }: StepIndicatorProps): ReactElement {
  return (
    <View className="gap-1">
      <View role="tablist" className="flex-row items-center justify-center">
        {labels.map((label, index) => (
          <Fragment key={label}>
            {index > 0 && (
              <View className={`h-0.5 max-w-14 flex-1 ${index <= currentIndex ? 'bg-accentActive' : 'bg-divider'}`} />
            )}
            <Touchable
              role="tab"
              accessibilityLabel={label}
              aria-selected={index === currentIndex}
              disabled={!onSelect}
              onPress={() => onSelect?.(index)}
              className="h-touch w-touch items-center justify-center"
            >
              <StepCircle index={index} currentIndex={currentIndex} />
            </Touchable>
          </Fragment>
        ))}
      </View>
      <AppText role="heading" variant="strong" centered>
        {labels[currentIndex]}
      </AppText>
    </View>
  );
}
