import type { Collection } from '@fanstead/domain/schemas/events';
import { SECOND_MS } from '@fanstead/domain/time';
import { MutationCache, QueryCache, QueryClient, type QueryKey } from '@tanstack/react-query';
import { translateError } from '@/i18n/translateError';
import { hasErrorCode } from '../apiError';
import type { AppServices } from '../appServices';
import { showToast } from '../toast';

/** The first element of every query key. */
export type QueryName = Collection | 'alarms' | 'dashboard' | 'readings' | 'commands';

declare module '@tanstack/react-query' {
  interface Register {
    mutationMeta: {
      /** These queries are refetched before the mutation resolves. */
      invalidates?: QueryName[];
      /** Returns true if the screen shows the error itself, so that no toast appears. */
      showsErrorInline?: () => boolean;
    };
  }
}

/** Refetches the matching queries. A request in flight is discarded, because it may predate the change. */
export async function reloadQueries(queryClient: QueryClient, queryKey: QueryKey = []): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

export function createQueryClient({ i18n, session }: AppServices): QueryClient {
  function refreshRoleIfRefused(error: Error): void {
    // After a failure, the next reconnect refreshes the memberships.
    if (hasErrorCode(error, 'forbidden', 'notMember')) session.refreshMemberships().catch(() => undefined);
  }

  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      // Data is kept for offline use. A failed query is repeated by the user or after a reconnect.
      queries: { networkMode: 'always', retry: false, staleTime: 30 * SECOND_MS, gcTime: Infinity },
      // In the default network mode, a command that was issued offline would be queued and sent later.
      mutations: { networkMode: 'always', retry: false, gcTime: 0 },
    },
    queryCache: new QueryCache({ onError: refreshRoleIfRefused }),
    mutationCache: new MutationCache({
      onSuccess: (_data, _variables, _context, { meta }) =>
        Promise.all((meta?.invalidates ?? []).map((name) => reloadQueries(queryClient, [name]))),
      onError: (error, _variables, _context, { meta }) => {
        refreshRoleIfRefused(error);
        if (meta?.showsErrorInline?.() || hasErrorCode(error, 'canceled')) return;
        showToast('error', translateError(i18n.t, error));
      },
    }),
  });
  return queryClient;
}
