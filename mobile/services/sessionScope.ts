import type { QueryClient } from '@tanstack/react-query';
import { createApiClient, type ApiClient } from './apiClient';
import type { AppServices } from './appServices';
import { createQueryClient } from './query/queryClient';
import { createPersistOptions } from './query/queryPersistence';

/** The services of one user in one company. A sign-in, a sign-out and a company switch each replace them. */
export interface SessionScope extends AppServices {
  api: ApiClient;
  queryClient: QueryClient;
  persistOptions: ReturnType<typeof createPersistOptions>;
}

export function createSessionScope(services: AppServices): SessionScope {
  return {
    ...services,
    api: createApiClient(services),
    queryClient: createQueryClient(services),
    persistOptions: createPersistOptions(services.platform.storage, services.store),
  };
}
