import { dashboardQuerySchema, dashboardSchema } from '@fanstead/domain/schemas/dashboard';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { getDashboard } from './service';

export function registerDashboardRoutes(app: HttpServer, context: ServerContext): void {
  app.get(
    '/dashboard',
    {
      config: { permission: 'read' },
      schema: {
        summary: 'Get the key figures and chart points of one barn or of the whole farm',
        querystring: dashboardQuerySchema,
        response: { 200: dashboardSchema },
      },
    },
    ({ companyId, query }) => getDashboard(context, companyId, query),
  );
}
