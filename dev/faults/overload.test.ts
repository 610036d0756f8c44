import { connectTestSocket } from '@fanstead/server/testing/testSocket';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { connectFanClient, connectFanClients } from '../load/fanClient';
import { createLoadFarm } from '../load/loadFarm';
import { startServerProcess } from './testing/faultFixtures';

let server;

beforeEach(async () => {
  server = await startServerProcess();
});
afterEach(() => server.close());

it('keeps answering REST while 1,000 controllers connect at once', async () => {
  const { admin, fans } = await createLoadFarm(server, 1_000);
  const statuses = new Set();
  let isConnecting = true;

  const connecting = connectFanClients(server, fans).finally(() => (isConnecting = false));
  while (isConnecting) statuses.add((await admin.api.get('/groups')).status);
  await connecting;

  const { body: controllers } = await admin.api.get('/controllers');
  expect(controllers.filter(({ connected }) => connected)).toHaveLength(1_000);
  expect([...statuses]).toEqual([200]);
});

it("confirms another company's command while a flooding controller is throttled", async () => {
  const floodingClient = await connectFanClient(server, (await createLoadFarm(server, 1)).fans[0]);
  const { admin, fans } = await createLoadFarm(server, 1);
  await connectFanClient(server, fans[0]);
  let acknowledgedCount = 0;
  for (let index = 0; index < 20_000; index++) {
    floodingClient.sendReport({ rpm: 900 }).then(
      () => acknowledgedCount++,
      () => {},
    );
  }
  await expect.poll(() => acknowledgedCount).toBeGreaterThan(5_000);

  const { body } = await admin.api.post(`/devices/${fans[0].id}/commands`, { action: 'on' });

  await expect.poll(async () => (await admin.api.get(`/commands/${body.id}`)).body.status).toBe('acked');
  expect(acknowledgedCount).toBeLessThan(20_000);
});

it('drops the events of a socket client that stopped reading, and keeps serving the others', async () => {
  const { admin, fans } = await createLoadFarm(server, 20);
  const clients = await connectFanClients(server, fans);
  const readingClient = await connectTestSocket(server, admin);
  const stalledClient = await connectTestSocket(server, admin);
  const webSocket = stalledClient.socket.io.engine.transport.ws;
  webSocket.pause();

  for (let round = 0; round < 60; round++) {
    await Promise.all(Array.from({ length: 1_000 }, (_, index) => clients[index % 20].sendReport({ on: true })));
  }
  webSocket.resume();

  await expect.poll(() => stalledClient.socket.connected).toBe(false);
  expect((await stalledClient.getEvents('deviceState')).length).toBeLessThan(60_000);
  expect(await readingClient.getEvents('deviceState')).toHaveLength(60_000);
});
