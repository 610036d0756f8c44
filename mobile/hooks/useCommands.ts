import type { Command } from '@fanstead/domain/schemas/command';
import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { commandsReceived, selectPendingCommand } from '@/store/commandsSlice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useIsOnline } from './useConnection';

/** Returns null while offline: no result can arrive then, so the controls show the last confirmed state. */
export function usePendingCommand(deviceId: string): Command | null {
  const command = useAppSelector((state) => selectPendingCommand(state, deviceId));
  return useIsOnline() ? command : null;
}

/** Returns the current version of each of `commands`. */
export function useLiveCommands(commands: Command[]): Command[] {
  const dispatch = useAppDispatch();
  // Only commands in the store are refetched after a reconnect.
  useEffect(() => {
    dispatch(commandsReceived(commands));
  }, [dispatch, commands]);
  return useAppSelector(
    (state) => commands.map((command) => state.commands.commandsById[command.id] ?? command),
    shallowEqual,
  );
}
