import { REPORT_GRACE_PERIOD_MS } from '@fanstead/domain/devices/freshness';
import type { Clock } from './clock';

/** The time after a server start or a database outage in which a silent device is not yet treated as lost. */
export interface GracePeriod {
  isActive(): boolean;
  restart(): void;
}

export function createGracePeriod(clock: Clock): GracePeriod {
  let startedAtMs = clock.getTimeMs();
  return {
    isActive: () => clock.getTimeMs() - startedAtMs < REPORT_GRACE_PERIOD_MS,
    restart() {
      startedAtMs = clock.getTimeMs();
    },
  };
}
