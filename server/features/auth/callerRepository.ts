import type { Role } from '@fanstead/domain/schemas/common';
import type { Database } from '../../database/connection';
import { PREPARED } from '../../database/preparedStatements';

interface SessionUser {
  id: string;
  displayName: string;
  /** null when the user is not a member of the company. */
  role: Role | null;
}

export function findSessionUser(
  database: Database,
  sessionId: string,
  companyId: string | null,
): Promise<SessionUser | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('memberships', (join) =>
      join.onRef('memberships.userId', '=', 'users.id').on('memberships.companyId', '=', companyId),
    )
    .select(['users.id', 'users.displayName', 'memberships.role'])
    .where('sessions.id', '=', sessionId)
    .modifyEnd(PREPARED)
    .executeTakeFirst();
}
