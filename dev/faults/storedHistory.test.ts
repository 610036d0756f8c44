import { execFileSync } from 'node:child_process';
import { DAY_MS, formatTimestamp, HOUR_MS, MINUTE_MS } from '@fanstead/domain/time';
import { createApiClient } from '@fanstead/server/testing/apiClient';
import { createPlanUpload } from '@fanstead/server/testing/routeAccess/populatedCompany';
import { createTestFarm } from '@fanstead/server/testing/testFarm';
import { startTestServer } from '@fanstead/server/testing/testServer';
import { beforeEach, expect, it, onTestFinished } from 'vitest';
import { createDatabaseUrl } from './testing/faultFixtures';

let server, farm, fan;

beforeEach(async () => {
  server = await startTestServer({ environment: { READING_RETENTION_DAYS: '2' } });
  onTestFinished(server.close);
  farm = await createTestFarm(server);
  fan = await farm.addDevice();
  for (const [ageMs, powerW] of [
    [DAY_MS, 600],
    [HOUR_MS, 1_200],
  ]) {
    await farm.controller.sendReport(fan, { powerW, ts: formatTimestamp(server.clock.getTimeMs() - ageMs) });
  }
  await server.clock.jump(MINUTE_MS);
});

it('drops the raw readings of an expired day and keeps its chart', async () => {
  await server.clock.jump(2 * DAY_MS);

  expect(await server.database.selectFrom('readings').select('powerW').execute()).toEqual([{ powerW: 1_200 }]);
  const { body } = await farm.admin.api.get(`/devices/${fan.id}/readings?range=7d`);
  expect(body).toMatchObject([{ powerW: 600 }, { powerW: 1_200 }]);
});

it('serves the same figures and plan from a restored pg_dump', async () => {
  const planPath = `/floors/${farm.barn.floorId}/plan`;
  await farm.admin.api.post(planPath, createPlanUpload());
  const restoredUrl = await createDatabaseUrl();

  const dump = execFileSync('pg_dump', ['--format=custom', server.context.config.DATABASE_URL]);
  execFileSync('pg_restore', ['--no-owner', '--exit-on-error', `--dbname=${restoredUrl}`], { input: dump });
  const startTime = formatTimestamp(server.clock.getTimeMs());
  const restoredServer = await startTestServer({ startTime, environment: { DATABASE_URL: restoredUrl } });
  onTestFinished(restoredServer.close);

  const restoredApi = createApiClient(restoredServer, farm.admin.createHeaders);
  const dashboard = (await restoredApi.get('/dashboard?range=7d')).body;
  expect(dashboard.energyTodayKwh).toBe(0.1);
  expect(dashboard).toEqual((await farm.admin.api.get('/dashboard?range=7d')).body);
  expect(await restoredApi.get(planPath)).toMatchObject({
    status: 200,
    body: (await farm.admin.api.get(planPath)).body,
  });
});
