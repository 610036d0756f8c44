import { membershipSchema, profileChangesSchema, userProfileSchema } from '@fanstead/domain/schemas/auth';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { findMemberships } from '../members/membershipRepository';
import { getUser, updateUser } from './userRepository';

export function registerProfileRoutes(app: HttpServer, { database, realtime }: ServerContext): void {
  app.get(
    '/profile',
    {
      config: { permission: 'signedIn' },
      schema: { summary: "Get the caller's profile", response: { 200: userProfileSchema } },
    },
    ({ caller }) => getUser(database, caller.id),
  );

  app.patch(
    '/profile',
    {
      config: { permission: 'signedIn' },
      schema: {
        summary: "Edit the caller's profile",
        body: profileChangesSchema,
        response: { 200: userProfileSchema },
      },
    },
    async ({ caller, body }) => {
      const user = await updateUser(database, caller.id, body);
      for (const { companyId } of await findMemberships(database, user.id)) {
        realtime.publishRecordsChanged(companyId, ['members']);
      }
      return user;
    },
  );

  app.get(
    '/memberships',
    {
      config: { permission: 'signedIn' },
      schema: { summary: "List the caller's companies", response: { 200: membershipSchema.array() } },
    },
    ({ caller }) => findMemberships(database, caller.id),
  );
}
