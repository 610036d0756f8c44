import { loginRequestSchema, refreshRequestSchema, sessionSchema } from '@fanstead/domain/schemas/auth';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { NO_CONTENT_RESPONSE } from '../../http/noContentResponse';
import { getIpAddress, limitFailures } from './rateLimits';
import type { RateLimits } from './rateLimits';
import { refreshSession, signIn, signOut } from './sessionService';
import { findUserByEmail } from './userRepository';

export function registerSessionRoutes(app: HttpServer, context: ServerContext, rateLimits: RateLimits): void {
  app.post(
    '/auth/login',
    {
      config: { permission: 'public' },
      schema: { summary: 'Sign in', body: loginRequestSchema, response: { 200: sessionSchema } },
    },
    async (request) => {
      const ipAddress = getIpAddress(request);
      const user = await findUserByEmail(context.database, request.body.email);
      const limits = user?.lastIpAddress === ipAddress ? rateLimits.signInFromKnownAddress : rateLimits.signIn;
      return limitFailures(request, limits, () => signIn(context, request.body, ipAddress));
    },
  );

  app.post(
    '/auth/refresh',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Exchange a refresh token for new tokens',
        body: refreshRequestSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => refreshSession(context, request.body.refreshToken, getIpAddress(request)),
  );

  app.post(
    '/auth/logout',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'End the session of a refresh token',
        body: refreshRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ body }, reply) => {
      await signOut(context, body.refreshToken);
      return reply.status(204).send();
    },
  );
}
