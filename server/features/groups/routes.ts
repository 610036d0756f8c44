import { commandSchema, fanCommandRequestSchema } from '@fanstead/domain/schemas/command';
import { idParamsSchema } from '@fanstead/domain/schemas/common';
import { fanGroupRequestSchema, fanGroupSchema, fanGroupUpdateSchema } from '@fanstead/domain/schemas/group';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { NO_CONTENT_RESPONSE } from '../../http/noContentResponse';
import { findGroups, getGroup } from './repository';
import { createGroup, deleteGroup, runGroupAction, updateGroup } from './service';

export function registerGroupRoutes(app: HttpServer, context: ServerContext): void {
  app.get(
    '/groups',
    {
      config: { permission: 'read' },
      schema: { summary: 'List the fan groups in natural name order', response: { 200: fanGroupSchema.array() } },
    },
    ({ companyId }) => findGroups(context.database, companyId),
  );

  app.post(
    '/groups',
    {
      config: { permission: 'manage' },
      schema: { summary: 'Create a fan group', body: fanGroupRequestSchema, response: { 201: fanGroupSchema } },
    },
    async ({ companyId, body }, reply) => reply.status(201).send(await createGroup(context, companyId, body)),
  );

  app.get(
    '/groups/:id',
    {
      config: { permission: 'read' },
      schema: { summary: 'Get a fan group', params: idParamsSchema, response: { 200: fanGroupSchema } },
    },
    ({ companyId, params }) => getGroup(context.database, companyId, params.id),
  );

  app.patch(
    '/groups/:id',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Edit a fan group',
        params: idParamsSchema,
        body: fanGroupUpdateSchema,
        response: { 200: fanGroupSchema },
      },
    },
    ({ companyId, params, body }) => updateGroup(context, companyId, params.id, body),
  );

  app.delete(
    '/groups/:id',
    {
      config: { permission: 'manage' },
      schema: { summary: 'Delete a fan group', params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    },
    async ({ companyId, params }, reply) => {
      await deleteGroup(context, companyId, params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/groups/:id/actions',
    {
      config: { permission: 'control' },
      schema: {
        summary: 'Send one command per fan; their results follow as `command` events',
        params: idParamsSchema,
        body: fanCommandRequestSchema,
        response: { 201: commandSchema.array() },
      },
    },
    async ({ companyId, caller, params, body }, reply) =>
      reply.status(201).send(await runGroupAction(context, companyId, params.id, caller, body)),
  );
}
