import type { CompanyRequest } from '@fanstead/domain/schemas/company';
import { SECOND_MS } from '@fanstead/domain/time';
import { useMutation, useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { changeAlarmMail, updateCompany } from '@/services/companyApi';
import { useApi } from './useApi';
import { useApiMutation } from './useApiMutation';
import { useSession } from './useSession';

const REFRESH_INTERVAL_MS = 15 * SECOND_MS;

/** Keeps the result of `useMemberships` current. The socket sends no alarms of the user's other companies. */
export function useMembershipPolling(): UseQueryResult<null> {
  const { refreshMemberships } = useSession();
  return useQuery({
    queryKey: ['memberships'],
    queryFn: () => refreshMemberships().then(() => null),
    refetchOnMount: 'always',
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}

export function useUpdateCompany(): UseMutationResult<void, Error, CompanyRequest> {
  const { refreshMemberships } = useSession();
  // The timezone defines the day of the dashboard's energy figure.
  return useApiMutation(['dashboard'], (api, request) => updateCompany(api, request).then(refreshMemberships));
}

export function useChangeAlarmMail(): UseMutationResult<void, Error, boolean> {
  const api = useApi();
  const { refreshMemberships } = useSession();
  return useMutation({ mutationFn: (isEnabled) => changeAlarmMail(api, isEnabled).then(refreshMemberships) });
}
