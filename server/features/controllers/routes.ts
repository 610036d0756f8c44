import { idParamsSchema } from '@fanstead/domain/schemas/common';
import {
  controllerCredentialSchema,
  controllerRequestSchema,
  controllerSchema,
  controllerUpdateSchema,
} from '@fanstead/domain/schemas/controller';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { NO_CONTENT_RESPONSE } from '../../http/noContentResponse';
import { createController, deleteController, listControllers, regeneratePassword, renameController } from './service';

export function registerControllerRoutes(app: HttpServer, context: ServerContext): void {
  app.get(
    '/controllers',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'List the controllers with their connection state',
        response: { 200: controllerSchema.array() },
      },
    },
    ({ companyId }) => listControllers(context, companyId),
  );

  app.post(
    '/controllers',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Create a controller and its MQTT credential',
        body: controllerRequestSchema,
        response: { 201: controllerCredentialSchema },
      },
    },
    async ({ companyId, body }, reply) => reply.status(201).send(await createController(context, companyId, body)),
  );

  app.patch(
    '/controllers/:id',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Rename a controller',
        params: idParamsSchema,
        body: controllerUpdateSchema,
        response: { 200: controllerSchema },
      },
    },
    ({ companyId, params, body }) => renameController(context, companyId, params.id, body.name),
  );

  app.post(
    '/controllers/:id/password',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Replace the password and disconnect the controller',
        params: idParamsSchema,
        response: { 200: controllerCredentialSchema },
      },
    },
    ({ companyId, params }) => regeneratePassword(context, companyId, params.id),
  );

  app.delete(
    '/controllers/:id',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Delete and disconnect a controller; its devices remain',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ companyId, params }, reply) => {
      await deleteController(context, companyId, params.id);
      return reply.status(204).send();
    },
  );
}
