import { alarmSchema } from '@fanstead/domain/schemas/alarm';
import { sessionSchema } from '@fanstead/domain/schemas/auth';
import { barnSchema } from '@fanstead/domain/schemas/barn';
import { dashboardSchema } from '@fanstead/domain/schemas/dashboard';
import { deviceSchema } from '@fanstead/domain/schemas/device';
import { fanGroupSchema } from '@fanstead/domain/schemas/group';
import { memberSchema } from '@fanstead/domain/schemas/member';
import { programSchema } from '@fanstead/domain/schemas/program';
import { readingSchema } from '@fanstead/domain/schemas/reading';
import { createApiClient, type ApiClient } from '@fanstead/server/testing/apiClient';
import { createManualClock } from '@fanstead/server/testing/manualClock';
import { connectTestSocket } from '@fanstead/server/testing/testSocket';
import type { Clock } from '@fanstead/server/time/clock';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createCompanyApi, signInAs } from '../demo/demoApi';
import type { DemoLogin } from '../demo/demoLogins';
import { createPlanForm } from '../demo/demoRequests';
import { createServiceStack, type ServiceStack } from '../launcher/runCommand';
import { startTemporaryDemo } from '../launcher/temporaryDemo';
import { startFakeApi } from './fakeApi';

async function startFake(services: ServiceStack, clock: Clock) {
  return services.add(await startFakeApi('127.0.0.1', 0, clock));
}

describe.each([
  { target: 'the real server', startTarget: startTemporaryDemo, createBarnStatus: 201 },
  { target: 'the fake API', startTarget: startFake, createBarnStatus: 501 },
])('API contract of $target', ({ startTarget, createBarnStatus }) => {
  const services = createServiceStack();
  const clock = createManualClock(Date.now());
  let httpUrl: string;
  let companyId: string;
  let api: ApiClient;
  let realtime: Awaited<ReturnType<typeof connectTestSocket>>;

  beforeAll(async () => {
    ({ httpUrl } = await startTarget(services, clock));
    const session = await signInAs(httpUrl, 'admin');
    companyId = session.memberships[0]!.companyId;
    api = createCompanyApi(httpUrl, session, companyId);
    realtime = await connectTestSocket({ httpUrl }, { companyId, createAccessToken: async () => session.accessToken });
    await clock.jump(30_000);
  });

  afterAll(services.stop);

  async function createApi(login: DemoLogin, activeCompanyId?: string) {
    const session = await signInAs(httpUrl, login);
    return createCompanyApi(httpUrl, session, activeCompanyId ?? session.memberships[0]!.companyId);
  }

  async function findByName(collectionPath: string, name: string) {
    return (await api.get(collectionPath)).body.find((record: { name: string }) => record.name === name);
  }

  async function getStatusEvents(commandId: string) {
    return (await realtime.getEvents('command')).filter(({ id }) => id === commandId).map(({ status }) => status);
  }

  it('lists both companies of the consultant after a token refresh', async () => {
    const { refreshToken } = await signInAs(httpUrl, 'consultant');

    const response = await createApiClient({ httpUrl }).post('/auth/refresh', { refreshToken });

    expect(sessionSchema.parse(response.body).memberships).toMatchObject([
      { companyName: 'Green Valley Farm', role: 'operator' },
      { companyName: 'Hillside Sheep Farm', role: 'admin' },
    ]);
  });

  it('answers 401 to a wrong password', async () => {
    const response = await api.post('/auth/login', { email: 'admin@fanstead.test', password: 'wrong-password' });

    expect(response).toMatchObject({ status: 401, body: { code: 'invalidCredentials' } });
  });

  it('accepts a reset request for an unknown address', async () => {
    expect((await api.post('/auth/reset', { email: 'nobody@fanstead.test' })).status).toBe(204);
  });

  it('answers 401 without a token', async () => {
    expect(await createApiClient({ httpUrl }).get('/barns')).toMatchObject({
      status: 401,
      body: { code: 'unauthenticated' },
    });
  });

  it('answers 403 to a user of another company', async () => {
    const outsiderApi = await createApi('empty', companyId);

    expect(await outsiderApi.get('/barns')).toMatchObject({ status: 403, body: { code: 'notMember' } });
  });

  it('answers 404 for a device of another company', async () => {
    const fan = await findByName('/devices', 'Parlour fan 1');
    const outsiderApi = await createApi('empty');

    expect((await outsiderApi.get(`/devices/${fan.id}`)).status).toBe(404);
  });

  it.each([
    ['/barns', barnSchema, 3],
    ['/devices', deviceSchema, 30],
    ['/groups', fanGroupSchema, 7],
    ['/programs', programSchema, 6],
    ['/members', memberSchema, 4],
  ])('answers %s with records of its schema', async (path, schema, recordCount) => {
    expect(
      schema
        .strict()
        .array()
        .parse((await api.get(path)).body),
    ).toHaveLength(recordCount);
  });

  it('answers with the figures of one barn', async () => {
    const barn = await findByName('/barns', 'Free-stall barn');

    const response = await api.get(`/dashboard?barnId=${barn.id}&range=7d`);

    expect(dashboardSchema.parse(response.body)).toMatchObject({ runningFanCount: 9, totalFanCount: 12 });
  });

  it('answers with the readings of a fan', async () => {
    const fan = await findByName('/devices', 'Alley fan 1');

    const response = await api.get(`/devices/${fan.id}/readings?range=24h`);

    expect(readingSchema.array().parse(response.body)[0]).toMatchObject({ rpm: 310, powerW: 137.5 });
  });

  it('raises an alarm for the faulted fan', async () => {
    await expect
      .poll(async () => alarmSchema.array().parse((await api.get('/alarms?kind=fault&status=active')).body))
      .toMatchObject([{ params: { subjectName: 'Alley fan 3', fault: 'Motor overheated' }, clearedAt: null }]);
  });

  it('acks a command and sends the new device state', async () => {
    const fan = await findByName('/devices', 'Loft fan');

    const response = await api.post(`/devices/${fan.id}/commands`, { action: 'setSpeed', value: 60 });

    expect(response).toMatchObject({ status: 201, body: { status: 'pending' } });
    await expect.poll(() => getStatusEvents(response.body.id)).toEqual(['pending', 'acked']);
    const state = (await realtime.getEvents('deviceState')).findLast(({ deviceId }) => deviceId === fan.id);
    expect(state).toMatchObject({ on: true, speedPct: 60, rpm: 840, rpmEstimated: true });
  });

  it('refuses the command of a viewer', async () => {
    const fan = await findByName('/devices', 'Loft fan');
    const viewerApi = await createApi('viewer');

    const response = await viewerApi.post(`/devices/${fan.id}/commands`, { action: 'on' });

    expect(response).toMatchObject({ status: 403, body: { code: 'forbidden' } });
  });

  it('refuses a speed of 62', async () => {
    const fan = await findByName('/devices', 'Loft fan');

    const response = await api.post(`/devices/${fan.id}/commands`, { action: 'setSpeed', value: 62 });

    expect(response).toMatchObject({ status: 400, body: { code: 'invalidRequest', params: { field: 'value' } } });
  });

  it('gives the working, offline, faulted and never-acking fan of a group each its own result', async () => {
    const group = await findByName('/groups', 'Feed alley');

    const [working, offline, faulted, neverAcking] = (await api.post(`/groups/${group.id}/actions`, { action: 'on' }))
      .body;

    expect(offline).toMatchObject({ status: 'failed', failureReason: 'deviceOffline' });
    await expect.poll(() => getStatusEvents(working.id)).toEqual(['pending', 'acked']);
    await expect.poll(() => getStatusEvents(faulted.id)).toEqual(['pending', 'failed']);
    await clock.advance(10_000);
    await expect.poll(() => getStatusEvents(neverAcking.id)).toEqual(['pending', 'timeout']);
  });

  it('tests a program with a temperature', async () => {
    const program = await findByName('/programs', 'Milking comfort');

    const response = await api.post(`/programs/${program.id}/test`, { tempC: 27 });

    const command = { action: 'setSpeed', value: 50 };
    expect(response).toMatchObject({ status: 200, body: { passed: true, commands: [command, command] } });
  });

  it('refuses to activate a conflicting program and names the other one', async () => {
    const program = await findByName('/programs', 'Heat wave');

    const response = await api.post(`/programs/${program.id}/activate`);

    expect(response.body).toMatchObject({ code: 'programConflict', params: { programName: 'Summer cooling' } });
  });

  it.each([
    ['activate', 'Milking comfort', 'active'],
    ['deactivate', 'Holding pen cooling', 'inactive'],
  ])('sends programState after /%s', async (action, name, state) => {
    const program = await findByName('/programs', name);

    await api.post(`/programs/${program.id}/${action}`);

    expect((await realtime.getEvents('programState')).findLast(({ id }) => id === program.id)).toMatchObject({ state });
  });

  it('serves an uploaded plan', async () => {
    const { floors } = await findByName('/barns', 'Milking parlour');
    const form = await createPlanForm('<svg xmlns="http://www.w3.org/2000/svg" width="40" height="30"/>');

    const { body: floor } = await api.post(`/floors/${floors[0].id}/plan`, form);

    expect(floor).toMatchObject({ widthPx: 40, heightPx: 30 });
    expect((await api.get(floor.planImageUrl)).headers.get('Content-Type')).toBe('image/jpeg');
  });

  it(`answers ${createBarnStatus} to POST /barns, which only the real server implements`, async () => {
    const emptyCompanyApi = await createApi('empty');

    expect((await emptyCompanyApi.post('/barns', { name: 'North 1', species: 'cattle' })).status).toBe(
      createBarnStatus,
    );
  });
});
