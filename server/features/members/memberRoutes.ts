import {
  alarmMailChangeSchema,
  memberParamsSchema,
  memberSchema,
  roleChangeSchema,
} from '@fanstead/domain/schemas/member';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { NO_CONTENT_RESPONSE } from '../../http/noContentResponse';
import { changeAlarmMail, changeRole, removeMember } from './memberService';
import { findMembers } from './membershipRepository';

export function registerMemberRoutes(app: HttpServer, context: ServerContext): void {
  app.get(
    '/members',
    {
      config: { permission: 'manage' },
      schema: { summary: 'List the members', response: { 200: memberSchema.array() } },
    },
    ({ companyId }) => findMembers(context.database, companyId),
  );

  app.patch(
    '/members/:userId',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Change the role of a member',
        params: memberParamsSchema,
        body: roleChangeSchema,
        response: { 200: memberSchema },
      },
    },
    ({ companyId, caller, params: { userId }, body }) => changeRole(context, { companyId, userId, caller }, body.role),
  );

  app.delete(
    '/members/:userId',
    {
      config: { permission: 'manage' },
      schema: { summary: 'Remove a member', params: memberParamsSchema, response: NO_CONTENT_RESPONSE },
    },
    async ({ companyId, caller, params: { userId } }, reply) => {
      await removeMember(context, { companyId, userId, caller });
      return reply.status(204).send();
    },
  );

  app.patch(
    '/membership',
    {
      config: { permission: 'control' },
      schema: {
        summary: "Turn the caller's alarm mail for this company on or off",
        body: alarmMailChangeSchema,
        response: { 200: memberSchema },
      },
    },
    ({ companyId, caller, body }) =>
      changeAlarmMail(context, { companyId, userId: caller.id, caller }, body.alarmMailEnabled),
  );
}
