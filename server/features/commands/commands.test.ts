import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';
import { connectTestSocket } from '../../testing/testSocket';

let server, farm, fan;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  farm = await createTestFarm(server);
  fan = await farm.addDevice({}, { on: false });
});

async function sendCommand(device, request) {
  return (await farm.admin.api.post(`/devices/${device.id}/commands`, request)).body;
}

async function getCommand({ id }) {
  return (await farm.admin.api.get(`/commands/${id}`)).body;
}

function getRemainingMs(timestamp) {
  return Date.parse(timestamp) - server.clock.getTimeMs();
}

async function disconnectController() {
  await farm.controller.client.endAsync();
  const { controllerConnections } = server.context;
  await expect.poll(() => controllerConnections.getStatus(farm.controller.credential.id).connected).toBe(false);
}

function sendGroupCommand(devices, action) {
  const orders = devices.map(({ id }) => ({ deviceId: id, request: { action }, source: 'group', issuer: null }));
  return server.context.dispatcher.issueCommands(farm.companyId, orders);
}

describe('command lifecycle', () => {
  it('answers with the pending command and its issuer', async () => {
    const response = await farm.admin.api.post(`/devices/${fan.id}/commands`, { action: 'setSpeed', value: 60 });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({ status: 'pending', source: 'user', value: 60, issuedByName: 'Test admin' });
  });

  it('publishes the command to the controller', async () => {
    const { id } = await sendCommand(fan, { action: 'setSpeed', value: 60 });

    expect(await farm.controller.takeCommands()).toEqual([
      { hardwareId: fan.hardwareId, id, source: 'user', action: 'setSpeed', value: 60 },
    ]);
  });

  it('sends a pending and then an acked event', async () => {
    const socket = await connectTestSocket(server, farm.admin);

    await sendCommand(fan, { action: 'setSpeed', value: 60 });
    await farm.controller.acknowledgeCommands();

    expect(await socket.getEvents('command')).toMatchObject([{ status: 'pending' }, { status: 'acked' }]);
  });

  it('marks the command as timeout after 10 s without an acknowledgement', async () => {
    const command = await sendCommand(fan, { action: 'on' });

    await server.clock.advance(9_999);
    expect((await getCommand(command)).status).toBe('pending');
    await server.clock.advance(1);
    expect((await getCommand(command)).status).toBe('timeout');
  });

  it('fails the command with the error text of the device', async () => {
    const command = await sendCommand(fan, { action: 'on' });

    await farm.controller.sendReport(fan, { commandId: command.id, error: 'overcurrent' });

    expect(await getCommand(command)).toMatchObject({ status: 'failed', failureDetail: 'overcurrent' });
  });

  it('refuses a speed of 62 and sends nothing', async () => {
    const response = await farm.admin.api.post(`/devices/${fan.id}/commands`, { action: 'setSpeed', value: 62 });

    expect(response.status).toBe(400);
    expect(response.body.message).toBe('value: speedPct must be a multiple of 5 in the range 0..100, received 62');
    expect(await farm.controller.takeCommands()).toEqual([]);
  });

  it('fails at once while the controller is disconnected and does not send the command later', async () => {
    await disconnectController();

    const command = await sendCommand(fan, { action: 'on' });
    await farm.controller.reconnect();

    expect(command).toMatchObject({ status: 'failed', failureReason: 'deviceOffline' });
    expect(await farm.controller.takeCommands()).toEqual([]);
  });

  it('leaves only the newest of concurrent commands pending', async () => {
    await Promise.all([20, 40, 60].map((value) => sendCommand(fan, { action: 'setSpeed', value })));

    const { body } = await farm.admin.api.get(`/devices/${fan.id}/commands`);

    expect(body).toMatchObject([
      { status: 'pending' },
      { failureReason: 'superseded' },
      { failureReason: 'superseded' },
    ]);
  });

  it('gives a superseding command its own 10 s', async () => {
    await sendCommand(fan, { action: 'on' });
    await server.clock.advance(6_000);
    const command = await sendCommand(fan, { action: 'setSpeed', value: 40 });

    await server.clock.advance(6_000);

    expect((await getCommand(command)).status).toBe('pending');
  });

  it('expires a pending command at a restart and does not send it again', async () => {
    const command = await sendCommand(fan, { action: 'on' });
    await farm.controller.takeCommands();

    await farm.restartServer();

    expect((await getCommand(command)).status).toBe('timeout');
    expect(await farm.controller.takeCommands()).toEqual([]);
  });

  it('expires the pending command of a deleted device', async () => {
    const command = await sendCommand(fan, { action: 'on' });
    await server.database.deleteFrom('devices').where('id', '=', fan.id).execute();

    await server.clock.advance(20_000);

    expect((await getCommand(command)).status).toBe('timeout');
  });

  it('pages the command list with limit and createdBefore', async () => {
    const commands = [];
    for (const value of [20, 40, 60]) {
      commands.push(await sendCommand(fan, { action: 'setSpeed', value }));
      await server.clock.advance(1);
    }

    const { body } = await farm.admin.api.get(
      `/devices/${fan.id}/commands?limit=1&createdBefore=${commands[2].createdAt}`,
    );

    expect(body).toMatchObject([{ value: 40 }]);
  });
});

describe('manual override', () => {
  it('starts when the device applies a timed-out command after a restart', async () => {
    await sendCommand(fan, { action: 'setSpeed', value: 60 });
    await farm.restartServer(20_000);

    await farm.controller.sendReport(fan, { on: true, speedPct: 60 });

    expect(getRemainingMs((await farm.getDevice(fan)).overrideUntil)).toBe(1_800_000);
  });

  it('ends on request', async () => {
    await sendCommand(fan, { action: 'on' });
    await farm.controller.acknowledgeCommands();
    expect((await farm.getDevice(fan)).overrideByName).toBe('Test admin');

    await farm.admin.api.delete(`/devices/${fan.id}/override`);

    expect((await farm.getDevice(fan)).overrideUntil).toBeNull();
  });
});

describe('valve deadline', () => {
  let valve;
  beforeEach(async () => {
    valve = await farm.addDevice({ type: 'sprinkler' }, { on: false });
  });

  it('opens a valve for at most 60 min with the plain toggle', async () => {
    await sendCommand(valve, { action: 'on' });

    expect(await farm.controller.takeCommands()).toMatchObject([{ action: 'sprinklerRun', value: 60 }]);
    expect(getRemainingMs((await farm.getDevice(valve)).valveCloseAt)).toBe(3_600_000);
  });

  it('sends off each minute to a valve that stays open, also after a restart', async () => {
    await sendCommand(valve, { action: 'sprinklerRun', value: 1 });
    await farm.controller.acknowledgeCommands();
    await farm.restartServer();

    await server.clock.advance(120_000);

    expect(await farm.controller.takeCommands()).toMatchObject([{ action: 'off' }, { action: 'off' }]);
  });
});

describe('maintenance lock', () => {
  beforeEach(() => farm.admin.api.put(`/devices/${fan.id}/maintenance-lock`, { note: 'Belt change' }));

  it('shows the stop as confirmed only after its acknowledgement', async () => {
    expect((await farm.getDevice(fan)).maintenanceLock).toMatchObject({ note: 'Belt change', stopConfirmed: false });

    await farm.controller.acknowledgeCommands();

    expect((await farm.getDevice(fan)).maintenanceLock.stopConfirmed).toBe(true);
  });

  it('answers 409 to a start', async () => {
    const response = await farm.admin.api.post(`/devices/${fan.id}/commands`, { action: 'on' });

    expect(response).toMatchObject({ status: 409, body: { code: 'deviceLocked' } });
  });

  it('fails a group start without superseding the pending stop', async () => {
    const commands = await sendGroupCommand([fan], 'on');

    expect(commands).toMatchObject([{ status: 'failed', failureReason: 'deviceLocked' }]);
    expect((await farm.getDevice(fan)).pendingCommand).toMatchObject({ action: 'off' });
  });

  it('stops a locked fan again when it reports on', async () => {
    await farm.controller.acknowledgeCommands();

    await farm.controller.sendReport(fan, { on: true });

    expect(await farm.controller.takeCommands()).toMatchObject([{ action: 'off', source: 'user' }]);
    expect((await farm.getDevice(fan)).maintenanceLock.stopConfirmed).toBe(false);
  });

  it('repeats a timed-out stop, because the controller may not have received it', async () => {
    await farm.controller.takeCommands();
    await server.clock.jump(10_000);

    await farm.controller.sendReport(fan, { on: false });

    expect(await farm.controller.takeCommands()).toMatchObject([{ action: 'off', source: 'user' }]);
  });

  it('repeats the stop when the fan is online again', async () => {
    await farm.controller.acknowledgeCommands();
    await server.clock.jump(300_000);

    await farm.controller.sendReport(fan, { on: false });

    expect(await farm.controller.takeCommands()).toMatchObject([{ action: 'off', source: 'user' }]);
  });

  it('starts no override when the stop is acknowledged after the unlock', async () => {
    await farm.admin.api.delete(`/devices/${fan.id}/maintenance-lock`);

    await farm.controller.acknowledgeCommands();

    expect((await farm.getDevice(fan)).overrideUntil).toBeNull();
  });

  it('stops a fan that applies a timed-out start after it was locked without a connection', async () => {
    const slowFan = await farm.addDevice({}, { on: false });
    await sendCommand(slowFan, { action: 'on' });
    await farm.controller.takeCommands();
    await disconnectController();
    await server.clock.jump(10_000);
    await farm.admin.api.put(`/devices/${slowFan.id}/maintenance-lock`, { note: 'Belt change' });
    await farm.controller.reconnect();

    await farm.controller.sendReport(slowFan, { on: true });

    expect(await farm.controller.takeCommands()).toMatchObject([{ action: 'off' }]);
  });

  it('accepts a start after the unlock', async () => {
    await farm.admin.api.delete(`/devices/${fan.id}/maintenance-lock`);

    expect((await sendCommand(fan, { action: 'on' })).status).toBe('pending');
  });

  it('refuses to lock a sensor', async () => {
    const sensor = await farm.addDevice({ type: 'sensor' });

    const response = await farm.admin.api.put(`/devices/${sensor.id}/maintenance-lock`, { note: 'Cleaning' });

    expect(response).toMatchObject({ status: 400, body: { code: 'unsupportedAction' } });
  });
});

describe('staggered relay starts', () => {
  let relayFans;
  beforeEach(async () => {
    relayFans = [];
    for (const hardwareId of ['relay-1', 'relay-2', 'relay-3']) {
      relayFans.push(await farm.addDevice({ hardwareId, speedControl: false }, { on: false }));
    }
  });

  it('dispatches the starts of one barn 500 ms apart', async () => {
    await sendGroupCommand(relayFans, 'on');

    await server.clock.advance(499);
    expect(await farm.controller.takeCommands()).toMatchObject([{ hardwareId: 'relay-1' }]);
    await server.clock.advance(1);
    expect(await farm.controller.takeCommands()).toMatchObject([{ hardwareId: 'relay-2' }]);
  });

  it('dispatches a start at once after the clock was set back', async () => {
    await sendGroupCommand([relayFans[0]], 'on');
    await farm.controller.acknowledgeCommands();
    server.clock.stepTime(-3_600_000);
    await farm.controller.sendReport(relayFans[1], { on: false });

    await sendGroupCommand([relayFans[1]], 'on');

    expect(await farm.controller.takeCommands()).toMatchObject([{ hardwareId: 'relay-2' }]);
  });

  it('counts the timeout of a waiting start from its dispatch', async () => {
    const commands = await sendGroupCommand(relayFans, 'on');

    await server.clock.advance(10_999);
    expect((await getCommand(commands[2])).status).toBe('pending');
    await server.clock.advance(1);
    expect((await getCommand(commands[2])).status).toBe('timeout');
  });

  it('dispatches stops at once and never sends the waiting starts', async () => {
    await sendGroupCommand(relayFans, 'on');

    await sendGroupCommand(relayFans, 'off');
    await server.clock.advance(2_000);

    const commands = await farm.controller.takeCommands();
    expect(commands.map(({ action }) => action)).toEqual(['on', 'off', 'off', 'off']);
  });

  it('never sends the waiting start of a fan that was locked meanwhile', async () => {
    await sendGroupCommand(relayFans, 'on');

    await farm.admin.api.put(`/devices/${relayFans[2].id}/maintenance-lock`, { note: 'Belt change' });
    await server.clock.advance(2_000);

    const commands = await farm.controller.takeCommands();
    expect(commands.filter(({ hardwareId }) => hardwareId === 'relay-3')).toMatchObject([{ action: 'off' }]);
  });
});
