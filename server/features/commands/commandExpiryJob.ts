import { groupByKey } from '@fanstead/domain/collections';
import { COMMAND_TIMEOUT_MS } from '@fanstead/domain/commands/commandLifecycle';
import type { ServerContext } from '../../context';
import type { PeriodicJob } from '../../time/periodicJob';
import { expireCommandsOfDeletedDevices, findAllPendingCommands } from './repository';

async function expireOverdueCommands({ database, dispatcher }: ServerContext, deadlineMs: number): Promise<void> {
  const pendingCommands = await findAllPendingCommands(database);
  const overdueCommands = pendingCommands.filter(
    ({ dispatchAt }) => Date.parse(dispatchAt) + COMMAND_TIMEOUT_MS <= deadlineMs,
  );
  if (overdueCommands.length === 0) return;
  for (const [companyId, commands] of groupByKey(overdueCommands, (command) => command.companyId)) {
    await dispatcher.expireCommands(
      companyId,
      commands.map(({ deviceId }) => deviceId),
      deadlineMs,
    );
  }
  await expireCommandsOfDeletedDevices(database);
}

/** Runs at server start. A command of the previous process may have been sent, so it is never sent again. */
export function expireAllPendingCommands(context: ServerContext): Promise<void> {
  return expireOverdueCommands(context, Infinity);
}

/** Expires the commands whose own timer fired during a database outage. */
export function createCommandExpiryJob(context: ServerContext): PeriodicJob {
  return {
    name: 'commandExpiry',
    intervalMs: COMMAND_TIMEOUT_MS,
    run: () => expireOverdueCommands(context, context.clock.getTimeMs()),
  };
}
