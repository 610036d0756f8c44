import swagger from '@fastify/swagger';
import { STATUS_BY_ERROR_CODE } from '@fanstead/domain/errors';
import type { FastifyContextConfig } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { HttpServer } from './httpServer';

const errorBodySchema = z.object({
  code: z.enum(Object.keys(STATUS_BY_ERROR_CODE)),
  message: z.string(),
  params: z.record(z.string(), z.unknown()),
});

function getSecurityRequirements(permission: FastifyContextConfig['permission']): Record<string, string[]>[] {
  if (permission === 'public') return [];
  return permission === 'signedIn' ? [{ accessToken: [] }] : [{ accessToken: [], companyId: [] }];
}

/** Serves `/openapi.json`, derived from the schema and the permission of each route. */
export async function registerOpenApi(app: HttpServer): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Fanstead API', version: '1' },
      components: {
        securitySchemes: {
          accessToken: { type: 'http', scheme: 'bearer' },
          companyId: { type: 'apiKey', in: 'header', name: 'X-Company-Id' },
        },
      },
    },
    transform(input) {
      const permission = input.route.config?.permission;
      const schema = {
        ...input.schema,
        'x-permission': permission,
        security: getSecurityRequirements(permission),
        response: { ...(input.schema.response as object), default: errorBodySchema },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });

  app.get('/openapi.json', { config: { permission: 'public' }, schema: { summary: 'Get this document' } }, async () =>
    app.swagger(),
  );
}
