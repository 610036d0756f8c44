import type { DiscoveredDevice } from '@fanstead/domain/schemas/deviceSetup';
import { SECOND_MS } from '@fanstead/domain/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/hooks/useApi';
import { fetchDiscoveredDevices } from '@/services/deviceSetupApi';

/** The last values change without an event. They let the installer tell which entry is which device. */
const REFETCH_INTERVAL_MS = 5 * SECOND_MS;

export function useDiscoveredDevices(): UseQueryResult<DiscoveredDevice[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['discovered-devices'],
    queryFn: () => fetchDiscoveredDevices(api),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
