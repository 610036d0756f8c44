import { expect, it, vi } from 'vitest';
import { createBus } from './bus';

function createRecordingBus() {
  const executedNames = [];
  const openConnection = vi.fn(async () => ({ isOpen: () => true, selectUnit: () => ({}), close: async () => {} }));
  const bus = createBus(openConnection);

  function runTransaction(name, unitId, priority, error) {
    return bus.runTransaction(unitId, priority, async () => {
      executedNames.push(name);
      if (error) throw error;
    });
  }

  return { bus, executedNames, openConnection, runTransaction };
}

it('runs commands, then confirmations, then polls, each in order of arrival', async () => {
  const { executedNames, runTransaction } = createRecordingBus();

  await Promise.all([
    runTransaction('poll', 1, 'poll'),
    runTransaction('confirmation', 2, 'confirmation'),
    runTransaction('first command', 3, 'command'),
    runTransaction('second command', 4, 'command'),
  ]);

  expect(executedNames).toEqual(['first command', 'second command', 'confirmation', 'poll']);
});

it('fails the queued transactions of a silent unit after one timeout, and reconnects for the others', async () => {
  const { executedNames, openConnection, runTransaction } = createRecordingBus();

  const results = await Promise.allSettled([
    runTransaction('channel 1', 1, 'poll', new Error('Timed out')),
    runTransaction('channel 2', 1, 'poll'),
    runTransaction('other unit', 2, 'poll'),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
  expect(executedNames).toEqual(['channel 1', 'other unit']);
  expect(openConnection).toHaveBeenCalledTimes(2);
});

it('still runs a command that arrives during a failing poll of the same unit', async () => {
  const { bus, executedNames, runTransaction } = createRecordingBus();
  let command;

  const poll = bus.runTransaction(1, 'poll', async () => {
    command = runTransaction('command', 1, 'command');
    throw new Error('Timed out');
  });

  await expect(poll).rejects.toThrow('Timed out');
  await command;
  expect(executedNames).toEqual(['command']);
});

it('keeps the connection and the queue after an exception response', async () => {
  const { executedNames, openConnection, runTransaction } = createRecordingBus();
  const exception = Object.assign(new Error('Illegal data address'), { modbusCode: 2 });

  await Promise.allSettled([runTransaction('channel 9', 1, 'poll', exception), runTransaction('channel 1', 1, 'poll')]);

  expect(executedNames).toEqual(['channel 9', 'channel 1']);
  expect(openConnection).toHaveBeenCalledTimes(1);
});

it('fails the whole queue after one failed connection attempt', async () => {
  const { openConnection, runTransaction } = createRecordingBus();
  openConnection.mockRejectedValueOnce(new Error('No such file'));

  const results = await Promise.allSettled([runTransaction('first', 1, 'poll'), runTransaction('second', 2, 'poll')]);

  expect(results.map(({ reason }) => reason.message)).toEqual(['No such file', 'No such file']);
});
