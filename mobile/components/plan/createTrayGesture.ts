import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { measure } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { getDropPosition } from './planGeometry';
import type { MarkerDrag } from './useMarkerDrag';
import type { PlanViewport } from './usePlanViewport';

/** In points. An upward movement starts the drag, and a sideways one scrolls the tray. */
const ACTIVATION_DISTANCE = 8;

/** Creates the gesture that drags an unplaced device from the tray onto the plan. */
export function createTrayGesture(deviceId: string, viewport: PlanViewport, drag: MarkerDrag): PanGesture {
  const { viewRef, getProjection } = viewport;
  const { point, startDrag, dropDevice, endDrag } = drag;

  function moveMarker({ absoluteX, absoluteY }: { absoluteX: number; absoluteY: number }): void {
    'worklet';
    const frame = measure(viewRef);
    if (frame) point.set({ x: absoluteX - frame.pageX, y: absoluteY - frame.pageY });
  }

  return Gesture.Pan()
    .activeOffsetY(-ACTIVATION_DISTANCE)
    .failOffsetX([-2 * ACTIVATION_DISTANCE, 2 * ACTIVATION_DISTANCE])
    .onStart((event) => {
      moveMarker(event);
      scheduleOnRN(startDrag, deviceId);
    })
    .onChange(moveMarker)
    .onEnd((_event, isCompleted) => {
      const position = getDropPosition(getProjection(), point.get());
      if (isCompleted && position) scheduleOnRN(dropDevice, deviceId, position);
      scheduleOnRN(endDrag);
    });
}
