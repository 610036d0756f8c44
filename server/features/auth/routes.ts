import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { registerCompanyRoutes } from '../companies/routes';
import { registerInvitationRoutes } from '../members/invitationRoutes';
import { registerMemberRoutes } from '../members/memberRoutes';
import { registerLinkPageRoutes } from './linkPageRoutes';
import { registerPasswordRoutes } from './passwordRoutes';
import { registerProfileRoutes } from './profileRoutes';
import { registerRateLimits } from './rateLimits';
import { registerSessionRoutes } from './sessionRoutes';

export async function registerAccountRoutes(app: HttpServer, context: ServerContext): Promise<void> {
  const rateLimits = await registerRateLimits(app);
  registerSessionRoutes(app, context, rateLimits);
  registerPasswordRoutes(app, context, rateLimits);
  registerProfileRoutes(app, context);
  registerLinkPageRoutes(app, context);
  registerCompanyRoutes(app, context);
  registerMemberRoutes(app, context);
  registerInvitationRoutes(app, context, rateLimits);
}
