import { EventEmitter, once } from 'node:events';
import { expect, it, vi } from 'vitest';
import { serializeCalls } from './serializeCalls';

it('runs the task once more for all calls that arrive during a slow run', async () => {
  const bus = new EventEmitter();
  const task = vi.fn().mockReturnValueOnce(once(bus, 'response'));
  const runTask = serializeCalls(task);
  void runTask();
  await expect.poll(() => task).toHaveBeenCalledTimes(1);

  const laterCalls = [runTask(), runTask(), runTask()];
  bus.emit('response');
  await Promise.all(laterCalls);

  expect(task).toHaveBeenCalledTimes(2);
});
