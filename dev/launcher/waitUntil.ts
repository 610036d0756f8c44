import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

/** Polls `checkCondition`. `description` completes the sentence "Timed out waiting for". */
export async function waitUntil(
  description: string,
  checkCondition: () => boolean | Promise<boolean>,
  timeoutMs = 120_000,
): Promise<void> {
  const deadlineMs = performance.now() + timeoutMs;
  while (!(await checkCondition())) {
    if (performance.now() > deadlineMs) throw new Error(`Timed out after ${timeoutMs} ms waiting for ${description}`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
