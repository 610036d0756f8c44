import type { FanGroup } from '@fanstead/domain/schemas/group';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchGroups } from '@/services/groupsApi';
import { useApi } from './useApi';

export function useFanGroups(): UseQueryResult<FanGroup[]> {
  const api = useApi();
  return useQuery({ queryKey: ['groups'], queryFn: () => fetchGroups(api) });
}
