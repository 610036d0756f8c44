import { isOverridden } from '@fanstead/domain/devices/deviceState';
import type { Device } from '@fanstead/domain/schemas/device';
import { selectServerTimeMs } from '@/store/clockSlice';
import { useAppSelector } from '@/store/hooks';

/** Returns true while a manual command pauses an active program. A lock takes precedence, because it never expires. */
export function useHasManualOverride(device: Device): boolean {
  const isProgramControlled = device.activeProgram !== null && device.maintenanceLock === null;
  return useAppSelector((state) => isProgramControlled && isOverridden(device, selectServerTimeMs(state)));
}
