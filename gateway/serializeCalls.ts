/**
 * Returns a function that runs `task` after its current run. The calls during one run share the next run,
 * so a slow task builds no backlog. `task` must not reject.
 */
export function serializeCalls(task: () => Promise<void>): () => Promise<void> {
  let lastRun = Promise.resolve();
  let hasQueuedRun = false;
  return () => {
    if (hasQueuedRun) return lastRun;
    hasQueuedRun = true;
    lastRun = lastRun.then(() => {
      hasQueuedRun = false;
      return task();
    });
    return lastRun;
  };
}
