import { DomainError, STATUS_BY_ERROR_CODE } from '@fanstead/domain/errors';
import type { ErrorBody } from '@fanstead/domain/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isDatabaseUnavailable, isForeignKeyViolation } from '../database/errors';

function convertError(error: FastifyError): DomainError {
  if (error instanceof DomainError) return error;
  const [issue] = error.validation ?? [];
  if (issue) {
    const field = issue.instancePath.slice(1).replaceAll('/', '.') || error.validationContext;
    return new DomainError('invalidRequest', `${field}: ${issue.message}`, { field });
  }
  if (error.statusCode === 413) return new DomainError('payloadTooLarge', error.message);
  if (error.statusCode !== undefined && error.statusCode < 500) return new DomainError('invalidRequest', error.message);
  // Foreign keys include company_id, so this is a record of another company or one that was just deleted.
  if (isForeignKeyViolation(error)) {
    return new DomainError('notFound', 'a referenced record does not exist', { entity: 'record' });
  }
  if (isDatabaseUnavailable(error)) return new DomainError('serviceUnavailable', 'the database is unreachable');
  return new DomainError('internalError', 'internal server error');
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, params } = convertError(error);
  if (code === 'internalError') {
    request.log.error({ err: error, method: request.method, route: request.routeOptions.url }, 'request failed');
  }
  const body: ErrorBody = { code, message, params };
  void reply.status(STATUS_BY_ERROR_CODE[code]).send(body);
}
