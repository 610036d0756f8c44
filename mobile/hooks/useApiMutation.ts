import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { ApiClient } from '@/services/apiClient';
import type { QueryName } from '@/services/query/queryClient';
import { useApi } from './useApi';
import { useIsMounted } from './useIsMounted';

/**
 * A mutation that refetches the queries in `invalidates` and whose error the caller shows inline.
 * If the user has left the screen by then, the error is shown as a toast.
 */
export function useApiMutation<Result, Variables = void>(
  invalidates: QueryName[],
  sendRequest: (api: ApiClient, variables: Variables) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const api = useApi();
  const isMounted = useIsMounted();
  return useMutation({
    mutationFn: (variables) => sendRequest(api, variables),
    meta: { invalidates, showsErrorInline: isMounted },
  });
}
