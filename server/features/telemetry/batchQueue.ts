import { setTimeout as waitForTimeout } from 'node:timers/promises';

const BATCH_WINDOW_MS = 5;
const MAX_BATCH_SIZE = 1_000;
const MAX_WAITING_BATCH_COUNT = 50;

interface Batch<T> {
  items: T[];
  written: Promise<void>;
}

export interface BatchQueue<T> {
  /** Resolves when the items are written. Rejects when the write fails or the queue is full. */
  addItems(items: T[]): Promise<void>;
  waitUntilIdle(): Promise<void>;
}

/** Writes items in order, one batch at a time. A batch takes items for 5 ms, or until the previous write ends. */
export function createBatchQueue<T>(writeBatch: (items: T[]) => Promise<void>): BatchQueue<T> {
  const waitingBatches: Batch<T>[] = [];
  let lastWrite: Promise<void> = Promise.resolve();

  function openBatch(): Batch<T> {
    const items: T[] = [];
    const written = Promise.all([lastWrite, waitForTimeout(BATCH_WINDOW_MS)]).then(() => {
      waitingBatches.shift();
      return writeBatch(items);
    });
    lastWrite = written.catch(() => {}); // The callers of addItems receive the error.
    const batch = { items, written };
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
      return batch.written;
    },
    waitUntilIdle: () => lastWrite,
  };
}
