import type { Session } from '@fanstead/domain/schemas/auth';
import { createApiClient, requestBody, type ApiClient } from '@fanstead/server/testing/apiClient';
import { DEMO_PASSWORD, formatDemoEmail, type DemoLogin } from './demoLogins';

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
