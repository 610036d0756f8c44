import type { Session } from '@fanstead/domain/schemas/auth';
import { createApiClient, type ApiClient } from '@fanstead/server/testing/apiClient';
import { DEMO_PASSWORD, formatDemoEmail, type DemoLogin } from './demoLogins';

/** Resolves to the response body. Rejects on an error status. */
export async function requestBody<T>(api: ApiClient, method: string, path: string, body?: unknown): Promise<T> {
  const response = await api.request(method, path, body);
  if (response.status >= 400)
    throw new Error(`${method} ${path} answered ${response.status}: ${response.body.message}`);
  return response.body;
}

export function signInAs(httpUrl: string, login: DemoLogin): Promise<Session> {
  const credentials = { email: formatDemoEmail(login), password: DEMO_PASSWORD };
  return requestBody(createApiClient({ httpUrl }), 'POST', '/auth/login', credentials);
}

export function createCompanyApi(httpUrl: string, { accessToken }: Session, companyId: string): ApiClient {
  return createApiClient({ httpUrl }, async () => ({
    Authorization: `Bearer ${accessToken}`,
    'X-Company-Id': companyId,
  }));
}
