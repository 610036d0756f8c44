import { DomainError } from '@fanstead/domain/errors';
import { MINUTE_MS, SECOND_MS } from '@fanstead/domain/time';
import { jwtVerify, SignJWT } from 'jose';
import type { ServerDependencies } from '../../context';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

type TokenDependencies = Pick<ServerDependencies, 'config' | 'clock'>;

interface AccessTokenClaims {
  sessionId: string;
  expiresAtMs: number;
}

/** The token names only the session. The user and the role are read from the database on each use. */
export function signAccessToken({ config, clock }: TokenDependencies, sessionId: string): Promise<string> {
  return new SignJWT({ sid: sessionId })
    .setProtectedHeader({ alg: 'HS256' })
    .setIssuedAt(new Date(clock.getTimeMs()))
    .setExpirationTime(new Date(clock.getTimeMs() + ACCESS_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(config.JWT_SECRET));
}

export async function verifyAccessToken(
  { config, clock }: TokenDependencies,
  token: string,
): Promise<AccessTokenClaims> {
  try {
    const { payload } = await jwtVerify<{ sid: string; exp: number }>(token, Buffer.from(config.JWT_SECRET), {
      algorithms: ['HS256'],
      requiredClaims: ['sid', 'exp'],
      currentDate: new Date(clock.getTimeMs()),
    });
    return { sessionId: payload.sid, expiresAtMs: payload.exp * SECOND_MS };
  } catch {
    throw new DomainError('unauthenticated', 'the access token is missing, invalid or expired');
  }
}
