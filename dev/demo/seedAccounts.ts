// These records are inserted directly: the API creates no company, and gives users and controllers no fixed password.
import type { Database } from '@fanstead/server/database/connection';
import { hashPassword } from '@fanstead/server/features/auth/passwords';
import { hashSecret } from '@fanstead/server/secrets';
import { getControllerCredentials } from './demoControllers';
import { DEMO_LOGINS, DEMO_PASSWORD, DISPLAY_NAME_BY_LOGIN, formatDemoEmail } from './demoLogins';
import type { DemoCompany } from './demoTypes';

export async function insertUsers(database: Database, createdAt: string): Promise<void> {
  const passwordHash = await hashPassword(DEMO_PASSWORD);
  for (const login of DEMO_LOGINS) {
    const profile = { email: formatDemoEmail(login), displayName: DISPLAY_NAME_BY_LOGIN[login] };
    await database
      .insertInto('users')
      .values({ ...profile, language: 'en', passwordHash, createdAt })
      .execute();
  }
}

/** Inserts the company with its memberships and controllers, and returns its id. */
export async function insertCompany(database: Database, company: DemoCompany, createdAt: string): Promise<string> {
  const { id: companyId } = await database
    .insertInto('companies')
    .values({ name: company.name, timezone: company.timezone, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  for (const { login, role } of company.members) {
    const userId = database.selectFrom('users').select('id').where('email', '=', formatDemoEmail(login));
    await database.insertInto('memberships').values({ companyId, userId, role }).execute();
  }
  for (const barn of company.barns) {
    const { username, password } = getControllerCredentials(barn);
    const name = `${barn.name} gateway`;
    await database
      .insertInto('controllers')
      .values({ companyId, name, protocol: 'native', username, passwordHash: hashSecret(password), createdAt })
      .execute();
  }
  return companyId;
}
