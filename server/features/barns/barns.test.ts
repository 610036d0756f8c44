import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createBarn, createDevice } from '../../testing/fixtures';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';
import { connectTestSocket } from '../../testing/testSocket';

let server, farm, api;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  farm = await createTestFarm(server);
  api = farm.admin.api;
});

describe('creating a barn', () => {
  it('returns it with one floor, no fans and no climate', async () => {
    const response = await api.post('/barns', { name: '  North\n1 ', species: 'cattle' });

    expect(response.status).toBe(201);
    expect(response.body).toMatchObject({
      name: 'North 1',
      species: 'cattle',
      fanCount: 0,
      tempC: null,
      thi: null,
      floors: [{ label: '1', planImageUrl: null }],
    });
  });

  it.each([
    ['name', { name: ' ' }],
    ['name', { name: 'x'.repeat(41) }],
    ['species', { species: 'goat' }],
    ['thiThreshold', { species: 'sheep', thiThreshold: 80 }],
    ['thiThreshold', { species: 'cattle', thiThreshold: 25 }],
  ])('refuses an invalid %s in %j', async (field, values) => {
    const response = await api.post('/barns', { name: 'North 1', species: 'cattle', ...values });

    expect(response).toMatchObject({ status: 400, body: { params: { field } } });
  });

  it('announces the change to connected apps', async () => {
    const socket = await connectTestSocket(server, farm.admin);

    await api.post('/barns', { name: 'North 1', species: 'cattle' });

    expect(await socket.getEvents('recordsChanged')).toEqual([{ collections: ['barns'] }]);
  });
});

describe('listing barns', () => {
  it('sorts names naturally', async () => {
    for (const name of ['Barn 10', 'Barn 2']) await createBarn(server, farm.companyId, { name });

    expect((await api.get('/barns')).body.map(({ name }) => name)).toEqual(['Barn 2', 'Barn 10', 'Main barn']);
  });

  it('counts only the fans of each barn', async () => {
    await createDevice(server, await createBarn(server, farm.companyId, { name: 'Annex' }));
    for (const type of ['fan', 'fan', 'sprinkler']) await farm.addDevice({ type });

    expect((await api.get('/barns')).body).toMatchObject([{ fanCount: 1 }, { fanCount: 2 }]);
  });

  it('averages the sensors that have no fault', async () => {
    await farm.addDevice({ type: 'sensor' }, { tempC: 29, humidityPct: 100 });
    await farm.addDevice({ type: 'sensor' }, { tempC: 31 });
    await farm.addDevice({ type: 'sensor' }, { tempC: 50, fault: 'probe' });

    const [barn] = (await api.get('/barns')).body;

    expect(barn).toMatchObject({ tempC: 30, humidityPct: 100, thi: expect.closeTo(86) });
  });
});

describe('editing a barn', () => {
  it('changes only the given fields', async () => {
    await api.patch(`/barns/${farm.barn.id}`, { thiThreshold: 75, lowTempThresholdC: 2 });

    const { body } = await api.patch(`/barns/${farm.barn.id}`, { name: 'South', species: 'mixed' });

    expect(body).toMatchObject({ name: 'South', species: 'mixed', thiThreshold: 75, lowTempThresholdC: 2 });
  });

  it('resets a THI threshold that is on the scale of the former species', async () => {
    await api.patch(`/barns/${farm.barn.id}`, { thiThreshold: 75 });

    const { body } = await api.patch(`/barns/${farm.barn.id}`, { species: 'sheep' });

    expect(body.thiThreshold).toBeNull();
  });
});

describe('deleting a barn', () => {
  it('removes a barn without devices', async () => {
    const response = await api.delete(`/barns/${farm.barn.id}`);

    expect(response.status).toBe(204);
    expect((await api.get('/barns')).body).toEqual([]);
  });

  it('refuses a barn with devices and gives their count', async () => {
    await farm.addDevice({ type: 'sensor' });

    const response = await api.delete(`/barns/${farm.barn.id}`);

    expect(response).toMatchObject({ status: 409, body: { code: 'barnNotEmpty', params: { count: 1 } } });
  });
});
