import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import { DomainError } from '@fanstead/domain/errors';
import Fastify from 'fastify';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';
import { registerAccessControl } from './accessControl';
import { removeEmptyInput } from './emptyInput';
import { sendError } from './errorResponse';
import { registerOpenApi } from './openApi';

const MAX_BODY_BYTES = 256 * 1024;
const REQUEST_TIMEOUT_MS = 300_000;

export type HttpServer = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Creates the Fastify instance with validation, access control and error responses, but no feature routes. */
export async function createHttpServer(context: ServerContext): Promise<HttpServer> {
  // Fastify logs two `info` lines per request; they appear only with LOG_LEVEL=debug.
  const logLevel = context.logger.level === 'info' ? 'warn' : context.logger.level;
  const loggerInstance: FastifyBaseLogger = context.logger.child({}, { level: logLevel });
  const app = Fastify({
    loggerInstance,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: context.config.TRUSTED_PROXIES ?? false,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new DomainError('notFound', `route ${request.method} ${request.url} does not exist`, { entity: 'route' });
  });

  await app.register(helmet);
  // Any origin may call the API: it authenticates with a bearer token, never with a cookie.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['X-Server-Time'],
    maxAge: 7_200,
  });
  app.addHook('onRequest', async () => {
    if (!context.databaseLock.isHeld()) throw new DomainError('serviceUnavailable', 'the database is unreachable');
  });
  app.addHook('onRequest', removeEmptyInput);
  app.addHook('onSend', async (_request, reply) => {
    reply.header('X-Server-Time', context.clock.getTimeMs());
    if (!reply.hasHeader('Cache-Control')) reply.header('Cache-Control', 'no-store');
  });
  registerAccessControl(app, context);
  await registerOpenApi(app);
  return app;
}
