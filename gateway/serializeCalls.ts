/** Returns a function whose calls run `task` one after another. `task` must not reject. */
export function serializeCalls(task: () => Promise<void>): () => Promise<void> {
  let lastCall = Promise.resolve();
  return () => {
    lastCall = lastCall.then(task);
    return lastCall;
  };
}
