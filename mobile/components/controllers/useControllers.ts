import type { Controller } from '@fanstead/domain/schemas/controller';
import { SECOND_MS } from '@fanstead/domain/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/hooks/useApi';
import { fetchControllers } from '@/services/controllersApi';

/** An event announces each change of the connection state, but not a rejected message. */
const REFETCH_INTERVAL_MS = 10 * SECOND_MS;

export function useControllers(): UseQueryResult<Controller[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['controllers'],
    queryFn: () => fetchControllers(api),
    refetchInterval: REFETCH_INTERVAL_MS,
  });
}
