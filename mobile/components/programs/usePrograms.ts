import type { Program } from '@fanstead/domain/schemas/program';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useApi } from '@/hooks/useApi';
import { fetchPrograms } from '@/services/programsApi';

export function usePrograms(): UseQueryResult<Program[]> {
  const api = useApi();
  return useQuery({ queryKey: ['programs'], queryFn: () => fetchPrograms(api) });
}
