import type { Device } from '@fanstead/domain/schemas/device';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { AppText } from '@/components/common/AppText';
import { DeviceSymbol } from '@/components/devices/DeviceSymbol';
import type { Point, Size } from './planGeometry';

interface DraggedMarkerProps {
  device: Device;
  point: SharedValue<Point>;
  viewportSize: Size;
}

/** Follows the finger above the viewport. Its ring and name are large enough to show around a fingertip. */
export function DraggedMarker({ device, point, viewportSize: { width, height } }: DraggedMarkerProps): ReactElement {
  const positionStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: point.get().x - width / 2 }, { translateY: point.get().y - height / 2 }],
  }));
  return (
    <View pointerEvents="none" className="absolute inset-0 items-center justify-center">
      <Animated.View style={positionStyle}>
        <View className="h-20 w-20 items-center justify-center rounded-full border-2 border-accentStrong">
          <DeviceSymbol device={device} />
          <View className="absolute bottom-full w-64 items-center pb-2">
            <View className="rounded-badge bg-primary px-2 py-1">
              <AppText variant="tag" color="inverse" numberOfLines={1}>
                {device.name}
              </AppText>
            </View>
          </View>
        </View>
      </Animated.View>
    </View>
  );
}
