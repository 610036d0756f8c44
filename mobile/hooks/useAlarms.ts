import { sortByPriority } from '@fanstead/domain/alarms/alarmPriority';
import type { Alarm } from '@fanstead/domain/schemas/alarm';
import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { acknowledgeAlarms, fetchActiveAlarms, fetchClearedAlarms, FIRST_CLEARED_CURSOR } from '@/services/alarmsApi';
import type { AlarmFilter } from '@/services/alarmsApi';
import { useApi } from './useApi';

function matchesFilter(alarm: Alarm, { kind, barnId }: AlarmFilter): boolean {
  return (!kind || alarm.kind === kind) && (!barnId || alarm.barnId === barnId);
}

/** Returns the alarms that have not cleared, the most urgent first. Every filter reads the same cached list. */
export function useActiveAlarms(filter: AlarmFilter = {}): UseQueryResult<Alarm[]> {
  const api = useApi();
  return useQuery({
    queryKey: ['alarms'],
    queryFn: () => fetchActiveAlarms(api),
    select: (alarms) => sortByPriority(alarms.filter((alarm) => matchesFilter(alarm, filter))),
  });
}

export function useActiveAlarmCount(): number {
  return useActiveAlarms().data?.length ?? 0;
}

export function useClearedAlarms(filter: AlarmFilter): UseInfiniteQueryResult<Alarm[]> {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: ['alarms', filter],
    queryFn: ({ pageParam }) => fetchClearedAlarms(api, filter, pageParam),
    initialPageParam: FIRST_CLEARED_CURSOR,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.alarms),
  });
}

/** The mutation's variable is the list of alarm ids. */
export function useAcknowledgeAlarms(): UseMutationResult<void, Error, string[]> {
  const api = useApi();
  return useMutation({ mutationFn: (alarmIds) => acknowledgeAlarms(api, alarmIds), meta: { invalidates: ['alarms'] } });
}
