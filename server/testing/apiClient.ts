import type { TestServer } from './testServer';

export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a Buffer for another content type. */
  body: ReturnType<typeof JSON.parse>;
}

export interface ApiClient {
  request(method: string, path: string, body?: unknown): Promise<ApiResponse>;
  get(path: string): Promise<ApiResponse>;
  post(path: string, body?: unknown): Promise<ApiResponse>;
  put(path: string, body: unknown): Promise<ApiResponse>;
  patch(path: string, body: unknown): Promise<ApiResponse>;
  delete(path: string): Promise<ApiResponse>;
}

/** Creates an HTTP client that sends a body as JSON, or as multipart when it is a FormData. */
export function createApiClient(
  { httpUrl }: Pick<TestServer, 'httpUrl'>,
  getHeaders: () => Promise<Record<string, string>> = async () => ({}),
): ApiClient {
  async function sendRequest(method: string, path: string, body?: unknown): Promise<ApiResponse> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(httpUrl + path, {
      method,
      headers: { ...(isJson && { 'Content-Type': 'application/json' }), ...(await getHeaders()) },
      body: isJson ? JSON.stringify(body) : body,
    });
    const hasJson = response.headers.get('Content-Type')?.startsWith('application/json');
    const responseBody = hasJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: responseBody };
  }

  return {
    request: sendRequest,
    get: (path) => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: (path) => sendRequest('DELETE', path),
  };
}

/** Resolves to the response body. Rejects on an error status. */
export async function requestBody<T>(api: ApiClient, method: string, path: string, body?: unknown): Promise<T> {
  const { status, body: responseBody } = await api.request(method, path, body);
  if (status >= 400) throw new Error(`${method} ${path} answered ${status}: ${responseBody.message}`);
  return responseBody;
}
