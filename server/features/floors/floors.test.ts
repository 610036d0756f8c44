import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createBarn, createDevice } from '../../testing/fixtures';
import { createTestFarm } from '../../testing/testFarm';
import { createBlankImage, uploadPlan } from '../../testing/testPlans';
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

function createPng(width, height) {
  return createBlankImage(width, height).png().toBuffer();
}

function addPlacedDevice() {
  return farm.addDevice({ floorId: farm.barn.floorId, posX: 0.25, posY: 0.75 });
}

function savePositions(positions) {
  return api.patch(`/floors/${farm.barn.floorId}/positions`, { positions });
}

async function getFloors() {
  return (await api.get(`/barns/${farm.barn.id}`)).body.floors;
}

describe('floors', () => {
  it('keeps the order of creation after a rename', async () => {
    await api.post(`/barns/${farm.barn.id}/floors`, { label: 'Attic' });

    await api.patch(`/floors/${farm.barn.floorId}`, { label: 'Ground' });

    expect(await getFloors()).toMatchObject([{ label: 'Ground' }, { label: 'Attic' }]);
  });

  it('removes the positions of the devices on a deleted floor', async () => {
    const device = await addPlacedDevice();
    await api.post(`/barns/${farm.barn.id}/floors`, { label: 'Attic' });

    await api.delete(`/floors/${farm.barn.floorId}`);

    expect(await farm.getDevice(device)).toMatchObject({ floorId: null, posX: null, posY: null });
  });

  it('keeps the last floor when both floors are deleted concurrently', async () => {
    await api.post(`/barns/${farm.barn.id}/floors`, { label: 'Attic' });

    const responses = await Promise.all((await getFloors()).map(({ id }) => api.delete(`/floors/${id}`)));

    expect(responses.flatMap(({ body }) => body.code ?? [])).toEqual(['lastFloor']);
    expect(await getFloors()).toHaveLength(1);
  });
});

describe('plans', () => {
  it('serves an uploaded plan as a JPEG file at planImageUrl', async () => {
    const { body: floor } = await uploadPlan(farm, await createPng(300, 200));

    const response = await api.get(floor.planImageUrl);

    expect(floor).toMatchObject({ widthPx: 300, heightPx: 200 });
    expect(response.headers.get('Content-Type')).toBe('image/jpeg');
    expect(await sharp(response.body).metadata()).toMatchObject({ format: 'jpeg', width: 300 });
  });

  it('gives a replaced plan a new URL', async () => {
    const { body: firstFloor } = await uploadPlan(farm, await createPng(300, 200));

    const { body: secondFloor } = await uploadPlan(farm, await createPng(300, 200));

    expect(secondFloor.planImageUrl).not.toBe(firstFloor.planImageUrl);
  });

  it('keeps the positions when the plan is replaced', async () => {
    await uploadPlan(farm, await createPng(300, 200));
    const device = await addPlacedDevice();

    await uploadPlan(farm, await createPng(100, 400));

    expect(await farm.getDevice(device)).toMatchObject({ posX: 0.25, posY: 0.75 });
  });

  it.each([
    ['truncated', async () => (await createPng(300, 200)).subarray(0, 200), 400, 'invalidImage'],
    ['not an image', async () => Buffer.from('plain text'), 400, 'invalidImage'],
    ['oversized', async () => Buffer.alloc(20 * 1024 * 1024 + 1), 413, 'imageTooLarge'],
  ])('refuses a file that is %s and keeps the old plan', async (_description, createFile, status, code) => {
    const { body: floor } = await uploadPlan(farm, await createPng(300, 200));

    const response = await uploadPlan(farm, await createFile());

    expect(response).toMatchObject({ status, body: { code } });
    expect(await getFloors()).toEqual([floor]);
  });

  it.each([
    ['a file in another field', async () => uploadPlan(farm, await createPng(3, 2), 'photo')],
    ['a JSON body', () => api.post(`/floors/${farm.barn.floorId}/plan`, {})],
  ])('names the expected field for %s', async (_description, sendRequest) => {
    expect(await sendRequest()).toMatchObject({ status: 400, body: { params: { field: 'image' } } });
  });

  it('answers 404 to a member of another company', async () => {
    const { body: floor } = await uploadPlan(farm, await createPng(300, 200));
    const otherFarm = await createTestFarm(server);

    expect((await otherFarm.admin.api.get(floor.planImageUrl)).status).toBe(404);
  });
});

describe('positions', () => {
  it('sets and removes positions in one request', async () => {
    const [unplacedFan, placedFan] = [await farm.addDevice(), await addPlacedDevice()];

    await savePositions([
      { deviceId: unplacedFan.id, posX: 0, posY: 1 },
      { deviceId: placedFan.id, posX: null, posY: null },
    ]);

    expect(await farm.getDevice(unplacedFan)).toMatchObject({ floorId: farm.barn.floorId, posX: 0, posY: 1 });
    expect(await farm.getDevice(placedFan)).toMatchObject({ floorId: null, posX: null, posY: null });
  });

  it('saves nothing when one device is in another barn', async () => {
    const fan = await farm.addDevice();
    const otherFan = await createDevice(server, await createBarn(server, farm.companyId), { name: 'Annex fan' });

    const response = await savePositions([fan, otherFan].map(({ id }) => ({ deviceId: id, posX: 0.5, posY: 0.5 })));

    expect(response.body).toMatchObject({ code: 'barnMismatch', params: { name: 'Annex fan' } });
    expect((await farm.getDevice(fan)).posX).toBeNull();
  });
});
