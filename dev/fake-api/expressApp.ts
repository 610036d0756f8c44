import { DomainError, STATUS_BY_ERROR_CODE, type ErrorBody } from '@fanstead/domain/errors';
import type { Permission } from '@fanstead/domain/permissions';
import {
  loginRequestSchema,
  refreshRequestSchema,
  resetRequestSchema,
  type UserProfile,
} from '@fanstead/domain/schemas/auth';
import { MAX_PLAN_MEGABYTES } from '@fanstead/domain/schemas/barn';
import { omitEmptyParameters } from '@fanstead/server/http/emptyInput';
import type { Clock } from '@fanstead/server/time/clock';
import cors from 'cors';
import express, { type Express, type NextFunction, type Request, type Response } from 'express';
import { ZodError } from 'zod';
import { ACTION_ROUTES } from './actionRoutes';
import { getSession, listMemberships, requireCompany, requireUser, signIn, type FakeAccounts } from './fakeAccounts';
import type { FakeCompany } from './fakeCompany';
import { READ_ROUTES } from './readRoutes';

/** A request whose token, company and role have been checked. */
export interface CompanyRequest {
  company: FakeCompany;
  issuer: { id: string; name: string };
  /** The route's `:id` parameter. */
  id: string;
  query: unknown;
  body: unknown;
  contentType: string;
}

/** `status` is set on the errors of Express's body parsers. */
export function createErrorBody(error: Error & { status?: number }): ErrorBody {
  const { message } = error;
  if (error instanceof DomainError) return { code: error.code, message, params: error.params };
  if (error instanceof ZodError) {
    const field = error.issues[0]?.path.join('.');
    return { code: 'invalidRequest', message: `${field}: ${error.issues[0]?.message}`, params: { field } };
  }
  if (error.status) return { code: error.status === 413 ? 'payloadTooLarge' : 'invalidRequest', message, params: {} };
  return { code: 'internalError', message, params: {} };
}

function authenticateRequest(accounts: FakeAccounts, request: Request): UserProfile {
  return requireUser(accounts, request.get('Authorization')?.replace('Bearer ', '') ?? '');
}

function authorizeRequest(accounts: FakeAccounts, request: Request, permission: Permission): CompanyRequest {
  const user = authenticateRequest(accounts, request);
  return {
    company: requireCompany(accounts, user, request.get('X-Company-Id') ?? '', permission),
    issuer: { id: user.id, name: user.displayName },
    id: String(request.params.id),
    query: omitEmptyParameters(request.query),
    body: request.body,
    contentType: request.get('Content-Type') ?? '',
  };
}

function registerAccountRoutes(app: Express, accounts: FakeAccounts): void {
  app.post('/auth/login', ({ body }, response) => response.json(signIn(accounts, loginRequestSchema.parse(body))));
  app.post('/auth/refresh', ({ body }, response) =>
    response.json(getSession(accounts, refreshRequestSchema.parse(body).refreshToken)),
  );
  app.post('/auth/logout', ({ body }, response) => {
    accounts.usersByToken.delete(refreshRequestSchema.parse(body).refreshToken);
    response.sendStatus(204);
  });
  app.post('/auth/reset', ({ body }, response) => {
    resetRequestSchema.parse(body);
    response.sendStatus(204);
  });
  app.get('/profile', (request, response) => response.json(authenticateRequest(accounts, request)));
  app.get('/memberships', (request, response) =>
    response.json(listMemberships(accounts, authenticateRequest(accounts, request))),
  );
}

function registerCompanyRoutes(app: Express, accounts: FakeAccounts): void {
  for (const [path, handler] of Object.entries(READ_ROUTES)) {
    app.get(path, (request, response) => {
      const body = handler(authorizeRequest(accounts, request, 'read'));
      response.type(Buffer.isBuffer(body) ? 'jpeg' : 'json').send(body);
    });
  }
  for (const [path, { permission, status, handler }] of Object.entries(ACTION_ROUTES)) {
    app.post(path, async (request, response) => {
      const body = await handler(authorizeRequest(accounts, request, permission));
      response.status(status).json(body);
    });
  }
}

export function createExpressApp(accounts: FakeAccounts, clock: Clock): Express {
  const app = express();
  app.use(cors({ exposedHeaders: ['X-Server-Time'] }));
  app.use(express.json(), express.raw({ type: 'multipart/form-data', limit: `${MAX_PLAN_MEGABYTES}mb` }));
  app.use((_request, response, next) => {
    response.set({ 'X-Server-Time': `${clock.getTimeMs()}`, 'Cache-Control': 'no-store' });
    next();
  });
  registerAccountRoutes(app, accounts);
  registerCompanyRoutes(app, accounts);
  app.use(({ method, path }) => {
    throw new DomainError('notImplemented', `the fake API does not serve ${method} ${path}`);
  });
  app.use((error: Error, _request: Request, response: Response, _next: NextFunction) => {
    const body = createErrorBody(error);
    response.status(STATUS_BY_ERROR_CODE[body.code]).json(body);
  });
  return app;
}
