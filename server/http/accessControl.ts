import { DomainError } from '@fanstead/domain/errors';
import type { Permission } from '@fanstead/domain/permissions';
import { idSchema } from '@fanstead/domain/schemas/common';
import type { ServerDependencies } from '../context';
import { assertPermission, authenticateCaller } from '../features/auth/caller';
import type { Caller } from '../features/auth/caller';
import type { HttpServer } from './httpServer';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** `public` needs no token, `signedIn` needs a token but no company, the others need a role in the company. */
    permission?: 'public' | 'signedIn' | Permission;
  }

  interface FastifyRequest {
    /** Set on every route that is not `public`. */
    caller: Caller;
    /** The verified `X-Company-Id`. Set on every route that is neither `public` nor `signedIn`. */
    companyId: string;
  }
}

/** Checks the token, the membership and the role before a request body is read. */
export function registerAccessControl(app: HttpServer, dependencies: ServerDependencies): void {
  app.decorateRequest('caller');
  app.decorateRequest('companyId', '');

  app.addHook('onRoute', (route) => {
    if (!route.config?.permission) throw new Error(`route ${route.method} ${route.url} has no config.permission`);
  });

  app.addHook('onRequest', async (request) => {
    const { permission } = request.routeOptions.config;
    // Only the not-found handler has no permission.
    if (permission === undefined || permission === 'public') return;

    const accessToken = request.headers.authorization?.replace(/^Bearer +/i, '') ?? '';
    const companyId = idSchema.safeParse(request.headers['x-company-id']).data ?? null;
    request.caller = await authenticateCaller(dependencies, accessToken, companyId);
    if (permission === 'signedIn') return;

    if (companyId === null) {
      throw new DomainError('invalidRequest', 'header X-Company-Id must be a UUID', { field: 'X-Company-Id' });
    }
    assertPermission(request.caller, permission);
    request.companyId = companyId;
  });
}
