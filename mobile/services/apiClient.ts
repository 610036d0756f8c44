import { MINUTE_MS } from '@fanstead/domain/time';
import { selectScopeKey } from '@/store/sessionSlice';
import type { AppStore } from '@/store/store';
import { ApiError, hasErrorCode } from './apiError';
import type { HttpRequest, SendRequest } from './httpClient';
import type { SettingsService } from './settingsService';
import type { TokenManager } from './tokenManager';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** Each request resolves to the response body or rejects with an `ApiError`. */
export interface ApiClient {
  /** Parameters that are null or undefined are left out. */
  get: <T>(path: string, params?: object) => Promise<T>;
  post: <T>(path: string, body?: unknown) => Promise<T>;
  put: <T>(path: string, body?: unknown) => Promise<T>;
  patch: <T>(path: string, body?: unknown) => Promise<T>;
  delete: <T>(path: string) => Promise<T>;
  upload: <T>(path: string, formData: FormData, onProgress: (fraction: number) => void) => Promise<T>;
  createImageSource: (path: string) => { uri: string; headers: Record<string, string> };
}

export interface ApiClientDependencies {
  store: AppStore;
  settings: Pick<SettingsService, 'getServerUrl'>;
  tokens: TokenManager;
  sendRequest: SendRequest;
}

/**
 * Creates a client for the current user and company. After a sign-out or a company switch it sends
 * no request and delivers no response, so one company's data cannot reach the screens of another.
 */
export function createApiClient({ store, settings, tokens, sendRequest }: ApiClientDependencies): ApiClient {
  const scopeKey = selectScopeKey(store.getState());
  const { activeCompanyId } = store.getState().session;

  function assertScopeIsActive(): void {
    if (selectScopeKey(store.getState()) !== scopeKey) throw new ApiError('canceled', `Scope ${scopeKey} has ended`);
  }

  function createHeaders(): Record<string, string> {
    const accessToken = tokens.getAccessToken();
    return {
      ...(accessToken !== null && { Authorization: `Bearer ${accessToken}` }),
      ...(activeCompanyId !== null && { 'X-Company-Id': activeCompanyId }),
    };
  }

  async function sendInScope<T>(request: HttpRequest): Promise<T> {
    assertScopeIsActive();
    return sendRequest<T>({ ...request, headers: { ...request.headers, ...createHeaders() } }).finally(
      assertScopeIsActive,
    );
  }

  async function sendAuthenticated<T>(request: HttpRequest): Promise<T> {
    const accessToken = tokens.getAccessToken();
    try {
      return await sendInScope(request);
    } catch (error) {
      if (!hasErrorCode(error, 'unauthenticated')) throw error;
      // The server did not execute the rejected request, so repeating it is safe for commands too.
      await tokens.refreshAccessToken(accessToken);
      return sendInScope(request);
    }
  }

  return {
    get: (url, params) => sendAuthenticated({ method: 'GET', url, params }),
    // Without a body, axios would declare the content type of an HTML form.
    post: (url, data = {}) => sendAuthenticated({ method: 'POST', url, data }),
    put: (url, data = {}) => sendAuthenticated({ method: 'PUT', url, data }),
    patch: (url, data = {}) => sendAuthenticated({ method: 'PATCH', url, data }),
    delete: (url) => sendAuthenticated({ method: 'DELETE', url }),
    upload: (url, data, onProgress) =>
      sendAuthenticated({
        method: 'POST',
        url,
        data,
        headers: { 'Content-Type': 'multipart/form-data' },
        timeoutMs: UPLOAD_TIMEOUT_MS,
        onUploadProgress: ({ progress = 0 }) => onProgress(progress),
      }),
    createImageSource: (path) => ({ uri: `${settings.getServerUrl()}${path}`, headers: createHeaders() }),
  };
}
