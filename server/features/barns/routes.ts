import { barnRequestSchema, barnSchema, barnUpdateSchema } from '@fanstead/domain/schemas/barn';
import { idParamsSchema } from '@fanstead/domain/schemas/common';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { NO_CONTENT_RESPONSE } from '../../http/noContentResponse';
import { createBarn, deleteBarn, getBarn, listBarns, updateBarn } from './service';

export function registerBarnRoutes(app: HttpServer, context: ServerContext): void {
  app.get(
    '/barns',
    {
      config: { permission: 'read' },
      schema: { summary: 'List the barns in natural name order', response: { 200: barnSchema.array() } },
    },
    ({ companyId }) => listBarns(context, companyId),
  );

  app.post(
    '/barns',
    {
      config: { permission: 'manage' },
      schema: { summary: 'Create a barn with its first floor', body: barnRequestSchema, response: { 201: barnSchema } },
    },
    async ({ companyId, body }, reply) => reply.status(201).send(await createBarn(context, companyId, body)),
  );

  app.get(
    '/barns/:id',
    {
      config: { permission: 'read' },
      schema: { summary: 'Get a barn', params: idParamsSchema, response: { 200: barnSchema } },
    },
    ({ companyId, params }) => getBarn(context, companyId, params.id),
  );

  app.patch(
    '/barns/:id',
    {
      config: { permission: 'manage' },
      schema: { summary: 'Edit a barn', params: idParamsSchema, body: barnUpdateSchema, response: { 200: barnSchema } },
    },
    ({ companyId, params, body }) => updateBarn(context, companyId, params.id, body),
  );

  app.delete(
    '/barns/:id',
    {
      config: { permission: 'manage' },
      schema: { summary: 'Delete a barn that has no devices', params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    },
    async ({ companyId, params }, reply) => {
      await deleteBarn(context, companyId, params.id);
      return reply.status(204).send();
    },
  );
}
