import type { Device } from '@fanstead/domain/schemas/device';
import type { FanGroup } from '@fanstead/domain/schemas/group';
import { useBarnDevices } from '@/components/barns/useBarnDevices';

export function useGroupFans({ barnId, fanIds }: FanGroup): Device[] {
  return useBarnDevices(barnId).filter(({ id }) => fanIds.includes(id));
}
