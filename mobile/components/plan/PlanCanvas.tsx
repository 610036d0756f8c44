import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { Button } from '@/components/common/Button';
import { colors } from '@/theme/tokens';
import { calculateLabelVisibility, getMarkerSize, type PlacedDevice } from './markerLayout';
import { PlanImage } from './PlanImage';
import { PlanMarker } from './PlanMarker';
import { usePlanGestures, type PlanGestureOptions } from './usePlanGestures';

const VIEWPORT_STYLE: ViewStyle = { flex: 1, overflow: 'hidden', backgroundColor: colors.surface };

// The image and the markers are centered and then moved by transforms. A right-to-left layout mirrors neither.
const LAYER_STYLE: ViewStyle = { flex: 1, alignItems: 'center', justifyContent: 'center' };

/** Returns a handler with a stable identity, so that a new `onTap` does not render every marker. */
function useMarkerActivation(onTap: PlanGestureOptions['onTap']): (device: PlacedDevice) => void {
  const onTapRef = useRef(onTap);
  useEffect(() => {
    onTapRef.current = onTap;
  });
  return useCallback(({ id, posX, posY }) => onTapRef.current({ posX, posY }, id), []);
}

interface PlanCanvasProps extends PlanGestureOptions {
  planImageUrl: string;
  devices: PlacedDevice[];
  selectedIds?: string[];
}

export function PlanCanvas({
  planImageUrl,
  devices,
  selectedIds = [],
  ...gestureOptions
}: PlanCanvasProps): ReactElement {
  const { viewport, drag, onTap } = gestureOptions;
  const { viewRef, layout, scale, offset, settledScale, handleLayout } = viewport;
  const { t } = useTranslation();
  const [failedImageUrl, setFailedImageUrl] = useState<string | null>(null);
  const markers = devices.map(({ id, posX, posY }) => ({ deviceId: id, posX, posY }));
  const gesture = usePlanGestures(gestureOptions, markers);
  const panStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get().x }, { translateY: offset.get().y }],
  }));
  const labelVisibility = useMemo(
    () => calculateLabelVisibility(devices, layout.plan, settledScale),
    [devices, layout.plan, settledScale],
  );
  const activateMarker = useMarkerActivation(onTap);
  // The markers mount in an interruptible render after the screen, which 200 of them would otherwise delay.
  const mountedDevices = useDeferredValue(true, false) ? devices : [];
  const hasImageFailed = failedImageUrl === planImageUrl;

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View ref={viewRef} testID="plan-viewport" onLayout={handleLayout} style={VIEWPORT_STYLE}>
          <Animated.View style={[LAYER_STYLE, panStyle]}>
            {!hasImageFailed && (
              <PlanImage
                key={planImageUrl}
                planImageUrl={planImageUrl}
                size={layout.plan}
                scale={scale}
                onError={() => setFailedImageUrl(planImageUrl)}
              />
            )}
            {mountedDevices.map((device, index) => (
              <PlanMarker
                key={device.id}
                device={device}
                size={getMarkerSize(devices.length)}
                planSize={layout.plan}
                scale={scale}
                hasLabel={labelVisibility[index] === true}
                isSelected={selectedIds.includes(device.id)}
                isDragged={device.id === drag?.deviceId}
                onActivate={activateMarker}
              />
            ))}
          </Animated.View>
        </View>
      </GestureDetector>
      {hasImageFailed && (
        <View className="absolute top-2 self-center">
          <Button
            compact
            variant="outline"
            icon="refresh"
            label={t('plan.reloadImage')}
            onPress={() => setFailedImageUrl(null)}
          />
        </View>
      )}
    </>
  );
}
