import { formatTimestamp } from '@fanstead/domain/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createBarn, createCredential } from '../../testing/fixtures';
import { createProgramFarm } from '../../testing/programFarm';
import { connectTestController } from '../../testing/testController';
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

function createRequest(number, overrides) {
  return { barnId: farm.barn.id, type: 'fan', name: `Fan ${number}`, hardwareId: `fan-${number}`, ...overrides };
}

async function getBody(path) {
  return (await api.get(path)).body;
}

async function connectOtherController() {
  return connectTestController(server, await createCredential(server, farm.companyId));
}

describe('creating devices', () => {
  it('returns an unplaced device without a state', async () => {
    const response = await api.post('/devices', createRequest(1, { hardwareId: ' fan-1 ', ratedPowerW: 750 }));

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      hardwareId: 'fan-1',
      ratedPowerW: 750,
      speedControl: true,
      posX: null,
      state: null,
    });
  });

  it('creates 180 devices in one request and lists them in natural order', async () => {
    const devices = Array.from({ length: 180 }, (_, index) => createRequest(180 - index));

    await api.post('/devices/bulk', { devices });

    const names = (await getBody('/devices')).map(({ name }) => name);
    expect([names[1], names[9], names[179]]).toEqual(['Fan 2', 'Fan 10', 'Fan 180']);
  });

  it.each([
    ['is in use', [2, 1], 'fan-1'],
    ['is repeated', [2, 3, 3], 'fan-3'],
  ])('creates none when one hardware id %s', async (_description, numbers, hardwareId) => {
    await api.post('/devices', createRequest(1));

    const response = await api.post('/devices/bulk', { devices: numbers.map((number) => createRequest(number)) });

    expect(response).toMatchObject({ status: 409, body: { code: 'duplicateHardwareId', params: { hardwareId } } });
    expect(await getBody('/devices')).toHaveLength(1);
  });

  it('accepts one of two concurrent requests with the same hardware id', async () => {
    const responses = await Promise.all([
      api.post('/devices', createRequest(1)),
      api.post('/devices', createRequest(1)),
    ]);

    expect(responses.map(({ status }) => status).sort()).toEqual([201, 409]);
  });

  it('accepts a hardware id that another company uses', async () => {
    await (await createTestFarm(server)).addDevice({ hardwareId: 'fan-1' });

    expect((await api.post('/devices', createRequest(1))).status).toBe(201);
  });

  it.each(['barnId', 'floorId', 'controllerId'])('answers 404 for the %s of another company', async (field) => {
    const { barn, controller } = await createTestFarm(server);
    const foreignIds = { barnId: barn.id, floorId: barn.floorId, controllerId: controller.credential.id };

    expect((await api.post('/devices', createRequest(1, { [field]: foreignIds[field] }))).status).toBe(404);
  });
});

describe('discovered devices', () => {
  it('lists unknown hardware ids in natural order with their last values', async () => {
    await farm.controller.sendReport({ hardwareId: 'unit-10' }, { type: 'sensor', tempC: 21.5 });
    await farm.controller.sendReport({ hardwareId: 'unit-2' }, { speedControl: false, on: true });

    expect(await getBody('/discovered-devices')).toMatchObject([
      { hardwareId: 'unit-2', controllerId: farm.controller.credential.id, type: null, on: true, tempC: null },
      { hardwareId: 'unit-10', type: 'sensor', tempC: 21.5, conflictingDeviceId: null },
    ]);
  });

  it('gives an added device the controller and speedControl of its discovery', async () => {
    await farm.controller.sendReport({ hardwareId: 'fan-1' }, { speedControl: false, on: false });

    const { body } = await api.post('/devices', createRequest(1));

    expect(body).toMatchObject({ controllerId: farm.controller.credential.id, speedControl: false });
  });

  it('gives an added device its discovered state with the time of the last report', async () => {
    const updatedAt = formatTimestamp(server.clock.getTimeMs());
    await farm.controller.sendReport({ hardwareId: 'fan-1' }, { speedPct: 0, rpm: 20 });
    await farm.controller.sendReport({ hardwareId: 'fan-1' }, { on: true });
    await server.clock.jump(1_000);

    const { body } = await api.post('/devices', createRequest(1));

    expect(body.state).toMatchObject({ online: true, on: true, rpm: 20, updatedAt });
  });

  it('sends a command to an added device before its next report', async () => {
    await farm.controller.sendReport({ hardwareId: 'fan-1' }, { on: false, speedPct: 40 });
    const { body: fan } = await api.post('/devices', createRequest(1));

    await api.post(`/devices/${fan.id}/commands`, { action: 'on' });

    expect(await farm.controller.takeCommands()).toMatchObject([{ action: 'on', value: 40 }]);
  });

  it('does not give an added sensor a temperature that it last sent 5 min before its last report', async () => {
    await farm.controller.sendReport({ hardwareId: 'probe' }, { tempC: 21 });
    await server.clock.jump(300_000);
    await farm.controller.sendReport({ hardwareId: 'probe' }, { tempC: -127 });

    const { body } = await api.post('/devices', createRequest(1, { type: 'sensor', hardwareId: 'probe' }));

    expect(body.state).toMatchObject({ online: true, tempC: null });
  });

  it('takes the state from the requested one of two controllers', async () => {
    const otherController = await connectOtherController();
    await otherController.sendReport({ hardwareId: 'fan-1' }, { on: true });
    await server.clock.jump(1);
    await farm.controller.sendReport({ hardwareId: 'fan-1' }, { on: false });

    const { body } = await api.post('/devices', createRequest(1, { controllerId: otherController.credential.id }));

    expect(body.state.on).toBe(true);
  });

  it('applies the next report to the added device instead of listing it', async () => {
    await farm.controller.sendReport({ hardwareId: 'fan-1' }, { on: false });
    await api.post('/devices', createRequest(1));

    await farm.controller.sendReport({ hardwareId: 'fan-1' }, { on: true });

    expect(await getBody('/devices')).toMatchObject([{ state: { on: true } }]);
    expect(await getBody('/discovered-devices')).toEqual([]);
  });

  it("lists another controller's report of a known hardware id as a conflict", async () => {
    const fan = await farm.addDevice({}, { on: false });
    const otherController = await connectOtherController();

    await otherController.sendReport(fan, { on: true });

    expect(await getBody('/discovered-devices')).toMatchObject([
      { controllerId: otherController.credential.id, conflictingDeviceId: fan.id },
    ]);
  });

  it('ends a conflict when the device is reassigned', async () => {
    const fan = await farm.addDevice({}, { on: false });
    const otherController = await connectOtherController();
    await otherController.sendReport(fan, { on: true });

    await api.patch(`/devices/${fan.id}`, { controllerId: otherController.credential.id });
    await otherController.sendReport(fan, { on: true });

    expect((await getBody(`/devices/${fan.id}`)).state.on).toBe(true);
    expect(await getBody('/discovered-devices')).toEqual([]);
  });
});

describe('editing a device', () => {
  it('keeps the controller, state and position when the hardware id and barn are sent unchanged', async () => {
    const fan = await farm.addDevice(
      { hardwareId: 'fan-1', floorId: farm.barn.floorId, posX: 0.5, posY: 0.5 },
      { on: true },
    );

    const { body } = await api.patch(`/devices/${fan.id}`, createRequest(1));

    expect(body).toMatchObject({
      name: 'Fan 1',
      controllerId: farm.controller.credential.id,
      posX: 0.5,
      state: { on: true },
    });
  });

  it('resets the controller and the state for a new hardware id', async () => {
    const fan = await farm.addDevice({}, { on: false, fault: 'motor' });

    const { body } = await api.patch(`/devices/${fan.id}`, { hardwareId: 'replacement' });

    expect(body).toMatchObject({ hardwareId: 'replacement', controllerId: null, state: null });
  });

  it('takes the controller, speedControl and state of a discovered replacement unit', async () => {
    const fan = await farm.addDevice({}, { on: false });
    const { credential, sendReport } = await connectOtherController();
    await sendReport({ hardwareId: 'replacement' }, { speedControl: false, on: true });

    const { body } = await api.patch(`/devices/${fan.id}`, { hardwareId: 'replacement' });

    expect(body).toMatchObject({ controllerId: credential.id, speedControl: false, state: { on: true } });
  });

  it('does not pass the fault notResponding on to a replacement unit', async () => {
    const fan = await farm.addDevice({}, { on: false });
    await server.context.dispatcher.updateControl(farm.companyId, fan.id, { programFailureCount: 3 });

    await api.patch(`/devices/${fan.id}`, { hardwareId: 'replacement' });
    await farm.controller.sendReport({ hardwareId: 'replacement' }, { on: false });

    expect((await getBody(`/devices/${fan.id}`)).state.fault).toBeNull();
  });

  it.each([
    [{ hardwareId: 'fan-1' }, 'duplicateHardwareId'],
    [{ type: 'sprinkler' }, 'invalidRequest'],
    [{ posX: 1.5, posY: 0 }, 'invalidRequest'],
  ])('refuses %j with %s', async (update, code) => {
    await farm.addDevice({ hardwareId: 'fan-1' });
    const fan = await farm.addDevice();

    expect((await api.patch(`/devices/${fan.id}`, update)).body.code).toBe(code);
  });
});

describe('replacing the hardware of a locked fan', () => {
  let fan;

  beforeEach(async () => {
    fan = await farm.addDevice({}, { on: false });
    await api.put(`/devices/${fan.id}/maintenance-lock`, { note: 'New motor' });
    await farm.controller.acknowledgeCommands();
  });

  it.each([true, false])('sends the stop to a new unit that reports on: %s', async (on) => {
    await api.patch(`/devices/${fan.id}`, { hardwareId: 'replacement' });
    await farm.controller.sendReport({ hardwareId: 'replacement' }, { on });

    expect(await farm.controller.takeCommands()).toMatchObject([{ hardwareId: 'replacement', action: 'off' }]);
  });

  it('sends the stop to a discovered unit at once', async () => {
    await farm.controller.sendReport({ hardwareId: 'replacement' }, { on: false });

    const { body } = await api.patch(`/devices/${fan.id}`, { hardwareId: 'replacement' });

    expect(body.maintenanceLock.stopConfirmed).toBe(false);
    expect(await farm.controller.takeCommands()).toMatchObject([{ hardwareId: 'replacement', action: 'off' }]);
  });

  it('sends the stop to the successor of a deleted controller', async () => {
    await api.delete(`/controllers/${farm.controller.credential.id}`);
    const otherController = await connectOtherController();

    await otherController.sendReport(fan, { on: false });

    expect(await otherController.takeCommands()).toMatchObject([{ action: 'off', source: 'user' }]);
  });
});

describe.each([
  ['deleting', (device) => api.delete(`/devices/${device.id}`)],
  [
    'moving',
    async (device) => api.patch(`/devices/${device.id}`, { barnId: (await createBarn(server, farm.companyId)).id }),
  ],
])('%s a device', (_description, removeFromBarn) => {
  it('removes it from its groups and deletes a group that becomes empty', async () => {
    const [fan, otherFan] = [await farm.addDevice(), await farm.addDevice()];
    await api.post('/groups', { barnId: farm.barn.id, name: 'Pair', fanIds: [fan.id, otherFan.id] });
    await api.post('/groups', { barnId: farm.barn.id, name: 'Single', fanIds: [fan.id] });

    await removeFromBarn(fan);

    expect(await getBody('/groups')).toMatchObject([{ name: 'Pair', fanIds: [otherFan.id] }]);
  });

  it("keeps its readings in the barn's history", async () => {
    const sensor = await farm.addDevice({ type: 'sensor' }, { tempC: 20 });

    await removeFromBarn(sensor);

    const readings = await server.database
      .selectFrom('readings')
      .select('tempC')
      .where('barnId', '=', farm.barn.id)
      .execute();
    expect(readings).toEqual([{ tempC: 20 }]);
  });

  it.each(['fan', 'sensor'])('is refused for the %s of an active program, which is named', async (type) => {
    const programFarm = await createProgramFarm(server, farm);
    await programFarm.addActiveProgram({ name: 'Cooling' });

    const response = await removeFromBarn(programFarm[type]);

    expect(response.body).toMatchObject({ code: 'usedByActiveProgram', params: { programName: 'Cooling' } });
  });
});
