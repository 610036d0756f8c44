import type { Invitation, Member } from '@fanstead/domain/schemas/member';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fetchInvitations, fetchMembers } from '@/services/companyApi';
import { useApi } from './useApi';

export function useMembers(): UseQueryResult<Member[]> {
  const api = useApi();
  return useQuery({ queryKey: ['members'], queryFn: () => fetchMembers(api) });
}

export function useInvitations(): UseQueryResult<Invitation[]> {
  const api = useApi();
  return useQuery({ queryKey: ['invitations'], queryFn: () => fetchInvitations(api) });
}
