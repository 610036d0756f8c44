import { MINUTE_MS } from '@fanstead/domain/time';
import { createProgramFarm } from '@fanstead/server/testing/programFarm';
import { createTestFarm } from '@fanstead/server/testing/testFarm';
import { startTestServer } from '@fanstead/server/testing/testServer';
import { connectTestSocket } from '@fanstead/server/testing/testSocket';
import { beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { startBuiltServer } from '../load/builtServer';
import { connectFanClient } from '../load/fanClient';
import { createLoadFarm } from '../load/loadFarm';
import { createDatabaseUrl, startDatabaseProxy } from './testing/faultFixtures';

let databaseUrl, proxy, server, farm;

beforeEach(async () => {
  databaseUrl = await createDatabaseUrl();
  proxy = await startDatabaseProxy(databaseUrl);
});

async function waitForHealthStatus(expectedStatus) {
  await expect.poll(async () => (await farm.admin.api.get('/health')).status).toBe(expectedStatus);
}

describe('the built server', () => {
  let fanClient;

  beforeEach(async () => {
    server = await startBuiltServer(databaseUrl, { DATABASE_URL: proxy.url });
    onTestFinished(server.close);
    farm = await createLoadFarm(server, 1);
    fanClient = await connectFanClient(server, farm.fans[0]);
  });

  it('answers 503 and closes the sockets, so that apps show the banner', async () => {
    const { socket } = await connectTestSocket(server, farm.admin);

    proxy.setReachable(false);

    expect((await farm.admin.api.get('/health')).status).toBe(503);
    expect((await farm.admin.api.get('/devices')).body.code).toBe('serviceUnavailable');
    await expect.poll(() => socket.connected).toBe(false);
  });

  it('closes the MQTT connection instead of acknowledging a report that it cannot store', async () => {
    let isAcknowledged = false;
    proxy.setReachable(false);

    fanClient.sendReport({ rpm: 900 }).then(
      () => (isAcknowledged = true),
      () => {},
    );

    await expect.poll(() => fanClient.client.connected).toBe(false);
    expect(isAcknowledged).toBe(false);
  });

  it('confirms a command again after the outage', async () => {
    const { socket } = await connectTestSocket(server, farm.admin);
    proxy.setReachable(false);
    await expect.poll(() => socket.connected).toBe(false);
    proxy.setReachable(true);
    await waitForHealthStatus(200);

    const { body } = await farm.admin.api.post(`/devices/${fanClient.fan.id}/commands`, { action: 'on' });

    await expect.poll(async () => (await farm.admin.api.get(`/commands/${body.id}`)).body.status).toBe('acked');
  });
});

// These run in the test process, because the manual clock has to skip the 10 minutes.
describe('after an outage of 10 min', () => {
  let command;

  beforeEach(async () => {
    server = await startTestServer({ environment: { DATABASE_URL: proxy.url } });
    onTestFinished(server.close);
    farm = await createProgramFarm(server, await createTestFarm(server));
    await farm.addActiveProgram();
    [command] = await farm.controller.takeCommands();
    proxy.setReachable(false);
    await expect.poll(server.context.databaseLock.isHeld).toBe(false);
    await server.clock.advance(10 * MINUTE_MS + 30_000);
    proxy.setReachable(true);
    await expect.poll(server.context.databaseLock.isHeld).toBe(true);
  });

  it('raises no alarm and runs no fail-safe for devices that report within 60 s', async () => {
    await server.clock.advance(55_000);
    await farm.controller.sendReport(farm.fan, { speedPct: 50 });
    await farm.controller.sendReport(farm.sensor, { tempC: 27 });

    await server.clock.advance(MINUTE_MS);

    expect((await farm.admin.api.get('/alarms')).body).toEqual([]);
    expect(await farm.controller.takeCommands()).toEqual([]);
  });

  it('resumes program control', async () => {
    await farm.controller.sendReport(farm.fan, { on: false });

    await farm.runCycle(31);

    expect(await farm.controller.takeCommands()).toMatchObject([{ action: 'setSpeed', value: 100 }]);
  });

  it('expires the command whose timeout was due during the outage', async () => {
    await server.clock.advance(10_000);

    expect((await farm.admin.api.get(`/commands/${command.id}`)).body.status).toBe('timeout');
  });
});
