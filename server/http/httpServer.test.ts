import { afterAll, beforeAll, expect, it } from 'vitest';
import { createServer } from '../createServer';
import { createApiClient } from '../testing/apiClient';
import { createTestFarm } from '../testing/testFarm';
import { startTestServer } from '../testing/testServer';
import { createHttpServer } from './httpServer';

let server, farm;

beforeAll(async () => {
  server = await startTestServer();
  farm = await createTestFarm(server);
});
afterAll(() => server.close());

it('answers /health without a token and with the server time', async () => {
  const response = await createApiClient(server).get('/health');

  expect(response.body).toEqual({ status: 'ok' });
  expect(response.headers.get('X-Server-Time')).toBe('1814781600000');
});

it('describes a route and its permission in the OpenAPI document', async () => {
  const { body } = await createApiClient(server).get('/openapi.json');

  expect(body.paths['/devices/{id}/commands'].post).toMatchObject({
    'x-permission': 'control',
    security: [{ accessToken: [], companyId: [] }],
  });
});

it('refuses to register a route without a permission', async () => {
  const app = await createHttpServer(server.context);

  expect(() => app.get('/open', async () => 'data')).toThrow('route GET /open has no config.permission');
});

it('answers an unknown route with an error body', async () => {
  expect(await farm.admin.api.get('/unknown')).toMatchObject({ status: 404, body: { code: 'notFound' } });
});

it('names the invalid path parameter', async () => {
  expect((await farm.admin.api.get('/devices/7')).body).toEqual({
    code: 'invalidRequest',
    message: 'id: Invalid UUID',
    params: { field: 'id' },
  });
});

it.each(['application/json', 'application/x-www-form-urlencoded'])('accepts an empty %s body', async (contentType) => {
  const api = createApiClient(server, async () => ({
    ...(await farm.admin.createHeaders()),
    'Content-Type': contentType,
  }));

  expect((await api.post('/alarms/test')).status).toBe(200);
});

it.each(['/dashboard?barnId=&range=', '/alarms?status=&kind=&barnId=&limit=&createdBefore='])(
  'treats the empty parameters of %s as absent',
  async (path) => {
    expect((await farm.admin.api.get(path)).status).toBe(200);
  },
);

it('refuses a body above 256 KB', async () => {
  const fan = await farm.addDevice();

  const response = await farm.admin.api.post(`/devices/${fan.id}/commands`, { action: 'x'.repeat(262_144) });

  expect(response).toMatchObject({ status: 413, body: { code: 'payloadTooLarge' } });
});

it('refuses to start a second server on one database', async () => {
  await expect(createServer(server.context)).rejects.toThrow('another Fanstead server is running on it');
});
