import type { Dashboard, DashboardQuery } from '@fanstead/domain/schemas/dashboard';
import type { ApiClient } from './apiClient';

export function fetchDashboard(api: ApiClient, query: DashboardQuery): Promise<Dashboard> {
  return api.get('/dashboard', query);
}
