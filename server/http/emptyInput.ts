import type { FastifyRequest } from 'fastify';

export function omitEmptyParameters(query: unknown): Record<string, unknown> {
  return Object.fromEntries(Object.entries(query ?? {}).filter(([, value]) => value !== ''));
}

/** Many HTTP clients send `Content-Type` without a body, and `name=` for an unset parameter. Both count as absent. */
export async function removeEmptyInput(request: FastifyRequest): Promise<void> {
  const { headers } = request.raw;
  const hasBody = headers['transfer-encoding'] !== undefined || Number(headers['content-length']) > 0;
  if (!hasBody) delete headers['content-type'];
  request.query = omitEmptyParameters(request.query);
}
