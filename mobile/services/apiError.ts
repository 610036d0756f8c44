import type { ErrorCode } from '@fanstead/domain/errors';

/** `canceled` means that the user signed out or switched the company before the response arrived. */
export type ApiErrorCode = ErrorCode | 'networkError' | 'timeout' | 'unexpectedResponse' | 'canceled';

/** The failure of a request. `useErrorMessage` translates it. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly params: Record<string, unknown>;

  constructor(code: ApiErrorCode, message: string, params: Record<string, unknown> = {}) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.params = params;
  }
}

export function hasErrorCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
