import type { ApiClient } from '@/services/apiClient';
import { useSessionScope } from './useSessionScope';

export function useApi(): ApiClient {
  return useSessionScope().api;
}
