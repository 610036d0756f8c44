/** modbus-serial also rejects with objects that have a `message` but are not instances of Error. */
export function getErrorMessage(error: unknown): string {
  return String(error instanceof Object && 'message' in error ? error.message : error);
}
