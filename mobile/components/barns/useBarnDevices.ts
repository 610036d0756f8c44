import type { Device } from '@fanstead/domain/schemas/device';
import { useMemo } from 'react';
import { useDevices } from '@/hooks/useDevices';

/** Returns an empty list until the devices are loaded. */
export function useBarnDevices(barnId: string | null): Device[] {
  const { data: devices } = useDevices();
  return useMemo(() => devices?.filter((device) => device.barnId === barnId) ?? [], [devices, barnId]);
}
