import type { Database } from '../database/connection';
import type { ControllerIdentity } from './drivers/driver';

export function findControllerByCredential(
  database: Database,
  username: string,
  passwordHash: string,
): Promise<ControllerIdentity | undefined> {
  return database
    .selectFrom('controllers')
    .select(['id', 'companyId', 'protocol', 'username'])
    .where('username', '=', username)
    .where('passwordHash', '=', passwordHash)
    .executeTakeFirst();
}
