import { afterAll, beforeAll, expect, it } from 'vitest';
import { sql } from 'kysely';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

/** Starts `write`, blocks it with a table lock, reloads the company's cache entry, and lets the write commit. */
async function reloadDuringWrite(companyId, tableName, write) {
  const { database, context } = server;
  const waitingLocks = sql`SELECT FROM pg_locks WHERE relation = ${tableName}::regclass AND NOT granted`;
  let writing;
  await database.transaction().execute(async (transaction) => {
    await sql`LOCK ${sql.table(tableName)} IN SHARE MODE`.execute(transaction);
    writing = write();
    await expect.poll(async () => (await waitingLocks.execute(database)).rows).toHaveLength(1);
    context.deviceCache.invalidateCompany(companyId);
    await context.deviceCache.getCompany(companyId);
  });
  await writing;
}

it('keeps a maintenance lock that commits after a concurrent reload', async () => {
  const { companyId, admin, addDevice } = await createTestFarm(server);
  const fan = await addDevice({}, { on: false });

  await reloadDuringWrite(companyId, 'device_controls', () =>
    admin.api.put(`/devices/${fan.id}/maintenance-lock`, { note: 'Belt' }),
  );

  expect((await admin.api.post(`/devices/${fan.id}/commands`, { action: 'on' })).body.code).toBe('deviceLocked');
});

it('keeps a report that commits after a concurrent reload', async () => {
  const { companyId, admin, controller, addDevice } = await createTestFarm(server);
  const fan = await addDevice({}, { on: false });

  await reloadDuringWrite(companyId, 'device_states', () => controller.sendReport(fan, { fault: 'E12' }));
  await controller.sendReport(fan, { rpm: 0 });

  expect((await admin.api.get(`/devices/${fan.id}`)).body.state.fault).toBe('E12');
});
