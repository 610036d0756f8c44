import { expect, it } from 'vitest';
import { createBatchQueue } from './batchQueue';

function createFullBatch(item) {
  return Array.from({ length: 1_000 }, () => item);
}

it('starts a new batch after 1,000 items', async () => {
  const queue = createBatchQueue(async (items) => items.length);

  const batchSizes = await Promise.all([createFullBatch('a'), ['b'], ['c']].map((items) => queue.addItems(items)));

  expect(batchSizes).toEqual([1_000, 2, 2]);
});

it('executes the next batch after a failed one', async () => {
  const queue = createBatchQueue(async ([item]) => {
    if (item === 'invalid') throw new Error('write failed');
  });

  const results = await Promise.allSettled([queue.addItems(createFullBatch('invalid')), queue.addItems(['valid'])]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'fulfilled']);
});

it('refuses items while more than 50 batches wait', async () => {
  const queue = createBatchQueue(async () => {});
  const acceptedResults = Array.from({ length: 51 }, () => queue.addItems(createFullBatch('a')));

  await expect(queue.addItems(['b'])).rejects.toThrow('more than 50 batches wait for the database');
  await Promise.all(acceptedResults);
});
