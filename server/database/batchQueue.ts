import { setTimeout as waitForTimeout } from 'node:timers/promises';

const BATCH_WINDOW_MS = 5;
const MAX_BATCH_SIZE = 1_000;
const MAX_WAITING_BATCH_COUNT = 50;

interface Batch<Item, Result> {
  items: Item[];
  result: Promise<Result>;
}

interface BatchQueue<Item, Result> {
  /** Resolves with the result of the batch that takes the items. Rejects when it fails or the queue is full. */
  addItems(items: Item[]): Promise<Result>;
  waitUntilIdle(): Promise<unknown>;
}

/** Processes items in order, one batch at a time. A batch takes items for 5 ms, or until the previous one ends. */
export function createBatchQueue<Item, Result>(
  processBatch: (items: Item[]) => Promise<Result>,
): BatchQueue<Item, Result> {
  const waitingBatches: Batch<Item, Result>[] = [];
  let lastCompletion: Promise<unknown> = Promise.resolve();

  function openBatch(): Batch<Item, Result> {
    const items: Item[] = [];
    const result = Promise.all([lastCompletion, waitForTimeout(BATCH_WINDOW_MS)]).then(() => {
      waitingBatches.shift();
      return processBatch(items);
    });
    lastCompletion = result.catch(() => {}); // The callers of addItems receive the error.
    const batch = { items, result };
    waitingBatches.push(batch);
    return batch;
  }

  return {
    addItems(items) {
      if (waitingBatches.length > MAX_WAITING_BATCH_COUNT) {
        return Promise.reject(new Error(`more than ${MAX_WAITING_BATCH_COUNT} batches wait for the database`));
      }
      const newestBatch = waitingBatches.at(-1);
      const batch = newestBatch && newestBatch.items.length < MAX_BATCH_SIZE ? newestBatch : openBatch();
      batch.items.push(...items);
      return batch.result;
    },
    waitUntilIdle: () => lastCompletion,
  };
}
