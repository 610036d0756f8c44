import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { connectMqttClient } from '../testing/testController';
import { createTestFarm } from '../testing/testFarm';
import { startTestServer } from '../testing/testServer';
import { isolateSession } from './clientAuthentication';

let server, farm, credential;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  farm = await createTestFarm(server);
  credential = farm.controller.credential;
});

function getStatus() {
  return server.context.controllerConnections.getStatus(credential.id);
}

/** Subscribes a new connection and returns a function that lists the topics it has received. */
async function subscribeToTopics(subscriberCredential, topicFilter) {
  const client = await connectMqttClient(server, subscriberCredential);
  const topics = [];
  client.on('message', (topic) => topics.push(topic));
  await client.subscribeAsync(topicFilter);
  return async () => {
    await client.publishAsync('devices/synchronization/state', '{}', { qos: 1 });
    return topics;
  };
}

describe('authentication', () => {
  it('refuses a wrong password', async () => {
    await expect(connectMqttClient(server, { ...credential, password: 'wrong' })).rejects.toMatchObject({ code: 4 });
  });

  it('refuses an anonymous client', async () => {
    await expect(connectMqttClient(server, {})).rejects.toMatchObject({ code: 4 });
  });

  it('refuses a fifth connection of one credential', async () => {
    await Promise.all([2, 3, 4].map(() => connectMqttClient(server, credential)));

    await expect(connectMqttClient(server, credential)).rejects.toMatchObject({ code: 3 });
  });

  it('lets a client replace its own connection at the limit', async () => {
    await Promise.all([2, 3, 4].map(() => connectMqttClient(server, credential)));
    const previousClient = farm.controller.client;

    await farm.controller.reconnect();

    await expect.poll(() => previousClient.connected).toBe(false);
  });

  it('accepts an MQTT 3.1 client', async () => {
    const client = await connectMqttClient(server, credential, { protocolId: 'MQIsdp', protocolVersion: 3 });

    expect(client.connected).toBe(true);
  });

  it('forces a clean session, no will and a keepalive timeout', () => {
    const packet = { username: 'user', clientId: 'id', clean: false, will: { topic: 'a' }, keepalive: 0 };

    isolateSession(packet);

    expect(packet).toEqual({ username: 'user', clientId: 'user/id', clean: true, keepalive: 600 });
  });
});

describe('isolation', () => {
  it('keeps a connection when another credential uses its client id', async () => {
    await createTestFarm(server);

    expect(getStatus().connected).toBe(true);
  });

  it('keeps a connection when another client announces its id on $SYS', async () => {
    const otherFarm = await createTestFarm(server);

    await otherFarm.controller.client.publishAsync('$SYS/x/new/clients', `${credential.username}/test-controller`, {
      qos: 1,
    });
    await farm.controller.sendReport({ hardwareId: 'fan-1' }, { on: true });

    expect(getStatus().connected).toBe(true);
  });

  it('refuses a subscription to $SYS', async () => {
    await expect(farm.controller.client.subscribeAsync('$SYS/#')).rejects.toThrow('Subscribe error');
  });

  it("routes neither reports nor commands to another controller's # subscription", async () => {
    const otherFarm = await createTestFarm(server);
    const getTopics = await subscribeToTopics(otherFarm.controller.credential, '#');

    const fan = await farm.addDevice({}, { on: false });
    await farm.admin.api.post(`/devices/${fan.id}/commands`, { action: 'on' });

    expect(await getTopics()).toEqual([]);
  });

  it('retains nothing', async () => {
    await farm.controller.client.publishAsync('devices/fan-1/state', '{"on":true}', { qos: 1, retain: true });

    const getTopics = await subscribeToTopics(credential, '#');

    expect(await getTopics()).toEqual([]);
  });

  it('sends a command only to the connections that subscribed to it', async () => {
    const getTopics = await subscribeToTopics(credential, 'devices/fan-2/command');

    for (const hardwareId of ['fan-1', 'fan-2']) {
      const fan = await farm.addDevice({ hardwareId }, { on: false });
      await farm.admin.api.post(`/devices/${fan.id}/commands`, { action: 'on' });
    }

    expect(await getTopics()).toEqual(['devices/fan-2/command']);
  });
});

describe('invalid input', () => {
  it.each([
    ['invalid JSON', 'devices/fan-1/state', '{"on":', 'JSON'],
    ['a field of the wrong type', 'devices/fan-1/state', '{"rpm":"fast"}', 'rpm: Invalid input: expected number'],
    ['another topic', 'sensors/1', '{}', 'topic must be devices/<hardwareId>/state'],
    ['an invalid hardwareId', 'devices/fan 1/state', '{}', 'hardwareId must match'],
    ['a payload above 64 KB', 'devices/fan-1/state', ' '.repeat(65_537), 'payload of 65537 bytes exceeds the limit'],
  ])('counts and drops %s and keeps the connection', async (_title, topic, payload, expectedReason) => {
    await farm.controller.client.publishAsync(topic, payload, { qos: 1 });

    expect(getStatus()).toMatchObject({
      connected: true,
      rejectedMessageCount: 1,
      lastRejection: { reason: expect.stringContaining(expectedReason) },
    });
  });

  it('closes only the connection that sends a 1 MB packet', async () => {
    const client = await connectMqttClient(server, credential);

    client.publish('devices/fan-1/state', Buffer.alloc(1_000_000));

    await expect.poll(() => client.connected).toBe(false);
    expect(getStatus()).toMatchObject({
      connected: true,
      lastRejection: { reason: 'packet of 1000021 bytes exceeds the payload limit of 65536 bytes' },
    });
  });
});
