import type { ChartRange } from '@fanstead/domain/schemas/common';
import type { Dashboard } from '@fanstead/domain/schemas/dashboard';
import { SECOND_MS } from '@fanstead/domain/time';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/hooks/useApi';
import { fetchDashboard } from '@/services/dashboardApi';

/** The energy and the charts change without an event. */
const REFETCH_INTERVAL_MS = 15 * SECOND_MS;

export const DEFAULT_RANGE: ChartRange = '24h';

export function useDashboard(barnId: string | undefined, range = DEFAULT_RANGE): UseQueryResult<Dashboard> {
  const api = useApi();
  return useQuery({
    queryKey: ['dashboard', { barnId, range }],
    queryFn: () => fetchDashboard(api, { barnId, range }),
    refetchInterval: REFETCH_INTERVAL_MS,
    // The tab stays mounted behind other screens, where polling would only use mobile data.
    enabled: useIsFocused(),
  });
}
