const BATCH_WINDOW_MS = 20;
// Ends the window early, so that the server decodes the next batch while PostgreSQL writes this one.
const FLUSH_SIZE = 125;
const MAX_BATCH_SIZE = 1_000;
const MAX_WAITING_BATCH_COUNT = 50;

interface Batch<Item, Result> {
  items: Item[];
  result: Promise<Result>;
  endWindow(): void;
}

interface BatchQueue<Item, Result> {
  /**
   * Resolves with the result of the batch that takes the items. Rejects when it fails or the queue is full.
   * `isUrgent` ends the batch's window at once.
   */
  addItems(items: Item[], isUrgent?: boolean): Promise<Result>;
  waitUntilIdle(): Promise<unknown>;
}

/**
 * Runs `executeBatch` on one batch at a time, in order. A batch takes items until it is full, or until its window
 * and the previous batch have ended. The window counts from the previous batch's start, so an idle queue adds
 * no delay. `completeBatch` runs while the database already works on the next one.
 */
export function createBatchQueue<Item, Result>(
  executeBatch: (items: Item[]) => Promise<Result>,
  completeBatch?: (result: Result) => void,
): BatchQueue<Item, Result> {
  const waitingBatches: Batch<Item, Result>[] = [];
  let windowEndMs = 0;
  let lastExecution: Promise<unknown> = Promise.resolve();
  let lastCompletion: Promise<unknown> = Promise.resolve();

  function openBatch(): Batch<Item, Result> {
    const items: Item[] = [];
    let endWindow!: () => void;
    const windowEnd = new Promise<void>((resolve) => (endWindow = resolve));
    const timer = setTimeout(endWindow, Math.max(0, windowEndMs - performance.now()));
    const execution = Promise.all([lastExecution, windowEnd]).then(() => {
      clearTimeout(timer);
      waitingBatches.shift();
      windowEndMs = performance.now() + BATCH_WINDOW_MS;
      return executeBatch(items);
    });
    const completion = execution.then(async (result) => {
      await new Promise(setImmediate);
      completeBatch?.(result);
      return result;
    });
    // The callers of addItems receive the errors.
    lastExecution = Promise.allSettled([execution]);
    lastCompletion = Promise.allSettled([completion]);
    const batch = { items, result: completion, endWindow };
    waitingBatches.push(batch);
    return batch;
  }

  return {
    addItems(items, isUrgent = false) {
      if (waitingBatches.length > MAX_WAITING_BATCH_COUNT) {
        return Promise.reject(new Error(`more than ${MAX_WAITING_BATCH_COUNT} batches wait for the database`));
      }
      const newestBatch = waitingBatches.at(-1);
      const batch = newestBatch && newestBatch.items.length < MAX_BATCH_SIZE ? newestBatch : openBatch();
      batch.items.push(...items);
      if (isUrgent || batch.items.length >= FLUSH_SIZE) batch.endWindow();
      return batch.result;
    },
    waitUntilIdle: () => lastCompletion,
  };
}
