import type { Command, CommandRequest } from '@fanstead/domain/schemas/command';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { sendCommand } from '@/services/farmApi';
import { commandSent } from '@/store/commandsSlice';
import { useSessionScope } from './useSessionScope';

/** Sends a command to one device. `CommandFeedback` reports the result, also after the user has left the screen. */
export function useSendCommand(deviceId: string): UseMutationResult<Command, Error, CommandRequest> {
  const { api, store, platform } = useSessionScope();
  return useMutation({
    mutationFn: (request) => sendCommand(api, deviceId, request),
    onSuccess: (command) => store.dispatch(commandSent(command)),
    onError: () => platform.playHaptic('error'),
  });
}
