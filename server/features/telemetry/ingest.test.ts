import { DAY_MS, formatTimestamp } from '@fanstead/domain/time';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createCredential } from '../../testing/fixtures';
import { connectTestController } from '../../testing/testController';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';

let server, farm;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  farm = await createTestFarm(server);
});

function findRows(tableName) {
  return server.database.selectFrom(tableName).selectAll().where('companyId', '=', farm.companyId).execute();
}

function formatRelativeTime(offsetMs) {
  return formatTimestamp(server.clock.getTimeMs() + offsetMs);
}

describe('live reports', () => {
  it('has stored the reading and the state when the PUBACK arrives', async () => {
    const sensor = await farm.addDevice({ type: 'sensor' }, { tempC: 21.5, humidityPct: 60 });

    expect(await findRows('readings')).toMatchObject([{ tempC: 21.5, humidityPct: 60, ts: formatRelativeTime(0) }]);
    expect((await farm.getDevice(sensor)).state).toMatchObject({ online: true, tempC: 21.5 });
  });

  it('stores every report of one device in one batch and keeps the last as its state', async () => {
    const fan = await farm.addDevice();

    await Promise.all([100, 200, 300].map((rpm) => farm.controller.sendReport(fan, { rpm })));

    expect(await findRows('readings')).toHaveLength(3);
    expect((await farm.getDevice(fan)).state.rpm).toBe(300);
  });

  it('stores a fractional RPM and a fault text with U+0000', async () => {
    const fan = await farm.addDevice({}, { rpm: 899.6, fault: 'over\u0000heat\ud800' });

    expect((await farm.getDevice(fan)).state).toMatchObject({ rpm: 900, fault: 'over heat' });
  });

  it('stores the estimates of a fan without measurements', async () => {
    await farm.addDevice({ maxRpm: 1_000, ratedPowerW: 800 }, { on: true, speedPct: 50 });

    expect(await findRows('readings')).toMatchObject([{ rpm: 500, powerW: 100 }]);
  });

  it('stores the other reports of a batch when a cached device has been deleted', async () => {
    const fan = await farm.addDevice();
    const deletedFan = await farm.addDevice({}, { on: false });
    await server.database.deleteFrom('devices').where('id', '=', deletedFan.id).execute();

    await Promise.all([deletedFan, fan].map((device) => farm.controller.sendReport(device, { rpm: 700 })));

    expect(await findRows('readings')).toMatchObject([{ deviceId: fan.id }]);
  });

  it('does not count a report with only an error as an update', async () => {
    const fan = await farm.addDevice({}, { on: false });
    await server.clock.advance(1_000);

    await farm.controller.sendReport(fan, { commandId: 'unknown', error: 'no Modbus response' });

    expect((await farm.getDevice(fan)).state.updatedAt).toBe(formatRelativeTime(-1_000));
  });
});

describe('history', () => {
  it('stores a report with ts once and does not change the live state', async () => {
    const sensor = await farm.addDevice({ type: 'sensor' });
    const report = { tempC: 18, ts: formatRelativeTime(-20 * DAY_MS) };

    await farm.controller.sendReport(sensor, report);
    await farm.controller.sendReport(sensor, report);

    expect(await findRows('readings')).toMatchObject([report]);
    expect((await farm.getDevice(sensor)).state).toBeNull();
  });

  it.each([
    ['in the future', 1],
    ['older than the retention', -35 * DAY_MS - 1],
  ])('drops a ts %s', async (_title, offsetMs) => {
    await farm.addDevice({ type: 'sensor' }, { tempC: 18, ts: formatRelativeTime(offsetMs) });

    expect(await findRows('readings')).toEqual([]);
  });
});

describe('discovery', () => {
  it('lists an unknown hardwareId with its merged values', async () => {
    await farm.controller.sendReport({ hardwareId: 'probe-1' }, { type: 'sensor', tempC: 20 });
    await farm.controller.sendReport({ hardwareId: 'probe-1' }, { tempC: 21 });

    expect(await findRows('discoveredDevices')).toMatchObject([
      { hardwareId: 'probe-1', lastValues: { type: 'sensor', tempC: { value: 21 } } },
    ]);
  });

  it("lists a second controller's report instead of applying it", async () => {
    const fan = await farm.addDevice({}, { on: false });
    const secondController = await connectTestController(server, await createCredential(server, farm.companyId));

    await secondController.sendReport(fan, { on: true });

    expect(await farm.getDevice(fan)).toMatchObject({
      controllerId: farm.controller.credential.id,
      state: { on: false },
    });
    expect(await findRows('discoveredDevices')).toMatchObject([{ controllerId: secondController.credential.id }]);
  });

  it('lists at most 1,000 hardware ids per controller', async () => {
    const devices = Array.from({ length: 1_010 }, (_, index) => ({ hardwareId: `fan-${index}` }));

    await Promise.all(devices.map((device) => farm.controller.sendReport(device, { on: true })));

    expect(await findRows('discoveredDevices')).toHaveLength(1_000);
  });
});
