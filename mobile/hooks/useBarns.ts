import type { Barn } from '@fanstead/domain/schemas/barn';
import { SECOND_MS } from '@fanstead/domain/time';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchBarns } from '@/services/farmApi';
import { useApi } from './useApi';

/** The climate figures of a barn change without an event. */
const REFETCH_INTERVAL_MS = 30 * SECOND_MS;

export function useBarns(): UseQueryResult<Barn[]> {
  const api = useApi();
  return useQuery({ queryKey: ['barns'], queryFn: () => fetchBarns(api), refetchInterval: REFETCH_INTERVAL_MS });
}
