import { once } from 'node:events';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createCredential } from '../../testing/fixtures';
import { connectMqttClient, connectTestController } from '../../testing/testController';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';

let server, farm, api;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  farm = await createTestFarm(server);
  api = farm.admin.api;
});

async function createController() {
  return (await api.post('/controllers', { name: 'Cabinet', protocol: 'native' })).body;
}

async function findController({ id }) {
  return (await api.get('/controllers')).body.find((controller) => controller.id === id);
}

describe('creating a controller', () => {
  it('returns the broker address and a credential that can be typed', async () => {
    expect(await createController()).toMatchObject({
      broker: { host: 'fanstead.example.com', port: Number(new URL(server.mqttUrl).port), tls: false },
      username: expect.stringMatching(/^[a-z2-9]{10}$/),
      password: expect.stringMatching(/^[a-z2-9]{20}$/),
      connected: false,
    });
  });

  it('lists it as connected once it has signed in to the broker', async () => {
    const credential = await createController();

    await connectMqttClient(server, credential);

    expect((await findController(credential)).connected).toBe(true);
  });

  it('lists neither the password nor its hash', async () => {
    const controller = await findController(await createController());

    expect(Object.keys(controller).filter((key) => key.startsWith('password'))).toEqual([]);
  });
});

it('renames a controller', async () => {
  const controller = await createController();

  await api.patch(`/controllers/${controller.id}`, { name: 'North cabinet' });

  expect((await findController(controller)).name).toBe('North cabinet');
});

describe.each([
  ['regenerating the password', ({ id }) => api.post(`/controllers/${id}/password`)],
  ['deleting a controller', ({ id }) => api.delete(`/controllers/${id}`)],
])('%s', (_description, revokeCredential) => {
  it('closes its connection', async () => {
    const closure = once(farm.controller.client, 'close');

    await revokeCredential(farm.controller.credential);
    await closure;

    expect(farm.controller.client.connected).toBe(false);
  });

  it('invalidates the old password', async () => {
    await revokeCredential(farm.controller.credential);

    await expect(farm.controller.reconnect()).rejects.toThrow('Bad username or password');
  });
});

it('accepts a regenerated password', async () => {
  const { body: credential } = await api.post(`/controllers/${farm.controller.credential.id}/password`);

  expect((await connectMqttClient(server, credential)).connected).toBe(true);
});

it("assigns a deleted controller's device to the next controller that reports it", async () => {
  const fan = await farm.addDevice({}, { on: false });
  const successor = await connectTestController(server, await createCredential(server, farm.companyId));

  await api.delete(`/controllers/${farm.controller.credential.id}`);
  await successor.sendReport(fan, { on: true });

  expect((await api.get(`/devices/${fan.id}`)).body).toMatchObject({
    controllerId: successor.credential.id,
    state: { on: true },
  });
});
