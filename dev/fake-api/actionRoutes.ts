import { DomainError } from '@fanstead/domain/errors';
import type { Permission } from '@fanstead/domain/permissions';
import type { Floor } from '@fanstead/domain/schemas/barn';
import { commandRequestSchema, fanCommandRequestSchema, type Command } from '@fanstead/domain/schemas/command';
import { programTestRequestSchema } from '@fanstead/domain/schemas/programTest';
import type { CompanyRequest } from './expressApp';
import { sendCommand } from './fakeDevices';
import { savePlan } from './fakePlans';
import { activateProgram, deactivateProgram, testProgram } from './fakePrograms';

interface ActionRoute {
  permission: Permission;
  status: number;
  handler: (request: CompanyRequest) => unknown;
}

function commandDevice({ company, id, body, issuer }: CompanyRequest): Command {
  return sendCommand(company, id, { request: commandRequestSchema.parse(body), source: 'user', issuer });
}

function commandGroup({ company, id, body, issuer }: CompanyRequest): Command[] {
  const request = fanCommandRequestSchema.parse(body);
  return company.groups
    .get(id)
    .fanIds.map((fanId) => sendCommand(company, fanId, { request, source: 'group', issuer }));
}

async function uploadPlan({ company, id, body, contentType }: CompanyRequest): Promise<Floor> {
  const floor = company.floors.get(id);
  const multipart = new Response(body as BodyInit, { headers: { 'Content-Type': contentType } });
  const form = await multipart.formData().catch(() => null);
  const image = form?.get('image');
  if (!(image instanceof Blob))
    throw new DomainError('invalidRequest', 'the multipart field "image" must be a file', { field: 'image' });
  return savePlan(company, floor, Buffer.from(await image.arrayBuffer()));
}

/** The POST routes of a company. */
export const ACTION_ROUTES: Record<string, ActionRoute> = {
  '/devices/:id/commands': { permission: 'control', status: 201, handler: commandDevice },
  '/groups/:id/actions': { permission: 'control', status: 201, handler: commandGroup },
  '/floors/:id/plan': { permission: 'manage', status: 200, handler: uploadPlan },
  '/programs/:id/test': {
    permission: 'control',
    status: 200,
    handler: ({ company, id, body }) =>
      testProgram(company, company.programs.get(id), programTestRequestSchema.parse(body)),
  },
  '/programs/:id/activate': {
    permission: 'control',
    status: 200,
    handler: ({ company, id }) => activateProgram(company, company.programs.get(id)),
  },
  '/programs/:id/deactivate': {
    permission: 'control',
    status: 200,
    handler: ({ company, id }) => deactivateProgram(company, company.programs.get(id)),
  },
};
