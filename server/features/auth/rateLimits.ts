import { DomainError } from '@fanstead/domain/errors';
import type { LoginRequest } from '@fanstead/domain/schemas/auth';
import { MINUTE_MS } from '@fanstead/domain/time';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { HttpServer } from '../../http/httpServer';

const WINDOW_MS = 15 * MINUTE_MS;
const MAX_KEY_COUNT = 50_000;

type RateLimit = ReturnType<HttpServer['createRateLimit']>;

export interface RateLimits {
  signIn: RateLimit[];
  /** For the IP address that the account used last. Failures from other addresses cannot exhaust these. */
  signInFromKnownAddress: RateLimit[];
  codeEntry: RateLimit[];
  passwordChange: RateLimit[];
  resetMail: RateLimit[];
  invitationMail: RateLimit[];
}

/** The client's IPv4 address or IPv6 /64 prefix. Fastify reads `X-Forwarded-For` only from TRUSTED_PROXIES. */
export function getIpAddress(request: FastifyRequest): string {
  return normalizeIP(request.ip);
}

function getEmail(request: FastifyRequest): string {
  return (request.body as LoginRequest).email;
}

export async function registerRateLimits(app: HttpServer): Promise<RateLimits> {
  await app.register(rateLimit, { global: false, timeWindow: WINDOW_MS });

  function createLimit(max: number, keyGenerator: (request: FastifyRequest) => string): RateLimit {
    const options = { max, keyGenerator, cache: MAX_KEY_COUNT };
    return app.createRateLimit(options);
  }

  const accountAndAddressLimit = createLimit(10, (request) => `${getEmail(request)} ${getIpAddress(request)}`);
  return {
    signIn: [accountAndAddressLimit, createLimit(50, getIpAddress), createLimit(50, getEmail)],
    signInFromKnownAddress: [accountAndAddressLimit],
    codeEntry: [createLimit(20, getIpAddress)],
    passwordChange: [createLimit(10, (request) => request.caller.sessionId)],
    resetMail: [createLimit(20, getIpAddress)],
    invitationMail: [createLimit(100, (request) => request.companyId)],
  };
}

async function refundRequest(request: FastifyRequest, limits: RateLimit[]): Promise<void> {
  for (const applyLimit of limits) await applyLimit(request, { refund: true });
}

/** Counts `request` against every limit, or against none if it exceeds one and `rateLimited` is thrown. */
export async function countRequest(request: FastifyRequest, limits: RateLimit[]): Promise<void> {
  for (const [index, applyLimit] of limits.entries()) {
    const result = await applyLimit(request);
    if (result.isAllowed || !result.isExceeded) continue;
    await refundRequest(request, limits.slice(0, index + 1));
    const retryAfterS = result.ttlInSeconds;
    throw new DomainError('rateLimited', `too many attempts, retry in ${retryAfterS} s`, { retryAfterS });
  }
}

function isWrongSecret(error: unknown): boolean {
  return error instanceof DomainError && ['invalidCredentials', 'invalidCode', 'wrongPassword'].includes(error.code);
}

/**
 * Limits the attempts that fail with a wrong password or code. Each attempt is counted before it
 * runs and refunded after any other outcome, so parallel attempts cannot exceed a limit.
 */
export async function limitFailures<T>(
  request: FastifyRequest,
  limits: RateLimit[],
  runAttempt: () => Promise<T>,
): Promise<T> {
  await countRequest(request, limits);
  try {
    const result = await runAttempt();
    await refundRequest(request, limits);
    return result;
  } catch (error) {
    if (!isWrongSecret(error)) await refundRequest(request, limits);
    throw error;
  }
}
