import { DAY_MS, HOUR_MS } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../time/periodicJob';
import { deleteDiscoveriesBefore } from './discoveryRepository';
import { dropReadingPartitionsBefore } from './partitionRepository';

const DISCOVERY_RETENTION_MS = 7 * DAY_MS;

// History at the retention limit makes the rollup job read the readings just before it.
const ROLLUP_MARGIN_MS = HOUR_MS;

export function createRetentionJob({ config, database, clock }: ServerContext): PeriodicJob {
  return {
    name: 'retention',
    intervalMs: HOUR_MS,
    async run() {
      const nowMs = clock.getTimeMs();
      await deleteDiscoveriesBefore(database, nowMs - DISCOVERY_RETENTION_MS);
      await dropReadingPartitionsBefore(database, nowMs - config.READING_RETENTION_DAYS * DAY_MS - ROLLUP_MARGIN_MS);
    },
  };
}
