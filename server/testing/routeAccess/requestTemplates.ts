import type { ApiClient, ApiResponse } from '../apiClient';
import { createPlanUpload } from './populatedCompany';
import { ROUTE_EXPECTATIONS } from './routeExpectations';

export const PLACEHOLDER_PATTERN = /(?<=["/=]):([a-zA-Z]+)(?=["/?&])/g;

interface RouteRequest {
  url: string;
  body?: unknown;
}

/** Returns each example request of `route` as JSON text that still contains its placeholders. */
export function getRequestTemplates(route: string): string[] {
  const { bodies = [undefined], query } = ROUTE_EXPECTATIONS[route]!;
  const path = route.split(' ')[1];
  return bodies.map((body) => JSON.stringify({ url: query ? `${path}?${query}` : path, body }));
}

/** Inserts the ids of `records`, except for the placeholders whose offset is a key of `idsByOffset`. */
export function fillRequestTemplate(
  template: string,
  records: Record<string, { id: string }>,
  idsByOffset: Record<number, string> = {},
): RouteRequest {
  return JSON.parse(
    template.replace(PLACEHOLDER_PATTERN, (_match, name, offset) => idsByOffset[offset] ?? records[name]!.id),
  );
}

export function sendRouteRequest(api: ApiClient, route: string, { url, body }: RouteRequest): Promise<ApiResponse> {
  const method = route.split(' ')[0]!;
  return api.request(method, url, body ?? (route === 'POST /floors/:floor/plan' ? createPlanUpload() : undefined));
}
