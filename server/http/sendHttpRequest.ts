import { once } from 'node:events';
import http from 'node:http';
import type { IncomingMessage } from 'node:http';
import https from 'node:https';

interface HttpRequestOptions {
  method: 'GET' | 'POST';
  /** Serialized JSON. */
  jsonBody?: string;
  timeoutMs: number;
}

/**
 * Sends a request to a configured URL, and rejects unless the status is 2xx. Unlike `fetch`, it accepts
 * `user:password@` in `url`, and no error message contains the URL, which can hold a token.
 */
export async function sendHttpRequest(url: string, { method, jsonBody, timeoutMs }: HttpRequestOptions): Promise<void> {
  const client = new URL(url).protocol === 'https:' ? https : http;
  const headers = jsonBody === undefined ? {} : { 'Content-Type': 'application/json' };
  const request = client.request(url, { method, headers, agent: false, signal: AbortSignal.timeout(timeoutMs) });
  const [response] = (await once(request.end(jsonBody), 'response')) as [IncomingMessage];
  response.destroy();
  const status = response.statusCode ?? 0;
  if (status < 200 || status > 299) throw new Error(`expected a 2xx status, received ${status}`);
}
