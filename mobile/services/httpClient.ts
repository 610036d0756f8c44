import { STATUS_BY_ERROR_CODE, type ErrorBody } from '@fanstead/domain/errors';
import { SECOND_MS } from '@fanstead/domain/time';
import { AxiosError, create as createAxios, type AxiosRequestConfig } from 'axios';
import { ApiError } from './apiError';
import type { ServerClock } from './serverClock';

export const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;

export type HttpRequest = Omit<AxiosRequestConfig, 'baseURL' | 'signal' | 'timeout'> & { timeoutMs?: number };

/** Resolves to the response body, or rejects with an `ApiError`. */
export type SendRequest = <T>(request: HttpRequest) => Promise<T>;

function convertToApiError({ code, message, response }: AxiosError<Partial<ErrorBody> | null>): ApiError {
  if (response === undefined)
    return new ApiError(code === AxiosError.ERR_CANCELED ? 'timeout' : 'networkError', message);
  const body = response.data;
  if (body?.code !== undefined && body.code in STATUS_BY_ERROR_CODE) {
    return new ApiError(body.code, body.message ?? message, body.params);
  }
  // A reverse proxy answers with its own page.
  if (response.status === STATUS_BY_ERROR_CODE.payloadTooLarge) return new ApiError('payloadTooLarge', message);
  return new ApiError(response.status >= 500 ? 'serviceUnavailable' : 'unexpectedResponse', message);
}

export function createHttpClient(getServerUrl: () => string | null, serverClock: ServerClock): SendRequest {
  const axios = createAxios();

  return async function sendRequest<T>({ timeoutMs = REQUEST_TIMEOUT_MS, ...request }: HttpRequest): Promise<T> {
    const baseURL = getServerUrl();
    if (baseURL === null) throw new ApiError('unexpectedResponse', 'serverUrl is not set');
    const startedAtMs = Date.now();
    // Android reports the expiry of axios's own `timeout` as a network error.
    const abortController = new AbortController();
    const timer = setTimeout(() => abortController.abort(), timeoutMs);
    const response = await axios
      .request<T>({ ...request, baseURL, signal: abortController.signal })
      .catch((error: AxiosError<ErrorBody>) => {
        throw convertToApiError(error);
      })
      .finally(() => clearTimeout(timer));
    const serverTimeMs = Number(response.headers['x-server-time']);
    // A Wi-Fi login page or another web server also answers with status 200.
    if (Number.isNaN(serverTimeMs)) throw new ApiError('unexpectedResponse', `${request.url} sent no X-Server-Time`);
    serverClock.updateOffset(serverTimeMs, Date.now() - startedAtMs);
    return response.data;
  };
}
