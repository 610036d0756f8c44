import { SECOND_MS } from '@fanstead/domain/time';
import type { CancelTimer, Clock } from '../../time/clock';

// One lost poll does not make a device stale.
const POLL_INTERVAL_MS = 20 * SECOND_MS;
const FOLLOW_UP_DELAY_MS = 3 * SECOND_MS;

export interface StatusPoller {
  /** Polls at once and then every 20 s. */
  startPolling(): void;
  /** Polls soon after a command, to read the new power draw and to replace a lost reply. */
  scheduleFollowUp(): void;
  stopPolling(): void;
}

export function createStatusPoller(clock: Clock, requestStatus: () => void): StatusPoller {
  let cancelPoll: CancelTimer | undefined;
  let cancelFollowUp: CancelTimer | undefined;
  let isStopped = false;

  function startPolling(): void {
    // A subscription can complete after its connection has closed.
    if (isStopped) return;
    requestStatus();
    cancelPoll = clock.setTimer(startPolling, POLL_INTERVAL_MS);
  }

  return {
    startPolling,
    scheduleFollowUp() {
      cancelFollowUp?.();
      cancelFollowUp = clock.setTimer(requestStatus, FOLLOW_UP_DELAY_MS);
    },
    stopPolling() {
      isStopped = true;
      cancelPoll?.();
      cancelFollowUp?.();
    },
  };
}
