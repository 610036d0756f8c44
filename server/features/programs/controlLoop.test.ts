import { MINUTE_MS } from '@fanstead/domain/time';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { createProgramFarm } from '../../testing/programFarm';
import { createTestFarm } from '../../testing/testFarm';
import { startTestServer } from '../../testing/testServer';
import { connectTestSocket } from '../../testing/testSocket';

let server, farm, api;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());
beforeEach(async () => {
  farm = await createProgramFarm(server, await createTestFarm(server, { timezone: 'Europe/Berlin' }));
  api = farm.admin.api;
});
afterEach(() => server.database.deleteFrom('programs').execute());

async function acknowledgeCommands() {
  const commands = await farm.controller.acknowledgeCommands();
  return commands.map(({ hardwareId, action, value }) => [hardwareId, action, value].join(' ').trim());
}

async function startProgram(fields) {
  const program = await farm.addActiveProgram(fields);
  await acknowledgeCommands();
  return program;
}

function addValve(hardwareId) {
  return farm.addDevice({ type: 'sprinkler', hardwareId }, { on: false });
}

function createSprinkler(valve, fields = {}) {
  return { deviceId: valve.id, aboveC: 26, runMin: 10, cooldownMin: 2, ...fields };
}

/** Keeps the fan online with `fanReport` during `cycleCount` control cycles. */
async function runCycles(cycleCount, tempC, fanReport = { speedPct: 50 }) {
  for (let index = 0; index < cycleCount; index += 1) {
    await farm.controller.sendReport(farm.fan, fanReport);
    await farm.runCycle(tempC);
  }
}

function switchFanOff() {
  return api.post(`/devices/${farm.fan.id}/commands`, { action: 'off' });
}

describe('fans', () => {
  it('sends nothing while the fan has the required speed', async () => {
    await startProgram();

    await farm.runCycle(29.9);

    expect(await acknowledgeCommands()).toEqual([]);
  });

  it('applies a rule when the average of the sensors is exactly its threshold', async () => {
    const sensors = [
      await farm.addDevice({ type: 'sensor' }, { tempC: 29.7 }),
      await farm.addDevice({ type: 'sensor' }, { tempC: 29.9 }),
      farm.sensor,
    ];
    await startProgram({ sensorIds: sensors.map(({ id }) => id) });

    await farm.runCycle(30.4);

    expect(await acknowledgeCommands()).toEqual(['fan setSpeed 100']);
  });

  it('corrects a fan that restarts as off within one cycle', async () => {
    await startProgram();

    await runCycles(1, 27, { on: false });

    expect(await acknowledgeCommands()).toEqual(['fan setSpeed 50']);
  });

  it('gives the fault notResponding after three commands time out', async () => {
    await farm.addActiveProgram();

    await runCycles(3, 27, { on: false });

    expect((await api.get(`/devices/${farm.fan.id}`)).body.state.fault).toBe('notResponding');
  });

  it('stops its fans at the end of a 22:00-06:00 window in the company timezone', async () => {
    const nowMs = server.clock.getTimeMs();
    await server.clock.jump(new Date(nowMs).setUTCHours(24 + 3, 58) - nowMs);
    await runCycles(1, 27, { on: false });
    await startProgram({ schedule: { days: [1, 2, 3, 4, 5, 6, 7], start: '22:00', end: '06:00' } });

    await farm.runCycle(27);

    expect(await acknowledgeCommands()).toEqual(['fan off']);
  });

  it('sends programState only when the input or the speed changes', async () => {
    await startProgram();
    const { getEvents } = await connectTestSocket(server, farm.admin);

    await runCycles(2, 31);

    expect(await getEvents('programState')).toMatchObject([{ evaluation: { inputC: 31, speedPct: 100 } }]);
  });
});

describe('sensor failures', () => {
  it('runs the fans at the fail-safe speed and closes the valve when all sensors are lost', async () => {
    const valve = await addValve('valve');
    await startProgram({ sprinkler: createSprinkler(valve) });
    await runCycles(4);
    await farm.controller.sendReport(valve, { on: true });
    expect(await acknowledgeCommands()).toEqual([]);

    await runCycles(1);

    expect(await acknowledgeCommands()).toEqual(['fan setSpeed 100', 'valve off']);
  });

  it.each([85, -127])('ignores a probe that reads %d °C, and then uses the fail-safe speed', async (tempC) => {
    await startProgram({ failSafeSpeedPct: 70 });

    await runCycles(5, tempC);

    expect(await acknowledgeCommands()).toEqual(['fan setSpeed 70']);
  });

  it('excludes a faulted sensor from the average', async () => {
    const faultedSensor = await farm.addDevice({ type: 'sensor' }, { tempC: 5, fault: 'CRC error' });

    const program = await startProgram({ sensorIds: [farm.sensor.id, faultedSensor.id] });

    expect(program.evaluation.inputC).toBe(27);
  });
});

describe('manual control', () => {
  it('takes over at once when the override is ended', async () => {
    await startProgram();
    await switchFanOff();
    await acknowledgeCommands();

    await api.delete(`/devices/${farm.fan.id}/override`);

    expect(await acknowledgeCommands()).toEqual(['fan setSpeed 50']);
  });

  it('ends the override of a manually started fan that restarts as off', async () => {
    await startProgram();
    await api.post(`/devices/${farm.fan.id}/commands`, { action: 'setSpeed', value: 100 });
    await acknowledgeCommands();

    await runCycles(1, 27, { on: false });

    expect(await acknowledgeCommands()).toEqual(['fan setSpeed 50']);
    expect((await api.get(`/devices/${farm.fan.id}`)).body.overrideUntil).toBeNull();
  });

  it('starts a locked fan only after the unlock', async () => {
    await startProgram();
    await api.put(`/devices/${farm.fan.id}/maintenance-lock`, { note: 'Belt' });
    await acknowledgeCommands();
    await farm.runCycle(40);
    expect(await acknowledgeCommands()).toEqual([]);

    await api.delete(`/devices/${farm.fan.id}/maintenance-lock`);
    await farm.runCycle(40);

    expect(await acknowledgeCommands()).toEqual(['fan setSpeed 100']);
  });

  it.each([
    ['a manual command', switchFanOff, ['fan off']],
    ['a deactivation', ({ id }) => api.post(`/programs/${id}/deactivate`), []],
  ])('drops a decision when %s arrives before its dispatch', async (_description, sendRequest, expected) => {
    const program = await startProgram();
    const { dispatcher } = server.context;
    const spy = vi.spyOn(dispatcher, 'issueCommands').mockImplementation(async (companyId, orders) => {
      spy.mockRestore();
      await sendRequest(program);
      return dispatcher.issueCommands(companyId, orders);
    });

    await farm.runCycle(31);

    expect(await acknowledgeCommands()).toEqual(expected);
  });
});

describe('end of control', () => {
  it.each([
    ['deactivation', ({ id }) => api.post(`/programs/${id}/deactivate`)],
    ['an edit', ({ id }) => api.patch(`/programs/${id}`, { version: 1, name: 'Edited' })],
    ['deletion', ({ id }) => api.delete(`/programs/${id}`)],
  ])('closes the valve and keeps the fan speed after %s', async (_description, sendRequest) => {
    const program = await startProgram({ sprinkler: createSprinkler(await addValve('valve')) });

    await sendRequest(program);
    await farm.runCycle(10);

    expect(await acknowledgeCommands()).toEqual(['valve off']);
  });

  it('closes a valve that "save, test and activate" removes', async () => {
    const { id } = await startProgram({ sprinkler: createSprinkler(await addValve('valve')) });

    await api.patch(`/programs/${id}`, { version: 1, sprinkler: null, activate: true });

    expect(await acknowledgeCommands()).toEqual(['valve off']);
  });
});

describe('server restart', () => {
  it('keeps an override for exactly 30 min', async () => {
    await startProgram();
    await switchFanOff();
    await acknowledgeCommands();

    await farm.restartServer(28 * MINUTE_MS);

    await runCycles(1, 27, { on: false });
    expect(await acknowledgeCommands()).toEqual([]);
    await runCycles(1, 27, { on: false });
    expect(await acknowledgeCommands()).toEqual(['fan setSpeed 50']);
  });

  it('lets a valve run finish and then continues the sequence', async () => {
    const [first, second] = [await addValve('first'), await addValve('second')];
    await startProgram({
      sprinkler: createSprinkler(first, { additionalDeviceIds: [second.id], runMin: 3, cooldownMin: 0 }),
    });

    await farm.restartServer(1.5 * MINUTE_MS);

    await runCycles(1, 27);
    expect(await acknowledgeCommands()).toEqual([]);
    await farm.controller.sendReport(first, { on: false });
    await runCycles(1, 27);
    expect(await acknowledgeCommands()).toEqual(['second sprinklerRun 3']);
  });

  it('keeps the hysteresis stage', async () => {
    await startProgram({ hysteresisC: 1 });

    await farm.restartServer();
    await farm.runCycle(24.5);

    expect(await acknowledgeCommands()).toEqual([]);
  });

  it('gives the sensors 60 s before the fail-safe speed', async () => {
    await farm.restartServer(10 * MINUTE_MS);
    await farm.controller.sendReport(farm.fan, { on: false });

    await farm.addActiveProgram();
    expect(await acknowledgeCommands()).toEqual([]);
    await farm.runCycle();
    expect(await acknowledgeCommands()).toEqual(['fan setSpeed 100']);
  });
});
