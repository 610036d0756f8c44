import { DAY_MS, MINUTE_MS } from '@fanstead/domain/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createBarn, createDevice, createMember } from '../../testing/fixtures';
import { createProgramFarm } from '../../testing/programFarm';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';

let server, farm, api;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  farm = await createProgramFarm(server, await createTestFarm(server));
  api = farm.admin.api;
});

async function getProgram({ id }) {
  return (await api.get(`/programs/${id}`)).body;
}

function editProgram({ id, version }, fields) {
  return api.patch(`/programs/${id}`, { version, ...fields });
}

function activateProgram({ id }) {
  return api.post(`/programs/${id}/activate`);
}

async function testProgram({ id }, request = { tempC: 27 }) {
  return (await api.post(`/programs/${id}/test`, request)).body;
}

async function addGroup(fans) {
  return (await api.post('/groups', { barnId: farm.barn.id, name: 'Alley', fanIds: fans.map(({ id }) => id) })).body;
}

describe('saving', () => {
  it('creates a draft in the barn of its targets, with sorted rules', async () => {
    const program = await farm.addProgram({
      rules: [
        { thresholdC: 30, speedPct: 90 },
        { thresholdC: 9, speedPct: 20 },
      ],
    });

    expect(await getProgram(program)).toMatchObject({
      state: 'draft',
      version: 1,
      barnId: farm.barn.id,
      rules: [{ thresholdC: 9 }, { thresholdC: 30 }],
    });
  });

  it('keeps the fields that an edit omits', async () => {
    const program = await farm.addProgram({ hysteresisC: 1 });

    expect((await editProgram(program, { name: 'Summer' })).body).toEqual({ ...program, name: 'Summer', version: 2 });
  });

  it('replaces single fans with a group', async () => {
    const group = await addGroup([farm.fan]);

    const { body } = await editProgram(await farm.addProgram(), { targetGroupId: group.id });

    expect(body).toMatchObject({ targetGroupId: group.id, targetFanIds: [] });
  });

  it('validates an edit together with the stored fields', async () => {
    const { status, body } = await editProgram(await farm.addProgram(), { failSafeSpeedPct: 0 });

    expect([status, body.params.field]).toEqual([400, 'failSafeSpeedPct']);
  });

  it('accepts only one of two edits of the same version', async () => {
    const program = await farm.addProgram();

    const responses = await Promise.all([editProgram(program, { name: 'A' }), editProgram(program, { name: 'B' })]);

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('refuses a device of the wrong type', async () => {
    const { body } = await editProgram(await farm.addProgram(), { sensorIds: [farm.fan.id] });

    expect(body).toMatchObject({ code: 'wrongDeviceType', params: { deviceName: 'Fan 1' } });
  });

  it('refuses a sensor of another barn', async () => {
    const sensor = await createDevice(server, await createBarn(server, farm.companyId), { type: 'sensor' });

    expect((await editProgram(await farm.addProgram(), { sensorIds: [sensor.id] })).body.code).toBe('barnMismatch');
  });
});

describe('access', () => {
  async function listStatuses(client, { id }) {
    const responses = [
      await client.get(`/programs/${id}`),
      await client.post(`/programs/${id}/test`, { tempC: 27 }),
      await client.post(`/programs/${id}/activate`),
      await client.post(`/programs/${id}/deactivate`),
      await client.patch(`/programs/${id}`, { version: 1, name: 'Edited' }),
      await client.delete(`/programs/${id}`),
    ];
    return responses.map(({ status }) => status);
  }

  it.each([
    ['viewer', [200, 403, 403, 403, 403, 403]],
    ['operator', [200, 200, 200, 200, 403, 403]],
    ['admin', [200, 200, 200, 200, 200, 204]],
  ])('answers a %s with %j for get, test, activate, deactivate, edit and delete', async (role, expected) => {
    const member = await createMember(server, farm.companyId, role);

    expect(await listStatuses(member.api, await farm.addProgram())).toEqual(expected);
  });

  it('hides a program from another company', async () => {
    const { admin } = await createTestFarm(server);

    expect(await listStatuses(admin.api, await farm.addProgram())).toEqual([404, 404, 404, 404, 404, 404]);
    expect((await admin.api.get('/programs')).body).toEqual([]);
  });

  it("answers 404 for another company's device in the body", async () => {
    const valve = await (await createTestFarm(server)).addDevice({ type: 'sprinkler' });
    const sprinkler = { deviceId: valve.id, aboveC: 28, runMin: 2, cooldownMin: 10 };

    expect((await editProgram(await farm.addProgram(), { sprinkler })).status).toBe(404);
  });
});

describe('testing', () => {
  it('moves a passed draft to testing and sends nothing', async () => {
    const program = await farm.addProgram();

    const result = await testProgram(program);

    expect(result).toMatchObject({
      passed: true,
      commands: [{ deviceId: farm.fan.id, action: 'setSpeed', value: 50 }],
    });
    expect((await getProgram(program)).state).toBe('testing');
    expect(await farm.controller.takeCommands()).toEqual([]);
  });

  it('returns to draft and names a sensor whose last reading is older than 24 h', async () => {
    const program = await farm.addTestedProgram();
    await server.clock.jump(DAY_MS + 5 * MINUTE_MS);

    expect((await testProgram(program)).errors).toMatchObject([{ code: 'sensorWithoutData', deviceName: 'Probe 1' }]);
    expect(await getProgram(program)).toMatchObject({ state: 'draft', lastTestPassedAt: null });
  });

  it('keeps an active program active when its test fails', async () => {
    const program = await farm.addActiveProgram();
    await server.clock.jump(DAY_MS + 5 * MINUTE_MS);

    expect((await testProgram(program)).passed).toBe(false);
    expect((await getProgram(program)).state).toBe('active');
  });

  it('compares the estimated energy with the energy really used', async () => {
    const fan = await farm.addDevice({ ratedPowerW: 1200 }, { speedPct: 100, powerW: 1200 });
    const program = await farm.addProgram({ targetFanIds: [fan.id] });
    await server.clock.jump(5 * MINUTE_MS);

    const { history } = await testProgram(program, { range: '24h' });

    expect(history.estimatedKwh).toBeCloseTo(0.0125, 6);
    expect(history.actualKwh).toBeCloseTo(0.1, 6);
  });
});

describe('activation', () => {
  it('evaluates at once', async () => {
    const program = await farm.addActiveProgram();

    expect(program).toMatchObject({ state: 'active', evaluation: { inputC: 27, speedPct: 50 } });
    expect(await farm.controller.takeCommands()).toMatchObject([{ action: 'setSpeed', value: 50, source: 'program' }]);
  });

  it('is refused after an edit until a new test passes', async () => {
    const program = await farm.addTestedProgram();
    await editProgram(program, { name: 'Edited' });

    expect((await activateProgram(program)).body.code).toBe('programNotTested');
    await testProgram(program);
    expect((await activateProgram(program)).body.state).toBe('active');
  });

  it('needs no new test for an unedited inactive program', async () => {
    const program = await farm.addActiveProgram();
    await api.post(`/programs/${program.id}/deactivate`);

    expect((await activateProgram(program)).body.state).toBe('active');
  });

  it('names the active program that has the same sprinkler', async () => {
    const valve = await farm.addDevice({ type: 'sprinkler', name: 'Soaker' });
    const sprinkler = { deviceId: valve.id, aboveC: 28, runMin: 2, cooldownMin: 10 };
    await farm.addActiveProgram({ name: 'First', sprinkler });
    const second = await farm.addTestedProgram({ targetFanIds: [(await farm.addDevice()).id], sprinkler });

    const { status, body } = await activateProgram(second);

    expect([status, body.params]).toEqual([409, { programName: 'First', deviceName: 'Soaker' }]);
  });

  it('accepts exactly one of two conflicting activations at once', async () => {
    const programs = [await farm.addTestedProgram({ name: 'A' }), await farm.addTestedProgram({ name: 'B' })];

    const responses = await Promise.all(programs.map(activateProgram));

    const [accepted, refused] = responses.sort((first, second) => first.status - second.status);
    expect(accepted.body.state).toBe('active');
    expect(refused.body).toMatchObject({ code: 'programConflict', params: { programName: accepted.body.name } });
  });

  it('is refused when a fan was deleted after the test', async () => {
    const program = await farm.addTestedProgram();
    await api.delete(`/devices/${farm.fan.id}`);

    expect((await activateProgram(program)).body.params.errors).toMatchObject([{ code: 'fanMissing' }]);
  });

  it('is refused when the group was deleted after the test', async () => {
    const group = await addGroup([farm.fan]);
    const program = await farm.addTestedProgram({ targetGroupId: group.id });
    await api.delete(`/groups/${group.id}`);

    expect((await activateProgram(program)).body.params.errors).toMatchObject([{ code: 'noTargets' }]);
  });
});

describe('save, test and activate', () => {
  it('applies the new rules at once', async () => {
    const program = await farm.addActiveProgram();
    await farm.controller.acknowledgeCommands();

    const { body } = await editProgram(program, { rules: [{ thresholdC: 20, speedPct: 80 }], activate: true });

    expect(body).toMatchObject({ state: 'active', version: 2 });
    expect(await farm.controller.takeCommands()).toMatchObject([{ value: 80 }]);
  });

  it('changes nothing when the test fails', async () => {
    const program = await farm.addActiveProgram();
    const sensorWithoutData = await farm.addDevice({ type: 'sensor' });

    const { body } = await editProgram(program, { sensorIds: [sensorWithoutData.id], activate: true });

    expect(body.code).toBe('programTestFailed');
    expect(await getProgram(program)).toEqual(program);
  });

  it('changes nothing when the activation conflicts', async () => {
    await farm.addActiveProgram();
    const program = await farm.addActiveProgram({ targetFanIds: [(await farm.addDevice()).id] });

    const { body } = await editProgram(program, { targetFanIds: [farm.fan.id], activate: true });

    expect(body.code).toBe('programConflict');
    expect(await getProgram(program)).toEqual(program);
  });
});

describe('records that an active program uses', () => {
  it('refuses to delete its fan, sensor, group and barn, and names it', async () => {
    const group = await addGroup([farm.fan]);
    await farm.addActiveProgram({ targetGroupId: group.id });
    const paths = [
      `/devices/${farm.fan.id}`,
      `/devices/${farm.sensor.id}`,
      `/groups/${group.id}`,
      `/barns/${farm.barn.id}`,
    ];

    const responses = await Promise.all(paths.map((path) => api.delete(path)));

    expect(responses.map(({ body }) => body.params.programName)).toEqual(['Cooling', 'Cooling', 'Cooling', 'Cooling']);
  });

  it('accepts only one of a concurrent activation and sensor deletion', async () => {
    const program = await farm.addTestedProgram();

    const responses = await Promise.all([activateProgram(program), api.delete(`/devices/${farm.sensor.id}`)]);

    expect(responses.filter(({ status }) => status === 409)).toHaveLength(1);
  });

  it('refuses a group edit that would create a conflict', async () => {
    const otherFan = await farm.addDevice();
    const group = await addGroup([otherFan]);
    await farm.addActiveProgram({ name: 'Single fan' });
    await farm.addActiveProgram({ targetGroupId: group.id });

    const { body } = await api.patch(`/groups/${group.id}`, { fanIds: [otherFan.id, farm.fan.id] });

    expect(body).toMatchObject({ code: 'programConflict', params: { programName: 'Single fan' } });
    expect((await api.get(`/groups/${group.id}`)).body.fanIds).toEqual([otherFan.id]);
  });

  it('controls the new members after a group edit', async () => {
    const newFan = await farm.addDevice({ hardwareId: 'new' }, { on: false });
    const group = await addGroup([farm.fan]);
    await farm.addActiveProgram({ targetGroupId: group.id });
    await farm.controller.acknowledgeCommands();

    await api.patch(`/groups/${group.id}`, { fanIds: [newFan.id] });
    await farm.runCycle(31);

    expect(await farm.controller.takeCommands()).toMatchObject([{ hardwareId: 'new', value: 100 }]);
  });
});
