import { connectTestSocket } from '@fanstead/server/testing/testSocket';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { connectFanClients } from '../load/fanClient';
import { createLoadFarm } from '../load/loadFarm';
import { startServerProcess } from './testing/faultFixtures';

let server, farm, clients, acknowledgedValues;

/** Sends reports, each with a unique powerW, until the connection closes. */
function startLoad() {
  let sentCount = 0;
  async function sendReports(fanClient) {
    while (sentCount < 100_000) {
      const powerW = ++sentCount;
      await fanClient.sendReport({ powerW });
      acknowledgedValues.push(powerW);
    }
  }
  for (const fanClient of clients) sendReports(fanClient).catch(() => {});
}

beforeEach(async () => {
  server = await startServerProcess();
  farm = await createLoadFarm(server, 50);
  clients = await connectFanClients(server, farm.fans);
  acknowledgedValues = [];
  startLoad();
  await expect.poll(() => acknowledgedValues.length).toBeGreaterThan(1_000);
});
afterEach(() => server.close());

it('has stored every reading that got a PUBACK before SIGKILL', async () => {
  await server.stop('SIGKILL');

  const rows = await server.database.selectFrom('readings').select('powerW').execute();
  const storedValues = new Set(rows.map(({ powerW }) => powerW));
  expect(acknowledgedValues.filter((powerW) => !storedValues.has(powerW))).toEqual([]);
});

it('expires the commands that SIGKILL left pending and sends none of them again', async () => {
  for (const fanClient of clients) {
    fanClient.isResponsive = false;
    farm.admin.api.post(`/devices/${fanClient.fan.id}/commands`, { action: 'on' }).catch(() => {});
  }
  await expect.poll(() => clients.flatMap((client) => client.receivedCommandIds).length).toBeGreaterThan(5);

  await server.stop('SIGKILL');
  await server.start();
  const newClients = await connectFanClients(server, farm.fans);

  expect(await server.database.selectFrom('commands').select('status').distinct().execute()).toEqual([
    { status: 'timeout' },
  ]);
  expect(newClients.flatMap((client) => client.receivedCommandIds)).toEqual([]);
});

it('exits with code 0 and no error after SIGTERM under load', async () => {
  await connectTestSocket(server, farm.admin);

  expect(await server.stop('SIGTERM')).toBe(0);
  expect(server.errorLines).toEqual([]);
});
