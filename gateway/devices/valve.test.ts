import { MINUTE_MS } from '@fanstead/domain/time';
import { expect, it } from 'vitest';
import { createRelayBoard } from '../testing/emulatedUnits';
import { createTestClock } from '../testing/testClock';
import { startTestGateway } from '../testing/testGateway';

async function startValve(boardOptions) {
  const clock = createTestClock();
  const board = createRelayBoard(clock, boardOptions);
  const gateway = await startTestGateway({
    clock,
    units: { 1: board },
    devices: [{ hardwareId: 'valve', profile: 'waveshare-relay', unitId: 1, channel: 2, type: 'sprinkler' }],
  });
  return { ...gateway, board, isOpen: () => board.readCoil(1) };
}

it("opens only through the board's timer", async () => {
  const { broker, board } = await startValve();

  const answer = await broker.sendCommand('valve', { action: 'sprinklerRun', value: 5 });

  expect(board.writes).toEqual([[0x0201, 3000]]);
  expect(answer).toEqual({ commandId: 'command-1', on: true });
});

it('reports the closing when the run ends, before the next regular poll', async () => {
  const { broker, clock } = await startValve();
  await broker.sendCommand('valve', { action: 'sprinklerRun', value: 1 });
  await clock.advanceTime(59_000);

  await clock.advanceTime(1000);

  expect(broker.listReports('valve').slice(-2)).toEqual([
    { type: 'sprinkler', on: true },
    { type: 'sprinkler', on: false },
  ]);
});

it('re-arms a timer that is shorter than the run with the remaining time', async () => {
  const { broker, board, clock, isOpen } = await startValve();
  await broker.sendCommand('valve', { action: 'sprinklerRun', value: 60 });

  await clock.advanceTime(30 * MINUTE_MS);
  await clock.advanceTime(30 * MINUTE_MS - 1);

  expect(isOpen()).toBe(true);
  expect(board.writes.map(([, value]) => value)).toEqual([0x7fff, 18_000]);
});

it('closes on time when the gateway stops during the run', async () => {
  const { broker, clock, stopGateway, isOpen } = await startValve();
  await broker.sendCommand('valve', { action: 'sprinklerRun', value: 5 });
  await stopGateway();

  await clock.advanceTime(5 * MINUTE_MS);

  expect(isOpen()).toBe(false);
});

it('does not reopen a valve that a power cut closed', async () => {
  const { broker, board, clock, isOpen } = await startValve();
  await broker.sendCommand('valve', { action: 'sprinklerRun', value: 60 });

  board.cutPower();
  await clock.advanceTime(30 * MINUTE_MS);

  expect(isOpen()).toBe(false);
});

it.each([false, true])('closes on off during a run, with holdsTimedRelay %s', async (holdsTimedRelay) => {
  const { broker, isOpen } = await startValve({ holdsTimedRelay });
  await broker.sendCommand('valve', { action: 'sprinklerRun', value: 60 });

  const answer = await broker.sendCommand('valve', { action: 'off' });

  expect(answer).toEqual({ commandId: 'command-2', on: false });
  expect(isOpen()).toBe(false);
});

it('sends no pulse to a valve that is already closed', async () => {
  const { broker, board } = await startValve({ holdsTimedRelay: true });

  await broker.sendCommand('valve', { action: 'off' });

  expect(board.writes).toEqual([[1, 0x0000]]);
});

it('closes an open valve after a gateway restart, also without the server', async () => {
  const { broker, clock, restartGateway, isOpen } = await startValve();
  await broker.sendCommand('valve', { action: 'sprinklerRun', value: 60 });
  broker.setReachable(false);

  await restartGateway();
  await clock.advanceTime(15_000);

  expect(isOpen()).toBe(false);
});

it('refuses on, which has no duration', async () => {
  const { broker, board } = await startValve();

  const answer = await broker.sendCommand('valve', { action: 'on', value: 100 });

  expect(answer.error).toBe('The gateway has this device as a sprinkler, which does not accept on');
  expect(board.writes).toEqual([]);
});
