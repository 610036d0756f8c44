import { companyChangesSchema, companySchema } from '@fanstead/domain/schemas/company';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { findMembers } from '../members/membershipRepository';
import { getCompany, updateCompany } from './repository';

export function registerCompanyRoutes(app: HttpServer, { database, realtime }: ServerContext): void {
  app.get(
    '/company',
    { config: { permission: 'read' }, schema: { summary: 'Get the company', response: { 200: companySchema } } },
    ({ companyId }) => getCompany(database, companyId),
  );

  app.patch(
    '/company',
    {
      config: { permission: 'manage' },
      schema: { summary: 'Edit the company', body: companyChangesSchema, response: { 200: companySchema } },
    },
    async ({ companyId, body }) => {
      const company = await updateCompany(database, companyId, body);
      for (const { userId } of await findMembers(database, companyId)) realtime.publishMembershipsChanged(userId);
      return company;
    },
  );
}
