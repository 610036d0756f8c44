import type { Command, FanCommandRequest } from '@fanstead/domain/schemas/command';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useIsMounted } from '@/hooks/useIsMounted';
import { useSessionScope } from '@/hooks/useSessionScope';
import { sendGroupAction } from '@/services/groupsApi';
import { commandSent, selectPendingCommand } from '@/store/commandsSlice';

/** Sends an action to a group. A failure that arrives after the user has left the screen is shown as a toast. */
export function useGroupAction(groupId: string): UseMutationResult<Command[], Error, FanCommandRequest> {
  const { api, store } = useSessionScope();
  const isMounted = useIsMounted();
  const mutation = useMutation({
    mutationFn: (request: FanCommandRequest) => sendGroupAction(api, groupId, request),
    onSuccess: (sentCommands) => {
      if (!isMounted()) sentCommands.forEach((command) => store.dispatch(commandSent(command)));
    },
  });
  const commands = mutation.data;

  useEffect(
    () => () => {
      for (const command of commands ?? []) {
        const isPending = selectPendingCommand(store.getState(), command.deviceId)?.id === command.id;
        if (isPending) store.dispatch(commandSent(command));
      }
    },
    [commands, store],
  );
  return mutation;
}
