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
  farm = await createTestFarm(server);
  api = farm.admin.api;
});

function postGroup(fans) {
  return api.post('/groups', { barnId: farm.barn.id, name: 'Feed alley', fanIds: fans.map(({ id }) => id) });
}

async function createGroup(fans) {
  return (await postGroup(fans)).body;
}

function addStoppedFan(name, overrides) {
  return farm.addDevice({ name, hardwareId: name.replace(' ', '-'), ...overrides }, { on: false });
}

async function addFans(count) {
  const devices = Array.from({ length: count }, (_, index) => ({
    barnId: farm.barn.id,
    type: 'fan',
    name: `Fan ${index}`,
    hardwareId: `fan-${index}`,
  }));
  return (await api.post('/devices/bulk', { devices })).body;
}

describe('group records', () => {
  it('lists each fan once, in natural name order', async () => {
    const [tenthFan, secondFan] = [await addStoppedFan('Fan 10'), await addStoppedFan('Fan 2')];

    const response = await postGroup([tenthFan, secondFan, tenthFan]);

    expect(response).toMatchObject({ status: 201, body: { name: 'Feed alley', fanIds: [secondFan.id, tenthFan.id] } });
  });

  it.each([
    [0, 400],
    [1, 201],
    [50, 201],
    [51, 400],
  ])('answers a group of %i fans with status %i', async (fanCount, expectedStatus) => {
    const fans = await addFans(51);

    expect((await postGroup(fans.slice(0, fanCount))).status).toBe(expectedStatus);
  });

  it.each([
    ['a sprinkler', () => farm.addDevice({ type: 'sprinkler' }), 'wrongDeviceType'],
    [
      'a fan of another barn',
      async () => createDevice(server, await createBarn(server, farm.companyId)),
      'barnMismatch',
    ],
    ['a fan of another company', async () => (await createTestFarm(server)).addDevice(), 'notFound'],
  ])('refuses %s', async (_description, createInvalidMember, code) => {
    const response = await postGroup([await farm.addDevice(), await createInvalidMember()]);

    expect(response.body.code).toBe(code);
    expect((await api.get('/groups')).body).toEqual([]);
  });

  it('replaces the fans and keeps the name', async () => {
    const [firstFan, secondFan] = await addFans(2);
    const group = await createGroup([firstFan]);

    await api.patch(`/groups/${group.id}`, { fanIds: [secondFan.id] });

    expect((await api.get(`/groups/${group.id}`)).body).toMatchObject({ name: 'Feed alley', fanIds: [secondFan.id] });
  });

  it('refuses another barn while the fans are those of the former one', async () => {
    const group = await createGroup(await addFans(1));
    const otherBarn = await createBarn(server, farm.companyId);

    expect((await api.patch(`/groups/${group.id}`, { barnId: otherBarn.id })).body.code).toBe('barnMismatch');
  });

  it('keeps the fans of a deleted group', async () => {
    const group = await createGroup(await addFans(2));

    await api.delete(`/groups/${group.id}`);

    expect((await api.get('/groups')).body).toEqual([]);
    expect((await api.get('/devices')).body).toHaveLength(2);
  });
});

describe('the target group of an active program', () => {
  let memberFan, otherFan, programFarm, group;

  beforeEach(async () => {
    [memberFan, otherFan] = await addFans(2);
    programFarm = await createProgramFarm(server, farm);
    group = await createGroup([memberFan]);
    await programFarm.addActiveProgram({ name: 'Cooling', targetGroupId: group.id });
  });

  it('cannot be deleted', async () => {
    const response = await api.delete(`/groups/${group.id}`);

    expect(response.body).toMatchObject({ code: 'usedByActiveProgram', params: { programName: 'Cooling' } });
  });

  it('cannot be moved to another barn', async () => {
    const otherBarn = await createBarn(server, farm.companyId);
    const fanIds = [(await createDevice(server, otherBarn)).id];

    const response = await api.patch(`/groups/${group.id}`, { barnId: otherBarn.id, fanIds });

    expect(response.body).toMatchObject({ code: 'usedByActiveProgram', params: { programName: 'Cooling' } });
  });

  it('passes a change of its fans on to the program', async () => {
    await api.patch(`/groups/${group.id}`, { fanIds: [otherFan.id] });

    expect((await api.get(`/devices/${memberFan.id}`)).body.activeProgram).toBeNull();
    expect((await api.get(`/devices/${otherFan.id}`)).body.activeProgram.name).toBe('Cooling');
  });

  it('refuses a fan of another active program and stays unchanged', async () => {
    await programFarm.addActiveProgram({ name: 'Night', targetFanIds: [otherFan.id] });

    const response = await api.patch(`/groups/${group.id}`, { fanIds: [memberFan.id, otherFan.id] });

    expect(response.body).toMatchObject({ code: 'programConflict', params: { programName: 'Night' } });
    expect((await api.get(`/groups/${group.id}`)).body).toEqual(group);
  });
});

describe('group actions', () => {
  async function runAction(fans, request, client = api) {
    return client.post(`/groups/${(await createGroup(fans)).id}/actions`, request);
  }

  it('sends one command per fan', async () => {
    await runAction([await addStoppedFan('Fan 1'), await addStoppedFan('Fan 2')], { action: 'setSpeed', value: 60 });

    expect(await farm.controller.takeCommands()).toMatchObject([
      { hardwareId: 'Fan-1', source: 'group', action: 'setSpeed', value: 60 },
      { hardwareId: 'Fan-2', source: 'group', action: 'setSpeed', value: 60 },
    ]);
  });

  it('fails the commands of offline and locked fans at once', async () => {
    const fans = [await addStoppedFan('Fan 1'), await farm.addDevice({ name: 'Fan 2' }), await addStoppedFan('Fan 3')];
    await api.put(`/devices/${fans[2].id}/maintenance-lock`, { note: 'Belt' });

    const { body: commands } = await runAction(fans, { action: 'on' });

    expect(commands).toMatchObject([
      { status: 'pending', issuedByName: 'Test admin' },
      { status: 'failed', failureReason: 'deviceOffline' },
      { status: 'failed', failureReason: 'deviceLocked' },
    ]);
  });

  it('starts relay fans 500 ms apart, in name order', async () => {
    const relay = { speedControl: false };
    await runAction([await addStoppedFan('Fan 10', relay), await addStoppedFan('Fan 2', relay)], { action: 'on' });

    await server.clock.advance(499);
    expect(await farm.controller.takeCommands()).toMatchObject([{ hardwareId: 'Fan-2' }]);
    await server.clock.advance(1);
    expect(await farm.controller.takeCommands()).toMatchObject([{ hardwareId: 'Fan-10' }]);
  });

  it.each([
    ['operator', 201],
    ['viewer', 403],
  ])('answers the role %s with status %i', async (role, expectedStatus) => {
    const member = await createMember(server, farm.companyId, role);

    expect((await runAction(await addFans(1), { action: 'off' }, member.api)).status).toBe(expectedStatus);
  });
});
