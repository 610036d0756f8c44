import { REPORT_GRACE_PERIOD_MS } from '@fanstead/domain/devices/freshness';
import { SECOND_MS } from '@fanstead/domain/time';
import type { Clock } from './clock';

const MIN_CLOCK_STEP_MS = 30 * SECOND_MS;

/** The time after a server start, a database outage or a clock step in which no device is treated as lost. */
export interface GracePeriod {
  isActive(): boolean;
  restart(): void;
}

function getBootTimeMs(clock: Clock): number {
  return clock.getTimeMs() - clock.getUptimeMs();
}

export function createGracePeriod(clock: Clock): GracePeriod {
  let startUptimeMs = clock.getUptimeMs();
  let bootTimeMs = getBootTimeMs(clock);

  function restartPeriod(): void {
    startUptimeMs = clock.getUptimeMs();
    bootTimeMs = getBootTimeMs(clock);
  }

  return {
    isActive() {
      // A computer without a battery clock steps its time when it reaches NTP, which changes the age of every report.
      if (Math.abs(getBootTimeMs(clock) - bootTimeMs) >= MIN_CLOCK_STEP_MS) restartPeriod();
      return clock.getUptimeMs() - startUptimeMs < REPORT_GRACE_PERIOD_MS;
    },
    restart: restartPeriod,
  };
}
