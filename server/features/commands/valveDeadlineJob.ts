import { groupByKey } from '@fanstead/domain/collections';
import { requiresValveStop } from '@fanstead/domain/commands/safetyStops';
import { MINUTE_MS } from '@fanstead/domain/time';
import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../time/periodicJob';
import { findAllDeviceSnapshots } from '../devices/snapshotRepository';
import type { CommandOrder } from './dispatcher';

function createStopOrder(deviceId: string, nowMs: number): CommandOrder {
  return {
    deviceId,
    request: { action: 'off' },
    source: 'program',
    issuer: null,
    precondition: (valve) => requiresValveStop(valve, nowMs),
  };
}

/** Sends `off` to every valve that is open after its deadline, whoever opened it. */
export function createValveDeadlineJob({ database, clock, dispatcher }: ServerContext): PeriodicJob {
  return {
    name: 'valveDeadline',
    intervalMs: MINUTE_MS,
    async run() {
      const nowMs = clock.getTimeMs();
      const valves = await findAllDeviceSnapshots(database, { type: 'sprinkler' });
      const overdueValves = valves.filter((valve) => requiresValveStop(valve, nowMs));
      for (const [companyId, companyValves] of groupByKey(overdueValves, (valve) => valve.companyId)) {
        await dispatcher.issueCommands(
          companyId,
          companyValves.map(({ id }) => createStopOrder(id, nowMs)),
        );
      }
    },
  };
}
