import { join } from 'node:path';
import { expect, it } from 'vitest';
import { openHistoryBuffer } from '../storage/historyBuffer';
import { createClimateSensor } from '../testing/emulatedUnits';
import { startTestGateway } from '../testing/testGateway';

async function startSensor() {
  const unit = createClimateSensor();
  const devices = [{ hardwareId: 'sensor', profile: 'xy-md02', unitId: 1 }];
  const gateway = await startTestGateway({ units: { 1: unit }, devices });

  function bufferReadings(count) {
    const history = openHistoryBuffer(join(gateway.dataDirectory, 'history'));
    for (let index = 0; index < count; index++)
      history.appendReport('sensor', { tempC: 20 }, 1_780_000_000_000 + index);
  }

  function listTimestamps() {
    return gateway.broker.listReports('sensor').flatMap(({ ts }) => ts ?? []);
  }

  return { ...gateway, unit, bufferReadings, listTimestamps };
}

it('sends the live state and then the buffered readings after an outage', async () => {
  const { broker, clock, unit } = await startSensor();
  broker.setReachable(false);
  unit.input[1] = 310;
  await clock.advanceTime(15_000);
  unit.input[1] = 320;
  await clock.advanceTime(15_000);
  unit.input[1] = 330;

  broker.setReachable(true);
  await clock.advanceTime(5000);

  expect(broker.listReports('sensor').map(({ tempC, ts }) => [tempC, ts])).toEqual([
    [30.5, undefined],
    [33, undefined],
    [31, '2026-07-01T12:00:15.000Z'],
    [32, '2026-07-01T12:00:30.000Z'],
  ]);
});

it('sends the buffered readings once, across gateway restarts', async () => {
  const { broker, clock, restartGateway, listTimestamps } = await startSensor();
  broker.setReachable(false);
  await clock.advanceTime(15_000);
  broker.setReachable(true);

  await restartGateway();
  await restartGateway();

  expect(listTimestamps()).toEqual(['2026-07-01T12:00:15.000Z']);
});

it('resends a report without a PUBACK as history, never as live state', async () => {
  const { broker, clock, unit } = await startSensor();
  broker.limitStorage(0);
  unit.input[1] = 310;
  await clock.advanceTime(15_000);
  unit.input[1] = 330;

  broker.limitStorage(Infinity);
  await clock.advanceTime(5000);

  const resentReports = broker.listReports('sensor').filter(({ tempC }) => tempC === 31);
  expect(resentReports).toMatchObject([{ ts: '2026-07-01T12:00:15.000Z' }]);
});

it('loses no reading when the connection fails during the replay', async () => {
  const { broker, clock, restartGateway, bufferReadings, listTimestamps } = await startSensor();
  bufferReadings(120);
  broker.limitStorage(70);
  await restartGateway();

  broker.limitStorage(Infinity);
  await clock.advanceTime(5000);

  expect(new Set(listTimestamps()).size).toBe(120);
});

it('sends 200 buffered readings per second', async () => {
  const { clock, restartGateway, bufferReadings, listTimestamps } = await startSensor();
  bufferReadings(400);

  await restartGateway();

  expect(listTimestamps()).toHaveLength(400);
  expect(clock.getUptimeMs()).toBe(2000);
});
