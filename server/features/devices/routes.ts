import { requireRecord } from '@fanstead/domain/errors';
import { idParamsSchema } from '@fanstead/domain/schemas/common';
import { deviceSchema } from '@fanstead/domain/schemas/device';
import {
  bulkDeviceRequestSchema,
  deviceRequestSchema,
  deviceUpdateSchema,
  discoveredDeviceSchema,
} from '@fanstead/domain/schemas/deviceSetup';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { NO_CONTENT_RESPONSE } from '../../http/noContentResponse';
import { findDiscoveredDevices } from './discoveredDeviceRepository';
import { createDevices, deleteDevice, getDevice, listDevices, updateDevice } from './service';

export function registerDeviceRoutes(app: HttpServer, context: ServerContext): void {
  app.get(
    '/devices',
    {
      config: { permission: 'read' },
      schema: { summary: 'List the devices in natural name order', response: { 200: deviceSchema.array() } },
    },
    ({ companyId }) => listDevices(context, companyId),
  );

  app.post(
    '/devices',
    {
      config: { permission: 'manage' },
      schema: { summary: 'Create a device', body: deviceRequestSchema, response: { 201: deviceSchema } },
    },
    async ({ companyId, body }, reply) => {
      const [device] = await createDevices(context, companyId, [body]);
      return reply.status(201).send(requireRecord(device, 'device', body.hardwareId));
    },
  );

  app.post(
    '/devices/bulk',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Create several devices: all of them or none',
        body: bulkDeviceRequestSchema,
        response: { 201: deviceSchema.array() },
      },
    },
    async ({ companyId, body }, reply) => reply.status(201).send(await createDevices(context, companyId, body.devices)),
  );

  app.get(
    '/devices/:id',
    {
      config: { permission: 'read' },
      schema: { summary: 'Get a device', params: idParamsSchema, response: { 200: deviceSchema } },
    },
    ({ companyId, params }) => getDevice(context, companyId, params.id),
  );

  app.patch(
    '/devices/:id',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Edit, place or move a device, or assign it to another unit or controller',
        params: idParamsSchema,
        body: deviceUpdateSchema,
        response: { 200: deviceSchema },
      },
    },
    ({ companyId, params, body }) => updateDevice(context, companyId, params.id, body),
  );

  app.delete(
    '/devices/:id',
    {
      config: { permission: 'manage' },
      schema: {
        summary: "Delete a device; its barn's history remains",
        params: idParamsSchema,
        response: NO_CONTENT_RESPONSE,
      },
    },
    async ({ companyId, params }, reply) => {
      await deleteDevice(context, companyId, params.id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/discovered-devices',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'List the reported hardware ids that match no device, or a device of another controller',
        response: { 200: discoveredDeviceSchema.array() },
      },
    },
    ({ companyId }) => findDiscoveredDevices(context.database, companyId),
  );
}
