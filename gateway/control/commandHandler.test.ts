import { expect, it } from 'vitest';
import { createClimateSensor, createEcFan, createRelayBoard } from '../testing/emulatedUnits';
import { createTestClock } from '../testing/testClock';
import { startTestGateway } from '../testing/testGateway';

const RELAY_FANS = [1, 2, 3, 4, 5, 6, 7, 8].map((channel) => {
  return { hardwareId: `relay-${channel}`, profile: 'waveshare-relay', unitId: 3, channel, type: 'fan' };
});

async function startBarn(options) {
  const fan = createEcFan();
  const board = createRelayBoard(createTestClock());
  const gateway = await startTestGateway({
    units: { 1: fan, 2: createClimateSensor(), 3: board },
    devices: [
      { hardwareId: 'fan', profile: 'ebm-papst', unitId: 1 },
      { hardwareId: 'sensor', profile: 'xy-md02', unitId: 2 },
      ...RELAY_FANS,
    ],
    ...options,
  });
  return { ...gateway, fan, board };
}

it('repeats a command whose first frame is lost', async () => {
  const { broker, fan } = await startBarn({ timeoutMs: 500 });
  fan.ignoredRequestCount = 1;

  const answer = await broker.sendCommand('fan', { action: 'setSpeed', value: 60 });

  expect(answer).toEqual({ commandId: 'command-1', on: true, speedPct: 60, fault: null });
});

it('answers a command to a silent device with an error and no state', async () => {
  const { broker, fan } = await startBarn({ timeoutMs: 500 });
  fan.ignoredRequestCount = Infinity;

  const answer = await broker.sendCommand('fan', { action: 'setSpeed', value: 60 });

  expect(answer).toEqual({ commandId: 'command-1', error: 'Timed out' });
});

it('confirms a command after at most two timeouts of a silent board with eight pending commands', async () => {
  const { broker, board } = await startBarn({ timeoutMs: 500 });
  Object.assign(board, { ignoredRequestCount: Infinity, requestCount: 0 });

  for (const { hardwareId } of RELAY_FANS) broker.publishCommand(hardwareId, { action: 'on', value: 100 });
  const answer = await broker.sendCommand('fan', { action: 'setSpeed', value: 60 });

  expect(answer).toMatchObject({ on: true, speedPct: 60 });
  expect(board.requestCount).toBeLessThanOrEqual(2);
});

it('ends in the state of the latest of several quick commands', async () => {
  const { broker, fan } = await startBarn();

  broker.publishCommand('fan', { action: 'setSpeed', value: 100 });
  broker.publishCommand('fan', { action: 'off' });
  await broker.sendCommand('fan', { action: 'setSpeed', value: 25 });

  expect(fan.holding[0xd001]).toBe(16_000);
  expect(broker.listReports('fan').filter(({ error }) => error)).toEqual([]);
});

it.each([
  ['sensor', 'A sensor does not accept commands'],
  ['removed-fan', 'The gateway has no device removed-fan'],
])('answers a command to %s with an error', async (hardwareId, error) => {
  const { broker } = await startBarn();

  expect(await broker.sendCommand(hardwareId, { action: 'off' })).toEqual({ commandId: 'command-1', error });
});

it('keeps working after a malformed command', async () => {
  const { broker } = await startBarn();

  broker.publishPayload('fan', '{"action":');
  const answer = await broker.sendCommand('fan', { action: 'setSpeed', value: 60 });

  expect(answer).toMatchObject({ speedPct: 60 });
});
