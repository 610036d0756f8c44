import type { ServerContext } from '../context';
import type { HttpServer } from '../http/httpServer';
import { registerCommandRoutes } from './commands/routes';
import { registerDeviceRoutes } from './devices/routes';

export async function registerFeatureRoutes(app: HttpServer, context: ServerContext): Promise<void> {
  registerDeviceRoutes(app, context);
  registerCommandRoutes(app, context);
}
