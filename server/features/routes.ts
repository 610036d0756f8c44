import type { ServerContext } from '../context';
import type { HttpServer } from '../http/httpServer';
import { registerAlarmRoutes } from './alarms/routes';
import { registerAccountRoutes } from './auth/routes';
import { registerBarnRoutes } from './barns/routes';
import { registerCommandRoutes } from './commands/routes';
import { registerControllerRoutes } from './controllers/routes';
import { registerDashboardRoutes } from './dashboard/routes';
import { registerDeviceRoutes } from './devices/routes';
import { registerFloorRoutes } from './floors/routes';
import { registerGroupRoutes } from './groups/routes';
import { registerProgramRoutes } from './programs/routes';
import { registerReadingRoutes } from './rollups/routes';

export async function registerFeatureRoutes(app: HttpServer, context: ServerContext): Promise<void> {
  await registerAccountRoutes(app, context);
  registerBarnRoutes(app, context);
  await registerFloorRoutes(app, context);
  registerControllerRoutes(app, context);
  registerDeviceRoutes(app, context);
  registerGroupRoutes(app, context);
  registerCommandRoutes(app, context);
  registerProgramRoutes(app, context);
  registerReadingRoutes(app, context);
  registerDashboardRoutes(app, context);
  registerAlarmRoutes(app, context);
}
