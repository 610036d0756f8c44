import { requireRecord } from '@fanstead/domain/errors';
import { commandRequestSchema, commandSchema } from '@fanstead/domain/schemas/command';
import { idParamsSchema, pageQuerySchema } from '@fanstead/domain/schemas/common';
import { deviceSchema, maintenanceLockRequestSchema } from '@fanstead/domain/schemas/device';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { getDeviceSnapshot } from '../devices/snapshotRepository';
import { findCommand, findDeviceCommands } from './repository';
import { endOverride, lockDevice, sendUserCommand, unlockDevice } from './service';

export function registerCommandRoutes(app: HttpServer, context: ServerContext): void {
  const { database } = context;

  app.post(
    '/devices/:id/commands',
    {
      config: { permission: 'control' },
      schema: {
        summary: 'Send a command; its result follows as a `command` event',
        params: idParamsSchema,
        body: commandRequestSchema,
        response: { 201: commandSchema },
      },
    },
    async ({ companyId, caller, params, body }, reply) =>
      reply.status(201).send(await sendUserCommand(context, companyId, params.id, caller, body)),
  );

  app.get(
    '/devices/:id/commands',
    {
      config: { permission: 'read' },
      schema: {
        summary: 'List the commands of a device, newest first',
        params: idParamsSchema,
        querystring: pageQuerySchema,
        response: { 200: commandSchema.array() },
      },
    },
    async ({ companyId, params, query }) => {
      const device = await getDeviceSnapshot(database, companyId, params.id);
      return findDeviceCommands(database, companyId, device.id, query);
    },
  );

  app.get(
    '/commands/:id',
    {
      config: { permission: 'read' },
      schema: { summary: 'Get a command', params: idParamsSchema, response: { 200: commandSchema } },
    },
    async ({ companyId, params }) =>
      requireRecord(await findCommand(database, companyId, params.id), 'command', params.id),
  );

  app.delete(
    '/devices/:id/override',
    {
      config: { permission: 'control' },
      schema: { summary: 'End the manual override', params: idParamsSchema, response: { 200: deviceSchema } },
    },
    ({ companyId, params }) => endOverride(context, companyId, params.id),
  );

  app.put(
    '/devices/:id/maintenance-lock',
    {
      config: { permission: 'control' },
      schema: {
        summary: 'Stop a fan or sprinkler and refuse every start',
        params: idParamsSchema,
        body: maintenanceLockRequestSchema,
        response: { 200: deviceSchema },
      },
    },
    ({ companyId, caller, params, body }) => lockDevice(context, companyId, params.id, caller, body.note),
  );

  app.delete(
    '/devices/:id/maintenance-lock',
    {
      config: { permission: 'control' },
      schema: { summary: 'Remove the maintenance lock', params: idParamsSchema, response: { 200: deviceSchema } },
    },
    ({ companyId, params }) => unlockDevice(context, companyId, params.id),
  );
}
