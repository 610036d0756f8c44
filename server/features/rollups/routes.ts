import { getChartWindow } from '@fanstead/domain/chartRanges';
import { idParamsSchema } from '@fanstead/domain/schemas/common';
import { readingQuerySchema, readingSchema } from '@fanstead/domain/schemas/reading';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { getDeviceSnapshot } from '../devices/snapshotRepository';
import { findDeviceReadings } from './historyRepository';

export function registerReadingRoutes(app: HttpServer, { database, clock }: ServerContext): void {
  app.get(
    '/devices/:id/readings',
    {
      config: { permission: 'read' },
      schema: {
        summary: 'List the chart points of a device, oldest first',
        params: idParamsSchema,
        querystring: readingQuerySchema,
        response: { 200: readingSchema.array() },
      },
    },
    async ({ companyId, params, query }) => {
      const device = await getDeviceSnapshot(database, companyId, params.id);
      return findDeviceReadings(database, companyId, [device.id], getChartWindow(query.range, clock.getTimeMs()));
    },
  );
}
