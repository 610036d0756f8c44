import { setTimeout as waitForTimeout } from 'node:timers/promises';
import {
  passwordChangeSchema,
  resetConfirmationSchema,
  resetRequestSchema,
  sessionSchema,
} from '@fanstead/domain/schemas/auth';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { NO_CONTENT_RESPONSE } from '../../http/noContentResponse';
import { changePassword, confirmReset, requestReset } from './passwordService';
import { countRequest, getIpAddress, limitFailures } from './rateLimits';
import type { RateLimits } from './rateLimits';

// Longer than the database writes for a known address, which would otherwise show in the response time.
const MIN_RESET_RESPONSE_TIME_MS = 50;

export function registerPasswordRoutes(app: HttpServer, context: ServerContext, rateLimits: RateLimits): void {
  app.post(
    '/auth/reset',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Mail a password reset code; an unknown address gets the same response',
        body: resetRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      await countRequest(request, rateLimits.resetMail);
      await Promise.all([requestReset(context, request.body.email), waitForTimeout(MIN_RESET_RESPONSE_TIME_MS)]);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/reset/confirm',
    {
      config: { permission: 'public' },
      schema: {
        summary: 'Set a new password with a reset code, end every session and sign in',
        body: resetConfirmationSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) =>
      limitFailures(request, rateLimits.codeEntry, () => confirmReset(context, request.body, getIpAddress(request))),
  );

  app.post(
    '/profile/password',
    {
      config: { permission: 'signedIn' },
      schema: {
        summary: "Change the caller's password and end the other sessions",
        body: passwordChangeSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async (request, reply) => {
      const { caller, body } = request;
      await limitFailures(request, rateLimits.passwordChange, () => changePassword(context, caller, body));
      return reply.status(204).send();
    },
  );
}
