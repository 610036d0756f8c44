import { randomUUID } from 'node:crypto';
import { formatTimestamp, HOUR_MS, MINUTE_MS } from '@fanstead/domain/time';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { createBarn, createDevice, createMember } from '../../testing/fixtures';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';
import { connectTestSocket } from '../../testing/testSocket';

const CYCLE_MS = 10_000;

let server, farm;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  farm = await createTestFarm(server);
});
afterEach(async () => {
  // The devices of earlier tests would add offline alarms and mails to every later cycle.
  await server.database.deleteFrom('programs').execute();
  await server.database.deleteFrom('devices').execute();
});

function runCycle() {
  return server.clock.jump(CYCLE_MS);
}

async function getAlarms(query = '') {
  return (await farm.admin.api.get(`/alarms?${query}`)).body;
}

async function getActiveKinds() {
  return (await getAlarms('status=active')).map(({ kind }) => kind).sort();
}

/** Moves the clock in steps that keep `device` online. */
async function keepReporting(device, report, durationMs) {
  for (let remainingMs = durationMs; remainingMs > 0; remainingMs -= 4 * MINUTE_MS) {
    await server.clock.jump(Math.min(remainingMs, 4 * MINUTE_MS));
    await farm.controller.sendReport(device, report);
  }
}

async function raiseFaultAlarm(name = 'Fan 1') {
  const fan = await farm.addDevice({ name }, { on: false, fault: 'overload' });
  await runCycle();
  return { fan, alarm: (await getAlarms())[0] };
}

describe('fault alarm', () => {
  it('carries its subject, parameters and message', async () => {
    const { fan, alarm } = await raiseFaultAlarm();

    expect(alarm).toEqual({
      id: expect.any(String),
      companyId: farm.companyId,
      barnId: farm.barn.id,
      deviceId: fan.id,
      programId: null,
      kind: 'fault',
      params: { subjectName: 'Fan 1', barnName: 'Main barn', fault: 'overload' },
      message: 'Fan 1: fault. overload',
      raisedAt: formatTimestamp(server.clock.getTimeMs()),
      clearedAt: null,
      ackBy: null,
      ackByName: null,
      ackAt: null,
    });
  });

  it.each(['{{fault}}', '$t(mail.note)', '$t(missing)', '$& {{- temp}}'])('keeps the name %s as text', async (name) => {
    const { alarm } = await raiseFaultAlarm(name);

    expect(alarm.message).toBe(`${name}: fault. overload`);
  });

  it('is raised once, also across a restart', async () => {
    const { alarm } = await raiseFaultAlarm();

    await farm.restartServer();
    await runCycle();

    expect(await getAlarms()).toEqual([alarm]);
  });

  it('is raised as a new alarm when the fault returns', async () => {
    const { fan } = await raiseFaultAlarm();

    for (const fault of [null, 'overload']) {
      await farm.controller.sendReport(fan, { fault });
      await runCycle();
    }

    expect(await getAlarms()).toMatchObject([{ clearedAt: null }, { clearedAt: expect.any(String) }]);
  });

  it.each([
    ['stalled', 'fan', { on: true, rpm: 0 }, MINUTE_MS],
    ['valveCloseTimeout', 'sprinkler', { on: true }, MINUTE_MS],
    ['invalidReading', 'sensor', { tempC: 85 }, 5 * MINUTE_MS],
  ])('is raised for the derived fault %s', async (fault, type, report, delayMs) => {
    const device = await farm.addDevice({ type }, report);

    await keepReporting(device, report, delayMs);

    expect(await getAlarms()).toMatchObject([{ kind: 'fault', params: { fault } }]);
  });

  it('is raised for the derived fault notResponding', async () => {
    const fan = await farm.addDevice({}, { on: false });

    await server.context.dispatcher.updateControl(farm.companyId, fan.id, { programFailureCount: 3 });
    await runCycle();

    expect(await getAlarms()).toMatchObject([{ params: { fault: 'notResponding' } }]);
  });

  it('is raised again when a valve with an acknowledged fault stays open', async () => {
    const valve = await farm.addDevice({ type: 'sprinkler' }, { on: true, fault: 'low pressure' });
    await runCycle();
    await farm.admin.api.post(`/alarms/${(await getAlarms())[0].id}/acknowledge`);

    await keepReporting(valve, { on: true }, MINUTE_MS);
    await runCycle();

    expect(await getAlarms()).toMatchObject([
      { params: { fault: 'valveCloseTimeout' }, clearedAt: null, ackAt: null },
      { params: { fault: 'low pressure' }, clearedAt: expect.any(String) },
    ]);
  });

  it('clears and stays in the history when its device is deleted', async () => {
    const { fan } = await raiseFaultAlarm();

    await farm.admin.api.delete(`/devices/${fan.id}`);
    await runCycle();

    expect(await getAlarms()).toMatchObject([{ params: { subjectName: 'Fan 1' }, clearedAt: expect.any(String) }]);
  });

  it('follows its device to another barn', async () => {
    const { fan } = await raiseFaultAlarm();
    const newBarn = await createBarn(server, farm.companyId);

    await farm.admin.api.patch(`/devices/${fan.id}`, { barnId: newBarn.id });
    await runCycle();

    expect(await getAlarms('status=active')).toMatchObject([{ barnId: newBarn.id }]);
  });
});

describe('delays', () => {
  it('raises offline after 5 min without a report, across a restart', async () => {
    await farm.addDevice({}, { on: true });
    await farm.restartServer(MINUTE_MS);

    await server.clock.jump(4 * MINUTE_MS - CYCLE_MS);
    expect(await getActiveKinds()).toEqual([]);
    await runCycle();
    expect(await getActiveKinds()).toEqual(['offline']);
  });

  // The delay of a barn alarm starts in the first cycle that sees the condition.
  it.each([
    ['highTemp', { tempC: 35 }, 5 * MINUTE_MS - CYCLE_MS],
    ['lowTemp', { tempC: 4.9 }, 5 * MINUTE_MS],
    ['heatStress', { tempC: 30, humidityPct: 80 }, 30 * MINUTE_MS],
  ])('raises %s at its deadline, across a restart', async (kind, report, remainingMs) => {
    await farm.admin.api.patch(`/barns/${farm.barn.id}`, { lowTempThresholdC: 5 });
    const sensor = await farm.addDevice({ type: 'sensor' }, report);
    await runCycle();
    await farm.restartServer(MINUTE_MS);
    await farm.controller.sendReport(sensor, report);

    await keepReporting(sensor, report, remainingMs - MINUTE_MS - CYCLE_MS);
    expect(await getAlarms(`kind=${kind}`)).toEqual([]);
    await runCycle();
    expect(await getActiveKinds()).toEqual([kind]);
  });

  it('clears heatStress after 30 min below the threshold, across a long restart', async () => {
    const hotReport = { tempC: 30, humidityPct: 80 };
    const mildReport = { tempC: 20, humidityPct: 80 };
    const sensor = await farm.addDevice({ type: 'sensor' }, hotReport);
    await keepReporting(sensor, hotReport, 36 * MINUTE_MS);
    await farm.controller.sendReport(sensor, mildReport);
    await runCycle();
    await farm.restartServer(25 * MINUTE_MS);
    await keepReporting(sensor, mildReport, CYCLE_MS);

    await keepReporting(sensor, mildReport, 5 * MINUTE_MS - 2 * CYCLE_MS);
    expect(await getActiveKinds()).toEqual(['heatStress']);
    await runCycle();
    expect(await getActiveKinds()).toEqual([]);
  });

  it('raises no alarm for a device that reports within 60 s of a long restart', async () => {
    const fan = await farm.addDevice({}, { on: true });

    await farm.restartServer(HOUR_MS);
    await keepReporting(fan, { on: true }, 59_000);
    await runCycle();

    expect(await getAlarms()).toEqual([]);
  });

  it.each([HOUR_MS, -HOUR_MS])('raises offline 60 s after a clock step of %d ms', async (offsetMs) => {
    await farm.addDevice({}, { on: true });
    await server.clock.jump(MINUTE_MS);

    server.clock.stepTime(offsetMs);

    await runCycle();
    expect(await getActiveKinds()).toEqual([]);
    await server.clock.jump(MINUTE_MS);
    expect(await getActiveKinds()).toEqual(['offline']);
  });

  it('raises offline and programInputUnavailable 60 s after a long restart', async () => {
    const fan = await farm.addDevice({}, { on: false });
    const sensor = await farm.addDevice({ type: 'sensor' }, { tempC: 20 });
    const rules = [{ thresholdC: 25, speedPct: 50 }];
    const request = { name: 'Cooling', targetFanIds: [fan.id], sensorIds: [sensor.id], rules };
    const { body: program } = await farm.admin.api.post('/programs', request);
    await farm.admin.api.post(`/programs/${program.id}/test`, { tempC: 20 });
    await farm.admin.api.post(`/programs/${program.id}/activate`);
    await farm.restartServer(HOUR_MS);

    await keepReporting(fan, { on: false }, MINUTE_MS - CYCLE_MS);
    expect(await getActiveKinds()).toEqual([]);
    await runCycle();
    expect(await getAlarms()).toMatchObject([
      { kind: 'programInputUnavailable', programId: program.id, deviceId: null },
      { kind: 'offline', deviceId: sensor.id },
    ]);
  });
});

describe('acknowledgement', () => {
  it('stores the member and the time, and leaves the alarm active', async () => {
    const { alarm } = await raiseFaultAlarm();
    const operator = await createMember(server, farm.companyId, 'operator');

    const { body } = await operator.api.post(`/alarms/${alarm.id}/acknowledge`);

    const ackAt = formatTimestamp(server.clock.getTimeMs());
    expect(body).toMatchObject({ ackBy: operator.id, ackByName: 'Test operator', ackAt, clearedAt: null });
    expect((await operator.api.get('/dashboard')).body.activeAlarmCount).toBe(1);
  });

  it('keeps the first acknowledgement', async () => {
    const { alarm } = await raiseFaultAlarm();
    const operator = await createMember(server, farm.companyId, 'operator');
    await operator.api.post(`/alarms/${alarm.id}/acknowledge`);

    const { body } = await farm.admin.api.post(`/alarms/${alarm.id}/acknowledge`);

    expect(body.ackBy).toBe(operator.id);
  });

  it('is forbidden for a viewer', async () => {
    const { alarm } = await raiseFaultAlarm();
    const viewer = await createMember(server, farm.companyId, 'viewer');

    expect((await viewer.api.post(`/alarms/${alarm.id}/acknowledge`)).status).toBe(403);
  });

  it('answers 404 for an alarm of another company', async () => {
    const { alarm } = await raiseFaultAlarm();
    const { admin } = await createTestFarm(server);

    expect((await admin.api.post(`/alarms/${alarm.id}/acknowledge`)).status).toBe(404);
  });

  it('changes no alarm of a list with an unknown id', async () => {
    const { alarm } = await raiseFaultAlarm();

    const { status } = await farm.admin.api.post('/alarms/acknowledge', { alarmIds: [alarm.id, randomUUID()] });

    expect(status).toBe(404);
    expect(await getAlarms()).toEqual([alarm]);
  });

  it('is published like the raise and the clear', async () => {
    const socket = await connectTestSocket(server, farm.admin);
    const { fan, alarm } = await raiseFaultAlarm();

    await farm.admin.api.post('/alarms/acknowledge', { alarmIds: [alarm.id] });
    await farm.controller.sendReport(fan, { fault: null });
    await runCycle();

    expect(await socket.getEvents('alarm')).toMatchObject([
      { id: alarm.id, ackAt: null, clearedAt: null },
      { id: alarm.id, ackAt: expect.any(String), clearedAt: null },
      { id: alarm.id, ackAt: expect.any(String), clearedAt: expect.any(String) },
    ]);
  });
});

describe('list', () => {
  async function getSubjectNames(query) {
    return (await getAlarms(query)).map(({ params }) => params.subjectName);
  }

  it('loses no alarm between pages when one cycle raises many', async () => {
    await Promise.all(Array.from({ length: 7 }, () => farm.addDevice()));
    await server.clock.jump(5 * MINUTE_MS);

    const firstPage = await getAlarms('limit=4');
    const secondPage = await getAlarms(`limit=4&createdBefore=${firstPage[3].raisedAt}`);

    expect(secondPage).toHaveLength(3);
    expect([...firstPage, ...secondPage]).toEqual(await getAlarms());
  });

  it('lists an active alarm before a newer resolved one', async () => {
    await raiseFaultAlarm('Active');
    const { fan, alarm } = await raiseFaultAlarm('Resolved');
    await farm.admin.api.post(`/alarms/${alarm.id}/acknowledge`);
    await farm.controller.sendReport(fan, { fault: null });
    await runCycle();

    expect(await getSubjectNames()).toEqual(['Active', 'Resolved']);
  });

  it('filters by status', async () => {
    const resolved = await raiseFaultAlarm('Resolved');
    const cleared = await raiseFaultAlarm('Cleared');
    const acknowledged = await raiseFaultAlarm('Acknowledged');
    await farm.admin.api.post('/alarms/acknowledge', { alarmIds: [resolved.alarm.id, acknowledged.alarm.id] });
    await farm.controller.sendReport(resolved.fan, { fault: null });
    await farm.controller.sendReport(cleared.fan, { fault: null });
    await runCycle();

    expect(await getSubjectNames('status=active')).toEqual(['Acknowledged']);
    expect(await getSubjectNames('status=clearedUnacknowledged')).toEqual(['Cleared']);
    expect(await getSubjectNames('status=resolved')).toEqual(['Resolved']);
  });

  it('filters by barn', async () => {
    const otherBarn = await createBarn(server, farm.companyId);
    await createDevice(server, otherBarn, { name: 'Other fan' });
    await farm.addDevice();
    await server.clock.jump(5 * MINUTE_MS);

    expect(await getSubjectNames(`barnId=${otherBarn.id}`)).toEqual(['Other fan']);
  });

  it('answers 404 for a barn of another company', async () => {
    const { barn } = await createTestFarm(server);

    expect(await getAlarms(`barnId=${barn.id}`)).toMatchObject({ code: 'notFound' });
  });
});
