import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it, onTestFinished } from 'vitest';
import { createProgramFarm } from '../../testing/programFarm';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';

// The monitor never answers, so a cycle that waited for it would not end.
const monitor = createServer();
let server, farm;

beforeAll(async () => {
  await once(monitor.listen(0, '127.0.0.1'), 'listening');
  server = await startTestServer({ environment: { HEARTBEAT_URL: `http://127.0.0.1:${monitor.address().port}/ping` } });
});
afterAll(async () => {
  await server.close();
  monitor.close().closeAllConnections();
});
beforeEach(async () => {
  farm = await createProgramFarm(server, await createTestFarm(server));
});
afterEach(() => server.database.deleteFrom('programs').execute());

async function addCorruptProgram() {
  const { id } = await farm.addActiveProgram({ targetFanIds: [(await farm.addDevice()).id] });
  await server.database.updateTable('programs').set({ settings: {} }).where('id', '=', id).execute();
  return id;
}

it('controls the other programs when one fails', async () => {
  const programId = await addCorruptProgram();
  await farm.addActiveProgram();
  await farm.controller.acknowledgeCommands();

  await farm.runCycle(31);

  expect(await farm.controller.takeCommands()).toMatchObject([{ value: 100 }]);
  expect(server.logEntries).toContainEqual(expect.objectContaining({ msg: 'program control failed', programId }));
});

it('calls HEARTBEAT_URL only after a healthy cycle, without waiting for the answer', async () => {
  const paths = [];
  monitor.on('request', ({ url }) => paths.push(url));
  const programId = await addCorruptProgram();
  await farm.runCycle();
  await farm.admin.api.delete(`/programs/${programId}`);
  expect(paths).toEqual([]);

  await farm.runCycle();

  await expect.poll(() => paths).toEqual(['/ping']);
});

it('fails /health after three failed cycles', async () => {
  const { schema } = server.database;
  await schema.alterTable('programs').renameColumn('state', 'hidden').execute();
  onTestFinished(() => schema.alterTable('programs').renameColumn('hidden', 'state').execute());
  await farm.runCycle();
  await farm.runCycle();
  expect((await farm.admin.api.get('/health')).status).toBe(200);

  await farm.runCycle();

  expect((await farm.admin.api.get('/health')).status).toBe(503);
});
