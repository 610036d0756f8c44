import { idParamsSchema } from '@fanstead/domain/schemas/common';
import { programRequestSchema, programSchema, programUpdateSchema } from '@fanstead/domain/schemas/program';
import { programTestRequestSchema, programTestResultSchema } from '@fanstead/domain/schemas/programTest';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { NO_CONTENT_RESPONSE } from '../../http/noContentResponse';
import { testProgram } from './programTestService';
import { findPrograms, getProgram } from './repository';
import { activateProgram, createProgram, deactivateProgram, deleteProgram, updateProgram } from './service';

export function registerProgramRoutes(app: HttpServer, context: ServerContext): void {
  app.get(
    '/programs',
    {
      config: { permission: 'read' },
      schema: { summary: 'List the programs in natural name order', response: { 200: programSchema.array() } },
    },
    ({ companyId }) => findPrograms(context.database, companyId),
  );

  app.post(
    '/programs',
    {
      config: { permission: 'manage' },
      schema: { summary: 'Create a draft program', body: programRequestSchema, response: { 201: programSchema } },
    },
    async ({ companyId, body }, reply) => reply.status(201).send(await createProgram(context, companyId, body)),
  );

  app.get(
    '/programs/:id',
    {
      config: { permission: 'read' },
      schema: { summary: 'Get a program', params: idParamsSchema, response: { 200: programSchema } },
    },
    ({ companyId, params }) => getProgram(context.database, companyId, params.id),
  );

  app.patch(
    '/programs/:id',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Edit a program, which makes it a draft; with `activate`, save, test and activate it atomically',
        params: idParamsSchema,
        body: programUpdateSchema,
        response: { 200: programSchema },
      },
    },
    ({ companyId, params, body }) => updateProgram(context, companyId, params.id, body),
  );

  app.delete(
    '/programs/:id',
    {
      config: { permission: 'manage' },
      schema: { summary: 'Delete a program', params: idParamsSchema, response: NO_CONTENT_RESPONSE },
    },
    async ({ companyId, params }, reply) => {
      await deleteProgram(context, companyId, params.id);
      return reply.status(204).send();
    },
  );

  app.post(
    '/programs/:id/test',
    {
      config: { permission: 'control' },
      schema: {
        summary: 'Simulate a program at one temperature or on the last 24 h; nothing is sent to a device',
        params: idParamsSchema,
        body: programTestRequestSchema,
        response: { 200: programTestResultSchema },
      },
    },
    ({ companyId, params, body }) => testProgram(context, companyId, params.id, body),
  );

  app.post(
    '/programs/:id/activate',
    {
      config: { permission: 'control' },
      schema: {
        summary: 'Activate a program that has passed a test',
        params: idParamsSchema,
        response: { 200: programSchema },
      },
    },
    ({ companyId, params }) => activateProgram(context, companyId, params.id),
  );

  app.post(
    '/programs/:id/deactivate',
    {
      config: { permission: 'control' },
      schema: {
        summary: 'Deactivate a program; its fans keep their speed and its sprinklers close',
        params: idParamsSchema,
        response: { 200: programSchema },
      },
    },
    ({ companyId, params }) => deactivateProgram(context, companyId, params.id),
  );
}
