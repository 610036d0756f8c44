import type { Floor } from '@fanstead/domain/schemas/barn';
import { useMemo, useState } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';
import {
  useAnimatedRef,
  useSharedValue,
  withTiming,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';
import {
  calculatePlanLayout,
  MIN_SCALE,
  zoomProjection,
  type PlanLayout,
  type PlanProjection,
  type Point,
  type Size,
} from './planGeometry';

const ZOOM_ANIMATION = { duration: 180 };

export interface PlanViewport {
  viewRef: AnimatedRef<View>;
  layout: PlanLayout;
  /** Separate from `offset`, so that a pan updates one view instead of every marker. */
  scale: SharedValue<number>;
  offset: SharedValue<Point>;
  /** The scale after the last zoom. React does not render during a gesture. */
  settledScale: number;
  setSettledScale: (scale: number) => void;
  /** A worklet. */
  getProjection: () => PlanProjection;
  handleLayout: (event: LayoutChangeEvent) => void;
  zoomByFactor: (factor: number) => void;
}

/** Holds the size, zoom and pan of one floor's plan. */
export function usePlanViewport({ planImageUrl, widthPx, heightPx }: Floor): PlanViewport {
  const viewRef = useAnimatedRef<View>();
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const [settledScale, setSettledScale] = useState(MIN_SCALE);
  const scale = useSharedValue(MIN_SCALE);
  const offset = useSharedValue<Point>({ x: 0, y: 0 });
  const aspectRatio = planImageUrl === null ? 1 : widthPx / heightPx;
  const layout = useMemo(() => calculatePlanLayout(size, aspectRatio), [size, aspectRatio]);

  function getProjection(): PlanProjection {
    'worklet';
    return { ...layout, scale: scale.get(), offset: offset.get() };
  }

  function zoomByFactor(factor: number): void {
    const projection = zoomProjection(getProjection(), factor, { x: size.width / 2, y: size.height / 2 });
    scale.set(withTiming(projection.scale, ZOOM_ANIMATION));
    offset.set(withTiming({ ...projection.offset }, ZOOM_ANIMATION));
    setSettledScale(projection.scale);
  }

  return {
    viewRef,
    layout,
    scale,
    offset,
    settledScale,
    setSettledScale,
    getProjection,
    handleLayout: ({ nativeEvent }) => setSize({ width: nativeEvent.layout.width, height: nativeEvent.layout.height }),
    zoomByFactor,
  };
}
