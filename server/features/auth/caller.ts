import { DomainError } from '@fanstead/domain/errors';
import { hasPermission } from '@fanstead/domain/permissions';
import type { Permission } from '@fanstead/domain/permissions';
import type { Role } from '@fanstead/domain/schemas/common';
import type { ServerDependencies } from '../../context';
import { verifyAccessToken } from './accessTokens';
import { findSessionUser } from './callerRepository';

/** The signed-in user of a request or a socket. */
export interface Caller {
  id: string;
  displayName: string;
  sessionId: string;
  tokenExpiresAtMs: number;
  /** The role in the requested company; null without a membership. */
  role: Role | null;
}

export async function authenticateCaller(
  dependencies: ServerDependencies,
  accessToken: string,
  companyId: string | null,
): Promise<Caller> {
  const { sessionId, expiresAtMs } = await verifyAccessToken(dependencies, accessToken);
  const user = await findSessionUser(dependencies.database, sessionId, companyId);
  if (!user) throw new DomainError('unauthenticated', 'the session of the access token has ended');
  return { ...user, sessionId, tokenExpiresAtMs: expiresAtMs };
}

export function assertPermission({ role }: Caller, permission: Permission): void {
  if (role === null) throw new DomainError('notMember', 'the user is not a member of the requested company');
  if (!hasPermission(role, permission)) {
    throw new DomainError('forbidden', `role ${role} does not have the permission ${permission}`);
  }
}
