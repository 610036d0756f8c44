import { useState } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';
import { usePlatform } from '@/hooks/usePlatform';
import type { Point, Position } from './planGeometry';

export interface MarkerDrag {
  /** null while nothing is dragged. */
  deviceId: string | null;
  /** The center of the dragged marker. Gestures set it on the UI thread. */
  point: SharedValue<Point>;
  startDrag: (deviceId: string) => void;
  /** A null `position` is a drop on the tray. */
  dropDevice: (deviceId: string, position: Position | null) => void;
  endDrag: () => void;
}

/** The state of a drag that starts on the plan or in the tray. */
export function useMarkerDrag(dropDevice: MarkerDrag['dropDevice']): MarkerDrag {
  const { playHaptic } = usePlatform();
  const [deviceId, setDeviceId] = useState<string | null>(null);
  const point = useSharedValue<Point>({ x: 0, y: 0 });

  function startDrag(draggedDeviceId: string): void {
    playHaptic('selection');
    setDeviceId(draggedDeviceId);
  }

  return { deviceId, point, startDrag, dropDevice, endDrag: () => setDeviceId(null) };
}
