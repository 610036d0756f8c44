/** The HTTP status of each error code. The app translates the code; a comment lists its `params`. */
export const STATUS_BY_ERROR_CODE = {
  /** field */
  invalidRequest: 400,
  invalidCode: 400,
  wrongPassword: 400,
  /** action, deviceType */
  unsupportedAction: 400,
  invalidImage: 400,
  /** deviceName */
  wrongDeviceType: 400,
  /** name */
  barnMismatch: 400,
  invalidCredentials: 401,
  unauthenticated: 401,
  forbidden: 403,
  notMember: 403,
  /** entity */
  notFound: 404,
  lastAdmin: 409,
  lastAlarmRecipient: 409,
  /** email */
  alreadyMember: 409,
  /** hardwareId */
  duplicateHardwareId: 409,
  /** count */
  barnNotEmpty: 409,
  lastFloor: 409,
  /** deviceName */
  deviceLocked: 409,
  /** programName */
  usedByActiveProgram: 409,
  /** programName, deviceName */
  programConflict: 409,
  programNotTested: 409,
  /** errors */
  programTestFailed: 409,
  versionConflict: 409,
  payloadTooLarge: 413,
  /** maxMegabytes, maxMegapixels */
  imageTooLarge: 413,
  /** retryAfterS */
  rateLimited: 429,
  internalError: 500,
  notImplemented: 501,
  serviceUnavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_ERROR_CODE;

export interface ErrorBody {
  code: ErrorCode;
  message: string;
  params: Record<string, unknown>;
}

/** An expected failure. The server answers it with the code's status and an `ErrorBody`. */
export class DomainError extends Error {
  readonly code: ErrorCode;
  readonly params: Record<string, unknown>;

  constructor(code: ErrorCode, message: string, params: Record<string, unknown> = {}) {
    super(message);
    this.name = 'DomainError';
    this.code = code;
    this.params = params;
  }
}

/** Returns `record`, or throws `notFound`. A record of another company is reported in the same way. */
export function requireRecord<T>(record: T | undefined, entity: string, id: string): T {
  if (record === undefined) throw new DomainError('notFound', `${entity} ${id} does not exist`, { entity });
  return record;
}
