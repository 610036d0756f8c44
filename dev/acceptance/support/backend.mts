// environment.mjs loads this module outside Jest's sandbox. Tests reach its exports through `backend` in server.ts.
import type { TestServer } from '@fanstead/server/testing/testServer';
import { hash } from '@node-rs/argon2';

export { createApiClient } from '@fanstead/server/testing/apiClient';
export * from '@fanstead/server/testing/fixtures';
export { getMailedCode, getMails } from '@fanstead/server/testing/testAccounts';
export { createProgramFarm } from '@fanstead/server/testing/programFarm';
export { connectTestController } from '@fanstead/server/testing/testController';
export { createTestFarm } from '@fanstead/server/testing/testFarm';
export * from '@fanstead/server/testing/testPlans';
export { startTestServer } from '@fanstead/server/testing/testServer';

/** Stores a hash with the lowest cost, so that a sign-in takes a millisecond. */
export async function setPassword(server: TestServer, userId: string, password: string): Promise<void> {
  const passwordHash = await hash(password, { memoryCost: 8, timeCost: 1 });
  await server.database.updateTable('users').set({ passwordHash }).where('id', '=', userId).execute();
}
