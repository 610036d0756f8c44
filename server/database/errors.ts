import pg from 'pg';

// SQLSTATE classes: connection exception, insufficient resources, operator intervention.
const UNAVAILABLE_SQLSTATE_PATTERN = /^(08|53|57)/;
const SOCKET_ERROR_CODE_PATTERN = /^(ECONN|EPIPE|ETIMEDOUT|EHOST|ENET|ENOTFOUND|EAI_AGAIN)/;
const DRIVER_MESSAGE_PATTERN = /Connection terminated|timeout exceeded when trying to connect|not queryable/;

export function isForeignKeyViolation(error: unknown): boolean {
  return error instanceof pg.DatabaseError && error.code === '23503';
}

export function isDatabaseUnavailable(error: Error & { code?: string }): boolean {
  if (error instanceof pg.DatabaseError) return UNAVAILABLE_SQLSTATE_PATTERN.test(error.code ?? '');
  return SOCKET_ERROR_CODE_PATTERN.test(error.code ?? '') || DRIVER_MESSAGE_PATTERN.test(error.message);
}
