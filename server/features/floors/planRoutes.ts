import { DomainError } from '@fanstead/domain/errors';
import { floorSchema, MAX_PLAN_MEGABYTES } from '@fanstead/domain/schemas/barn';
import { idParamsSchema } from '@fanstead/domain/schemas/common';
import multipart from '@fastify/multipart';
import type { FastifyError, FastifyRequest } from 'fastify';
import type { ServerContext } from '../../context';
import type { HttpServer } from '../../http/httpServer';
import { createImageTooLargeError } from './planImage';
import { getFloor, getPlanJpeg } from './repository';
import { savePlan } from './service';

const UPLOAD_LIMITS = { fileSize: MAX_PLAN_MEGABYTES * 1024 * 1024, files: 1, fields: 10, fieldSize: 1_024 };

function createMissingImageError(): DomainError {
  const message = 'the body must be multipart/form-data with one file in the field "image"';
  return new DomainError('invalidRequest', message, { field: 'image' });
}

async function readImageField(request: FastifyRequest): Promise<Buffer> {
  const file = await request
    .file()
    .then((part) => (part?.fieldname === 'image' ? part.toBuffer() : undefined))
    .catch((error: FastifyError) => {
      throw error.code === 'FST_REQ_FILE_TOO_LARGE' ? createImageTooLargeError() : createMissingImageError();
    });
  if (file === undefined) throw createMissingImageError();
  return file;
}

/** Register these as a plugin, so that no other route accepts a multipart body. */
export async function registerPlanRoutes(app: HttpServer, context: ServerContext): Promise<void> {
  await app.register(multipart, { limits: UPLOAD_LIMITS });

  app.post(
    '/floors/:id/plan',
    {
      config: { permission: 'manage' },
      schema: {
        summary: 'Replace the plan with the JPEG, PNG or WebP file in the multipart field `image`',
        params: idParamsSchema,
        response: { 200: floorSchema },
      },
    },
    async (request) => {
      const floor = await getFloor(context.database, request.companyId, request.params.id);
      return savePlan(context, request.companyId, floor.id, await readImageField(request));
    },
  );

  app.get(
    '/floors/:id/plan',
    { config: { permission: 'read' }, schema: { summary: 'Get the plan as a JPEG file', params: idParamsSchema } },
    async ({ companyId, params }, reply) => {
      const jpeg = await getPlanJpeg(context.database, companyId, params.id);
      return reply.type('image/jpeg').send(jpeg);
    },
  );
}
