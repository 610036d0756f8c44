import type { Command, FanCommandRequest } from '@fanstead/domain/schemas/command';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useSessionScope } from '@/hooks/useSessionScope';
import { sendGroupAction } from '@/services/groupsApi';
import { commandSent, selectPendingCommand } from '@/store/commandsSlice';

/** Sends an action to a group. Commands that are pending when the user leaves the screen report a failure as a toast. */
export function useGroupAction(groupId: string): UseMutationResult<Command[], Error, FanCommandRequest> {
  const { api, store } = useSessionScope();
  const mutation = useMutation({ mutationFn: (request: FanCommandRequest) => sendGroupAction(api, groupId, request) });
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
