import type { Database } from '../database/connection';
import type { ControllerIdentity } from './drivers/driver';

export async function findCredentialsByUsername(
  database: Database,
  usernames: string[],
): Promise<Map<string, ControllerIdentity & { passwordHash: string }>> {
  const rows = await database
    .selectFrom('controllers')
    .select(['id', 'companyId', 'protocol', 'username', 'passwordHash'])
    .where('username', 'in', usernames)
    .execute();
  return new Map(rows.map((row) => [row.username, row]));
}
