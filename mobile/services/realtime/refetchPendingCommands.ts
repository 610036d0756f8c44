import type { Command } from '@fanstead/domain/schemas/command';
import { commandsReceived, selectAllPendingCommands } from '@/store/commandsSlice';
import { hasErrorCode } from '../apiError';
import { fetchCommand } from '../farmApi';
import type { SessionScope } from '../sessionScope';

async function refetchCommand({ api, store }: SessionScope, command: Command): Promise<void> {
  try {
    store.dispatch(commandsReceived([await fetchCommand(api, command.id)]));
  } catch (error) {
    // The command of a deleted device is never confirmed. After any other failure it stays pending until the next call.
    if (hasErrorCode(error, 'notFound')) store.dispatch(commandsReceived([{ ...command, status: 'timeout' }]));
  }
}

/** Fetches the results whose `command` events the socket may have missed. */
export async function refetchPendingCommands(scope: SessionScope): Promise<void> {
  await Promise.all(selectAllPendingCommands(scope.store.getState()).map((command) => refetchCommand(scope, command)));
}
