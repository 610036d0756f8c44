import { deriveDevice } from '@fanstead/domain/devices/deviceState';
import { sortByName } from '@fanstead/domain/names';
import { idParamsSchema } from '@fanstead/domain/schemas/common';
import { deviceSchema } from '@fanstead/domain/schemas/device';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { findDeviceSnapshots, getDeviceSnapshot } from './snapshotRepository';

export function registerDeviceRoutes(app: HttpServer, { database, clock }: ServerContext): void {
  app.get(
    '/devices',
    {
      config: { permission: 'read' },
      schema: { summary: 'List the devices in natural name order', response: { 200: deviceSchema.array() } },
    },
    async ({ companyId }) => {
      const devices = await findDeviceSnapshots(database, companyId);
      return sortByName(devices).map((device) => deriveDevice(device, clock.getTimeMs()));
    },
  );

  app.get(
    '/devices/:id',
    {
      config: { permission: 'read' },
      schema: { summary: 'Get a device', params: idParamsSchema, response: { 200: deviceSchema } },
    },
    async ({ companyId, params }) =>
      deriveDevice(await getDeviceSnapshot(database, companyId, params.id), clock.getTimeMs()),
  );
}
