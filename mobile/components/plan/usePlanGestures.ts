import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  convertToPoint,
  convertToPosition,
  findMarkerAt,
  getDropPosition,
  panProjection,
  zoomProjection,
  type MarkerPosition,
  type Point,
  type Position,
} from './planGeometry';
import type { MarkerDrag } from './useMarkerDrag';
import type { PlanViewport } from './usePlanViewport';

/** In points. A longer movement is a pan, a drag or a scroll of the page. */
const MAX_TAP_DISTANCE = 10;

export interface PlanGestureOptions {
  viewport: PlanViewport;
  /** false leaves one-finger movements to the scrolling page around the plan. */
  isPanEnabled: boolean;
  /** Makes the markers draggable. */
  drag?: MarkerDrag;
  /** `deviceId` is that of the marker under the finger, if there is one. */
  onTap: (position: Position, deviceId: string | null) => void;
}

interface TouchedMarker {
  deviceId: string;
  /** From the finger to the marker's center, so that the marker does not jump when the drag starts. */
  offset: Point;
}

export function usePlanGestures(options: PlanGestureOptions, markers: MarkerPosition[]): ComposedGesture {
  const { viewport, isPanEnabled, drag, onTap } = options;
  const { scale, offset, getProjection, setSettledScale } = viewport;
  const touchedMarker = useSharedValue<TouchedMarker | null>(null);

  // Gesture test ids are global, and the barn's plan stays mounted below the editor.
  const testIdPrefix = drag ? 'editor' : 'plan';

  const pinch = Gesture.Pinch()
    .withTestId(`${testIdPrefix}-pinch`)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const projection = zoomProjection(getProjection(), scaleChange, { x: focalX, y: focalY });
      scale.set(projection.scale);
      offset.set(projection.offset);
    })
    .onEnd(() => scheduleOnRN(setSettledScale, scale.get()));

  const pan = Gesture.Pan()
    .withTestId(`${testIdPrefix}-pan`)
    .enabled(isPanEnabled)
    .averageTouches(true)
    .onBegin(({ x, y }) => {
      const marker = drag && findMarkerAt(getProjection(), markers, { x, y });
      if (!marker) return;
      const center = convertToPoint(getProjection(), marker);
      drag.point.set(center);
      touchedMarker.set({ deviceId: marker.deviceId, offset: { x: center.x - x, y: center.y - y } });
    })
    .onStart(({ numberOfPointers }) => {
      const marker = touchedMarker.get();
      if (drag && marker && numberOfPointers === 1) scheduleOnRN(drag.startDrag, marker.deviceId);
    })
    .onChange(({ x, y, changeX, changeY, numberOfPointers }) => {
      const marker = touchedMarker.get();
      if (!drag || !marker) {
        offset.set(panProjection(getProjection(), { x: changeX, y: changeY }).offset);
      } else if (numberOfPointers === 1) {
        drag.point.set({ x: x + marker.offset.x, y: y + marker.offset.y });
      } else {
        // The first finger of a pinch landed on a marker.
        touchedMarker.set(null);
        scheduleOnRN(drag.endDrag);
      }
    })
    .onEnd((_event, isCompleted) => {
      const marker = touchedMarker.get();
      if (!drag || !marker) return;
      if (isCompleted)
        scheduleOnRN(drag.dropDevice, marker.deviceId, getDropPosition(getProjection(), drag.point.get()));
      scheduleOnRN(drag.endDrag);
    })
    .onFinalize(() => touchedMarker.set(null));

  const tap = Gesture.Tap()
    .withTestId(`${testIdPrefix}-tap`)
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(({ x, y }) => {
      const marker = findMarkerAt(getProjection(), markers, { x, y });
      scheduleOnRN(onTap, convertToPosition(getProjection(), { x, y }), marker?.deviceId ?? null);
    });

  return Gesture.Race(Gesture.Simultaneous(pinch, pan), tap);
}
