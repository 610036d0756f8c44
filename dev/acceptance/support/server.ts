// Importing this module starts one real server, on its own database, for the test file.
import type { Role } from '@fanstead/domain/schemas/common';
import type { TestMember } from '@fanstead/server/testing/fixtures';
import type { TestFarm } from '@fanstead/server/testing/testFarm';
import type { TestServer } from '@fanstead/server/testing/testServer';
import type * as Backend from './backend.mts';

declare const importBackend: () => Promise<typeof Backend>;

export let backend: typeof Backend;
export let server: TestServer;

beforeAll(async () => {
  backend = await importBackend();
  server = await backend.startTestServer();
  // The phone's date differs from the server's, and moves forward whenever a test advances the server's clock.
  const getSystemTimeMs = Date.now;
  const startTimeMs = server.clock.getTimeMs();
  Date.now = () => getSystemTimeMs() + server.clock.getTimeMs() - startTimeMs;
});

afterAll(() => server?.close());

interface Farm extends TestFarm {
  addMember(role: Role, user?: Parameters<typeof Backend.createMember>[3]): Promise<TestMember>;
  /** Gives a user of another company a role in this one. */
  addMembership(user: { id: string }, role: Role): Promise<unknown>;
}

/** Creates a company with an admin, the barn "Main barn" and a connected controller. */
export async function createFarm(company?: { name?: string; timezone?: string }): Promise<Farm> {
  const farm = await backend.createTestFarm(server, company);
  const { companyId } = farm;
  return {
    ...farm,
    addMember: (role, user) => backend.createMember(server, companyId, role, user),
    addMembership: ({ id: userId }, role) =>
      server.database.insertInto('memberships').values({ companyId, userId, role }).execute(),
  };
}
