import type { Device } from '@fanstead/domain/schemas/device';
import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { usePlatform } from '@/hooks/usePlatform';
import { selectPlacedDevices } from './markerLayout';
import { PlanCanvas } from './PlanCanvas';
import type { Position } from './planGeometry';
import type { PlanViewport } from './usePlanViewport';

interface LivePlanProps {
  floorId: string;
  planImageUrl: string;
  /** The devices of the barn. */
  devices: Device[];
  viewport: PlanViewport;
  isPanEnabled: boolean;
}

/** The plan outside edit mode: a tap on a marker opens its device. */
export function LivePlan({ floorId, devices, ...canvasProps }: LivePlanProps): ReactElement {
  const navigation = useNavigation();
  const { playHaptic } = usePlatform();
  const placedDevices = useMemo(() => selectPlacedDevices(devices, floorId), [devices, floorId]);

  function openDevice(_position: Position, deviceId: string | null): void {
    if (deviceId === null) return;
    playHaptic('selection');
    navigation.navigate('DeviceDetail', { deviceId });
  }

  return <PlanCanvas {...canvasProps} devices={placedDevices} onTap={openDevice} />;
}
