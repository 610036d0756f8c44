import { floorRequestSchema, floorSchema } from '@fanstead/domain/schemas/barn';
import { idParamsSchema } from '@fanstead/domain/schemas/common';
import { positionsRequestSchema } from '@fanstead/domain/schemas/deviceSetup';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { NO_CONTENT_RESPONSE } from '../../http/noContentResponse';
import { registerPlanRoutes } from './planRoutes';
import { createFloor, deleteFloor, renameFloor, savePositions } from './service';

export async function registerFloorRoutes(app: HttpServer, context: ServerContext): Promise<void> {
  app.post(
    '/barns/:id/floors',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Add a floor',
        params: idParamsSchema,
        body: floorRequestSchema,
        response: { 201: floorSchema },
      },
    },
    async ({ companyId, params, body }, reply) =>
      reply.status(201).send(await createFloor(context, companyId, params.id, body.label)),
  );

  app.patch(
    '/floors/:id',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Rename a floor',
        params: idParamsSchema,
        body: floorRequestSchema,
        response: { 200: floorSchema },
      },
    },
    ({ companyId, params, body }) => renameFloor(context, companyId, params.id, body.label),
  );

  app.delete(
    '/floors/:id',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Delete a floor and its plan; its devices become unplaced',
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ companyId, params }, reply) => {
      await deleteFloor(context, companyId, params.id);
      return reply.status(204).send();
    },
  );

  app.patch(
    '/floors/:id/positions',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Set the positions of several devices on a floor',
        params: idParamsSchema,
        body: positionsRequestSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ companyId, params, body }, reply) => {
      await savePositions(context, companyId, params.id, body.positions);
      return reply.status(204).send();
    },
  );

  await app.register((scope: HttpServer) => registerPlanRoutes(scope, context));
}
