import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { useDeviceAgeText } from '@/components/devices/DeviceAge';
import { DeviceSymbol } from '@/components/devices/DeviceSymbol';
import { useLiveValue } from '@/components/devices/useLiveValue';
import { useDeviceStatus } from '@/hooks/useDeviceState';
import { MARKER_SIZE, type PlacedDevice } from './markerLayout';
import type { Size } from './planGeometry';

const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];
const LABEL_STYLE: TextStyle = { fontSize: 10, lineHeight: 13 };
const MAX_LABEL_FONT_SCALE = 1.3;

function LabelText({ text, isStale }: { text: string; isStale: boolean }): ReactElement {
  return (
    <AppText
      variant="tag"
      color={isStale ? 'muted' : 'ink'}
      centered
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
      style={LABEL_STYLE}
    >
      {text}
    </AppText>
  );
}

function AgeText({ device }: { device: PlacedDevice }): ReactElement {
  return <LabelText text={useDeviceAgeText(device)} isStale />;
}

interface PlanMarkerProps {
  device: PlacedDevice;
  size: number;
  planSize: Size;
  scale: SharedValue<number>;
  hasLabel: boolean;
  isSelected: boolean;
  isDragged: boolean;
  /** For screen readers. A finger's tap is resolved by the plan's gesture. */
  onActivate: (device: PlacedDevice) => void;
}

/** It selects the state of its own device, so a state event renders no other marker. A zoom moves it but keeps its size. */
export const PlanMarker = memo(function PlanMarker(props: PlanMarkerProps): ReactElement {
  const { device, size, planSize, scale, hasLabel, isSelected, isDragged, onActivate } = props;
  const { t } = useTranslation();
  const status = useDeviceStatus(device);
  const { text, isStale } = useLiveValue(device);
  const offsetX = (device.posX - 0.5) * planSize.width;
  const offsetY = (device.posY - 0.5) * planSize.height;
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offsetX * scale.get() }, { translateY: offsetY * scale.get() }],
  }));
  const isOnTop = isSelected || status === 'fault' || status === 'offline';
  const lockText = device.maintenanceLock && t('maintenanceLock.badge');

  return (
    <Animated.View
      style={[{ position: 'absolute', zIndex: isOnTop ? 1 : 0, opacity: isDragged ? 0.3 : 1 }, positionStyle]}
    >
      <View
        accessible
        role="button"
        accessibilityLabel={[device.name, t(`deviceStatuses.${status}`), text, lockText].filter(Boolean).join(', ')}
        aria-selected={isSelected}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={() => onActivate(device)}
        className="items-center"
      >
        {isSelected && <View className="absolute -inset-2 rounded-full border-2 border-accentStrong bg-accentSoft" />}
        {/* The compact markers of a crowded plan do not rotate: each rotation is an update in every frame. */}
        <DeviceSymbol device={device} size={size} animated={size === MARKER_SIZE} />
        {hasLabel && (
          <View pointerEvents="none" className="absolute top-full w-28 items-center">
            <View className="rounded-badge border border-divider bg-page px-1">
              <LabelText text={text} isStale={isStale} />
              {isStale && <AgeText device={device} />}
            </View>
          </View>
        )}
      </View>
    </Animated.View>
  );
});
