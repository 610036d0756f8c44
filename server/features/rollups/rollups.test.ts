import { DAY_MS, formatTimestamp, HOUR_MS, MINUTE_MS } from '@fanstead/domain/time';
import fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createBarn } from '../../testing/fixtures';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';
import { sumDeviceEnergyKwh } from './historyRepository';
import { processAllDirtyBuckets } from './rollupJob';

let server, farm, fan, startMs;

beforeAll(async () => {
  server = await startTestServer({ startTime: '2027-07-05T10:00:00Z' });
});
afterAll(() => server.close());
beforeEach(async () => {
  // Every test starts at 10:00, without the devices of earlier tests.
  startMs = Math.ceil((server.clock.getTimeMs() - 10 * HOUR_MS) / DAY_MS) * DAY_MS + 10 * HOUR_MS;
  await server.database.deleteFrom('devices').execute();
  await server.clock.jump(startMs - server.clock.getTimeMs());
  farm = await createTestFarm(server);
  fan = await farm.addDevice();
});

function formatTime(time) {
  return `${formatTimestamp(startMs).slice(0, 10)}T${time}:00.000Z`;
}

async function sendHistory(device, valuesByTime) {
  for (const [time, values] of Object.entries(valuesByTime)) {
    await farm.controller.sendReport(device, { ts: formatTime(time), ...values });
  }
  await processAllDirtyBuckets(server.database, server.clock.getTimeMs());
}

async function getReadings(device, range = '24h') {
  return (await farm.admin.api.get(`/devices/${device.id}/readings?range=${range}`)).body;
}

async function getDashboard(query = '') {
  return (await farm.admin.api.get(`/dashboard?${query}`)).body;
}

async function getEnergyKwh(barn) {
  return (await getDashboard(`barnId=${barn?.id ?? ''}`)).energyTodayKwh;
}

async function moveToNewBarn(device) {
  const barn = await createBarn(server, farm.companyId);
  await farm.admin.api.patch(`/devices/${device.id}`, { barnId: barn.id });
  return barn;
}

describe('device readings', () => {
  it('contain a live report after 15 s', async () => {
    const sensor = await farm.addDevice({ type: 'sensor' }, { tempC: 21.5, humidityPct: 60 });

    await server.clock.advance(15_000);

    expect(await getReadings(sensor)).toEqual([
      { deviceId: sensor.id, ts: formatTime('10:00'), rpm: null, powerW: null, tempC: 21.5, humidityPct: 60 },
    ]);
  });

  it('average each 5 minutes and have no point for an interval without data', async () => {
    const sensor = await farm.addDevice({ type: 'sensor' });

    await sendHistory(sensor, { '08:00': { tempC: 20 }, '08:04': { tempC: 21 }, '08:15': { tempC: 30 } });

    expect(await getReadings(sensor)).toMatchObject([
      { ts: formatTime('08:00'), tempC: 20.5, humidityPct: null },
      { ts: formatTime('08:15'), tempC: 30 },
    ]);
  });

  it.each([
    ['7d', [20, 30]],
    ['30d', [25]],
  ])('use longer intervals for %s', async (range, expectedTempsC) => {
    const sensor = await farm.addDevice({ type: 'sensor' });

    await sendHistory(sensor, { '06:10': { tempC: 20 }, '08:50': { tempC: 30 } });

    expect((await getReadings(sensor, range)).map(({ tempC }) => tempC)).toEqual(expectedTempsC);
  });

  it('weight power by its duration', async () => {
    await sendHistory(fan, { '08:00': { powerW: 1_000 }, '08:04': { powerW: 0 } });

    expect((await getReadings(fan))[0].powerW).toBe(800);
  });

  it('leave out data before the range', async () => {
    await sendHistory(fan, { '09:00': { rpm: 500 } });

    await server.clock.jump(DAY_MS);

    expect(await getReadings(fan)).toEqual([]);
  });

  it('refuse an unknown range', async () => {
    expect(await getReadings(fan, '1y')).toMatchObject({ code: 'invalidRequest', params: { field: 'range' } });
  });

  it('answer 404 for a device of another company', async () => {
    const otherFan = await (await createTestFarm(server)).addDevice();

    expect(await getReadings(otherFan)).toMatchObject({ code: 'notFound' });
  });
});

describe('dashboard series', () => {
  it('sums the power of fans and averages the RPM of the running ones', async () => {
    await sendHistory(fan, { '08:00': { rpm: 600, powerW: 300 } });
    await sendHistory(await farm.addDevice(), { '08:00': { rpm: 1_000, powerW: 700 } });
    await sendHistory(await farm.addDevice(), { '08:00': { rpm: 0, powerW: 0 } });

    expect((await getDashboard()).series).toEqual([{ ts: formatTime('08:00'), tempC: null, powerW: 1_000, rpm: 800 }]);
  });

  it('shows 0 RPM while every fan is stopped', async () => {
    await sendHistory(fan, { '08:00': { rpm: 0 } });

    expect((await getDashboard()).series).toMatchObject([{ rpm: 0, powerW: null }]);
  });

  it('weights sensors equally, however often they report', async () => {
    await sendHistory(await farm.addDevice({ type: 'sensor' }), { '08:00': { tempC: 20 }, '08:01': { tempC: 20 } });
    await sendHistory(await farm.addDevice({ type: 'sensor' }), { '08:00': { tempC: 30 } });

    expect((await getDashboard()).series).toMatchObject([{ tempC: 25, rpm: null }]);
  });
});

describe('energy', () => {
  it('is null without a power reading', async () => {
    await sendHistory(fan, { '08:00': { rpm: 600 } });

    expect(await getEnergyKwh()).toBeNull();
  });

  it('adds 5 minutes for a two-hour gap', async () => {
    await sendHistory(fan, { '06:02': { powerW: 1_200 }, '08:02': { powerW: 0 } });

    expect(await getEnergyKwh()).toBe(0.1);
  });

  it('counts history that is sent twice once', async () => {
    await sendHistory(fan, { '08:00': { powerW: 1_200 } });
    await sendHistory(fan, { '08:00': { powerW: 1_200 } });

    expect(await getEnergyKwh()).toBe(0.1);
  });

  it('holds a power value through a report without one', async () => {
    await sendHistory(fan, { '08:00': { powerW: 1_200 }, '08:01': { rpm: 900 } });

    expect(await getEnergyKwh()).toBe(0.1);
  });

  it('shortens a hold in the next bucket when late history ends it', async () => {
    await sendHistory(fan, { '08:03': { powerW: 1_200 } });
    await sendHistory(fan, { '08:04': { powerW: 0 } });

    expect(await getEnergyKwh()).toBe(0.02);
  });

  it('counts the latest value only up to the present', async () => {
    await farm.controller.sendReport(fan, { powerW: 1_200 });

    await server.clock.jump(MINUTE_MS);

    expect(await getEnergyKwh()).toBe(0.02);
  });

  it('completes the hold of a silent fan in the next bucket, across a restart', async () => {
    await server.clock.jump(3 * MINUTE_MS);
    await farm.controller.sendReport(fan, { powerW: 1_200 });
    await server.clock.jump(2 * MINUTE_MS);

    await server.restart(HOUR_MS);
    await server.clock.advance(15_000);

    expect(await getEnergyKwh()).toBe(0.1);
  });

  it('includes estimated power', async () => {
    await farm.addDevice({ ratedPowerW: 9_600 }, { speedPct: 50 });

    await server.clock.jump(HOUR_MS);

    expect(await getEnergyKwh()).toBe(0.1);
  });

  it('equals the sum of the holds for readings in any order', async () => {
    const readingArbitrary = fc.record({ offsetS: fc.nat(1_500), powerW: fc.nat(5_000) });
    const readingsArbitrary = fc.uniqueArray(readingArbitrary, { selector: ({ offsetS }) => offsetS, minLength: 1 });

    await fc.assert(
      fc.asyncProperty(readingsArbitrary, async (readings) => {
        const device = await farm.addDevice();
        for (const { offsetS, powerW } of readings) {
          await farm.controller.sendReport(device, {
            ts: formatTimestamp(startMs - HOUR_MS + offsetS * 1_000),
            powerW,
          });
          await processAllDirtyBuckets(server.database, startMs);
        }

        const sorted = readings.toSorted((first, second) => first.offsetS - second.offsetS);
        const expectedWs = sorted
          .map(
            ({ offsetS, powerW }, index) => powerW * Math.min(300, (sorted[index + 1]?.offsetS ?? Infinity) - offsetS),
          )
          .reduce((sum, energyWs) => sum + energyWs);
        const energyKwh = await sumDeviceEnergyKwh(server.database, farm.companyId, [device.id], 0, startMs);
        expect(energyKwh).toBeCloseTo(expectedWs / 3_600_000, 5);
      }),
      { numRuns: 8 },
    );
  });
});

describe('history of changed records', () => {
  it('stays with the barn when a device is deleted before the rollup job runs', async () => {
    await farm.controller.sendReport(fan, { ts: formatTime('08:00'), powerW: 1_200 });

    await farm.admin.api.delete(`/devices/${fan.id}`);
    await server.clock.advance(15_000);

    expect(await getDashboard(`barnId=${farm.barn.id}`)).toMatchObject({ totalFanCount: 0, energyTodayKwh: 0.1 });
  });

  it('is split between the barns of a moved fan', async () => {
    await sendHistory(fan, { '08:00': { powerW: 1_200 } });

    const newBarn = await moveToNewBarn(fan);
    await sendHistory(fan, { '08:02': { powerW: 1_200 } });

    expect([await getEnergyKwh(farm.barn), await getEnergyKwh(newBarn)]).toEqual([0.04, 0.1]);
  });

  it('leaves the previous barn when late history ends its hold before the next bucket', async () => {
    await sendHistory(fan, { '08:03': { powerW: 1_200 } });

    await moveToNewBarn(fan);
    await sendHistory(fan, { '08:04': { powerW: 0 } });

    expect(await getEnergyKwh(farm.barn)).toBe(0.02);
  });

  it.each(['24h', '7d'])('counts the power of a moved fan once in the %s farm chart', async (range) => {
    await sendHistory(fan, { '08:00': { powerW: 1_200 } });

    await moveToNewBarn(fan);
    await sendHistory(fan, { '08:02': { powerW: 1_200 } });

    expect((await getDashboard(`range=${range}`)).series[0].powerW).toBe(1_200);
  });

  it('stays with the farm when a barn is deleted and its bucket is recomputed', async () => {
    await sendHistory(fan, { '08:00': { powerW: 1_200 } });
    await moveToNewBarn(fan);

    await farm.admin.api.delete(`/barns/${farm.barn.id}`);
    await sendHistory(fan, { '08:02': { powerW: 1_200 } });

    expect(await getEnergyKwh()).toBe(0.14);
  });
});
