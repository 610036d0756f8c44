import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { registerProfileRoutes } from './profileRoutes';
import { registerRateLimits } from './rateLimits';
import { registerSessionRoutes } from './sessionRoutes';

export async function registerAccountRoutes(app: HttpServer, context: ServerContext): Promise<void> {
  const rateLimits = await registerRateLimits(app);
  registerSessionRoutes(app, context, rateLimits);
  registerProfileRoutes(app, context);
}
