import { formatTimestamp, MINUTE_MS } from '@fanstead/domain/time';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { createBarn, createDevice } from '../../testing/fixtures';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';
import { processAllDirtyBuckets } from '../rollups/rollupJob';

let server;

beforeAll(async () => {
  server = await startTestServer({ startTime: '2027-03-01T10:00:00Z' });
});
afterAll(() => server.close());

describe('key figures', () => {
  let farm, sheepBarn;

  beforeAll(async () => {
    farm = await createTestFarm(server);
    sheepBarn = await createBarn(server, farm.companyId, { species: 'sheep' });
    await farm.addDevice({ type: 'sensor' }, { tempC: 20, humidityPct: 50 });
    await farm.addDevice({}, { on: true, rpm: 900, powerW: 1_200 });
    await farm.addDevice({}, { on: false, powerW: 0, fault: 'overload' });
    const sheepSensor = await createDevice(server, sheepBarn, { type: 'sensor' });
    await farm.controller.sendReport(sheepSensor, { tempC: 24, humidityPct: 100 });
    await server.clock.jump(MINUTE_MS);
  });

  it('cover the whole farm by default', async () => {
    expect((await farm.admin.api.get('/dashboard')).body).toEqual({
      averageTempC: 22,
      averageHumidityPct: 75,
      runningFanCount: 1,
      totalFanCount: 2,
      totalPowerKw: 1.2,
      energyTodayKwh: 0.02,
      activeAlarmCount: 1,
      thi: 24,
      thiLevel: 'severe',
      thiBarnId: sheepBarn.id,
      series: [{ ts: '2027-03-01T10:00:00.000Z', tempC: 22, powerW: 1_200, rpm: 900 }],
    });
  });

  it('cover one barn with barnId', async () => {
    expect((await farm.admin.api.get(`/dashboard?barnId=${sheepBarn.id}`)).body).toMatchObject({
      averageTempC: 24,
      totalFanCount: 0,
      totalPowerKw: null,
      energyTodayKwh: null,
      activeAlarmCount: 0,
      series: [{ tempC: 24, powerW: null, rpm: null }],
    });
  });

  it('contain nothing of another company', async () => {
    const { admin } = await createTestFarm(server);

    const { body } = await admin.api.get('/dashboard');

    expect(body).toMatchObject({ averageTempC: null, energyTodayKwh: null, activeAlarmCount: 0, series: [] });
  });

  it('answer 404 for a barn of another company', async () => {
    const { admin } = await createTestFarm(server);

    expect((await admin.api.get(`/dashboard?barnId=${sheepBarn.id}`)).status).toBe(404);
  });
});

describe('energy today', () => {
  // The rows are in time order, because the clock only moves forward.
  it.each([
    [23, 'Europe/Berlin', '2027-03-29T00:00:00+02:00'],
    [24, 'Europe/Berlin', '2027-06-01T00:00:00+02:00'],
    [25, 'Europe/Berlin', '2027-11-01T00:00:00+01:00'],
    [24, 'Asia/Kathmandu', '2027-12-01T00:00:00+05:45'],
  ])('is %d kWh for a constant 1 kW in %s just before %s', async (expectedKwh, timezone, midnight) => {
    const midnightMs = Date.parse(midnight);
    await server.clock.jump(midnightMs - 1 - server.clock.getTimeMs());
    const farm = await createTestFarm(server, { timezone });
    const fan = await farm.addDevice();
    // 26 hours of readings, one of which holds across the start of the day.
    const timesMs = Array.from({ length: 26 * 12 }, (_, index) => midnightMs - (2 + 5 * index) * MINUTE_MS);

    await Promise.all(
      timesMs.map((timeMs) => farm.controller.sendReport(fan, { ts: formatTimestamp(timeMs), powerW: 1_000 })),
    );
    await processAllDirtyBuckets(server.database, server.clock.getTimeMs());

    expect((await farm.admin.api.get('/dashboard')).body.energyTodayKwh).toBe(expectedKwh);
  });
});
