import { MINUTE_MS } from '@fanstead/domain/time';
import { rmSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { createEcFan, createRelayBoard } from '../testing/emulatedUnits';
import { createTestClock } from '../testing/testClock';
import { startTestGateway } from '../testing/testGateway';

async function startFan(options) {
  const unit = createEcFan();
  const devices = [{ hardwareId: 'fan', profile: 'ebm-papst', unitId: 1 }];
  const gateway = await startTestGateway({ units: { 1: unit }, devices, ...options });
  return { ...gateway, unit, getSpeedPct: () => unit.holding[0xd001] / 640 };
}

describe('polling', () => {
  it('reports every 15 s', async () => {
    const { broker, clock } = await startFan();

    await clock.advanceTime(14_999);
    expect(broker.listReports('fan')).toHaveLength(1);
    await clock.advanceTime(1);
    expect(broker.listReports('fan')).toHaveLength(2);
  });

  it('publishes nothing for a silent device', async () => {
    const { broker, clock, unit } = await startFan({ timeoutMs: 500 });
    unit.ignoredRequestCount = Infinity;

    await clock.advanceTime(15_000);

    expect(broker.listReports('fan')).toHaveLength(1);
  });

  it('reconnects to a bus that was unreachable', async () => {
    const { broker, bus, clock } = await startFan({ timeoutMs: 500 });
    bus.setReachable(false);
    await clock.advanceTime(15_000);

    bus.setReachable(true);
    await clock.advanceTime(15_000);

    expect(broker.listReports('fan')).toHaveLength(2);
  });
});

describe('fallback', () => {
  it('raises a fan after 5 min without the server', async () => {
    const { broker, clock, getSpeedPct } = await startFan();
    await broker.sendCommand('fan', { action: 'setSpeed', value: 30 });
    await clock.advanceTime(15_000);
    broker.setReachable(false);

    await clock.advanceTime(5 * MINUTE_MS - 15_000);
    expect(getSpeedPct()).toBe(30);
    await clock.advanceTime(15_000);
    expect(getSpeedPct()).toBe(80);
  });

  it.each([
    ['starts a fan that a program stopped', { action: 'off', source: 'program' }, 80],
    ['does not start a fan that a person stopped or locked', { action: 'off', source: 'user' }, 0],
    ['does not slow a faster fan', { action: 'setSpeed', value: 100 }, 100],
  ])('%s, also after a gateway restart', async (_title, command, expectedSpeedPct) => {
    const { broker, clock, restartGateway, getSpeedPct } = await startFan();
    await broker.sendCommand('fan', command);
    broker.setReachable(false);

    await restartGateway();
    await clock.advanceTime(5 * MINUTE_MS);

    expect(getSpeedPct()).toBe(expectedSpeedPct);
  });

  it('does not start a fan that was silent when a person stopped it', async () => {
    const { broker, clock, unit, restartGateway, getSpeedPct } = await startFan({ timeoutMs: 500 });
    unit.ignoredRequestCount = 2;
    await broker.sendCommand('fan', { action: 'off' });
    broker.setReachable(false);

    await restartGateway();
    await clock.advanceTime(5 * MINUTE_MS);

    expect(getSpeedPct()).toBe(0);
  });

  it('applies when the server accepts connections but stores nothing', async () => {
    const { broker, clock, getSpeedPct } = await startFan();
    broker.limitStorage(0);

    for (let minute = 0; minute < 5; minute++) await clock.advanceTime(MINUTE_MS);

    expect(getSpeedPct()).toBe(80);
  });

  it('applies again to a fan that lost its setpoint in a power cut', async () => {
    const { broker, clock, unit, getSpeedPct } = await startFan();
    broker.setReachable(false);
    await clock.advanceTime(5 * MINUTE_MS);

    unit.holding[0xd001] = 0;
    await clock.advanceTime(15_000);

    expect(getSpeedPct()).toBe(80);
  });

  it('applies when the data directory has failed', async () => {
    const { broker, clock, dataDirectory, getSpeedPct } = await startFan();
    broker.setReachable(false);
    rmSync(dataDirectory, { recursive: true });

    await clock.advanceTime(5 * MINUTE_MS);

    expect(getSpeedPct()).toBe(80);
  });

  it('does not apply when the server acknowledges the first report in 10 min', async () => {
    const { clock, getSpeedPct } = await startFan();

    await clock.advanceTime(10 * MINUTE_MS);

    expect(getSpeedPct()).toBe(0);
  });

  it('switches a relay fan on and leaves the valve on the same board closed', async () => {
    const board = createRelayBoard(createTestClock());
    const { broker, clock } = await startTestGateway({
      units: { 1: board },
      devices: [
        { hardwareId: 'fan', profile: 'waveshare-relay', unitId: 1, channel: 1, type: 'fan' },
        { hardwareId: 'valve', profile: 'waveshare-relay', unitId: 1, channel: 2, type: 'sprinkler' },
      ],
    });
    broker.setReachable(false);

    await clock.advanceTime(5 * MINUTE_MS);

    expect(board.writes).toEqual([[0, 0xff00]]);
  });

  it('starts relay fans 500 ms apart', async () => {
    const clock = createTestClock();
    const startTimesMs = [];
    const { broker } = await startTestGateway({
      clock,
      units: { 1: { ...createRelayBoard(clock), writeCoil: () => startTimesMs.push(clock.getUptimeMs()) } },
      devices: [
        { hardwareId: 'fan-1', profile: 'waveshare-relay', unitId: 1, channel: 1, type: 'fan' },
        { hardwareId: 'fan-2', profile: 'waveshare-relay', unitId: 1, channel: 2, type: 'fan' },
      ],
    });
    broker.setReachable(false);

    await clock.advanceTime(5 * MINUTE_MS);

    expect(startTimesMs).toEqual([300_000, 300_500]);
  });
});
