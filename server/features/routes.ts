import type { ServerContext } from '../context';
import type { HttpServer } from '../http/httpServer';
import { registerAccountRoutes } from './auth/routes';
import { registerCommandRoutes } from './commands/routes';
import { registerDeviceRoutes } from './devices/routes';
import { registerReadingRoutes } from './rollups/routes';

export async function registerFeatureRoutes(app: HttpServer, context: ServerContext): Promise<void> {
  await registerAccountRoutes(app, context);
  registerDeviceRoutes(app, context);
  registerCommandRoutes(app, context);
  registerReadingRoutes(app, context);
}
