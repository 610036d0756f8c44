import type { Command } from '@fanstead/domain/schemas/command';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const MAX_COMMAND_COUNT = 2_000;

interface CommandsState {
  commandsById: Record<string, Command>;
  /** In order of arrival. */
  commandIds: string[];
  pendingIdsByDeviceId: Record<string, string>;
  /** Commands from this phone whose result the user has not been shown yet. */
  awaitedIds: string[];
}

const initialState: CommandsState = { commandsById: {}, commandIds: [], pendingIdsByDeviceId: {}, awaitedIds: [] };

function storeCommand(state: CommandsState, command: Command): void {
  const storedCommand = state.commandsById[command.id];
  // A result is final, and its event can arrive before the response that still says `pending`.
  if (storedCommand !== undefined && (storedCommand.status !== 'pending' || command.status === 'pending')) return;
  state.commandsById[command.id] = command;
  if (storedCommand !== undefined) return;

  state.commandIds.push(command.id);
  const excessIds = state.commandIds.splice(0, state.commandIds.length - MAX_COMMAND_COUNT);
  for (const commandId of excessIds) Reflect.deleteProperty(state.commandsById, commandId);
  if (command.status === 'pending') state.pendingIdsByDeviceId[command.deviceId] = command.id;
}

export const commandsSlice = createSlice({
  name: 'commands',
  initialState,
  reducers: {
    commandsReceived(state, action: PayloadAction<Command[]>) {
      for (const command of action.payload) storeCommand(state, command);
    },
    commandSent(state, action: PayloadAction<Command>) {
      storeCommand(state, action.payload);
      state.awaitedIds.push(action.payload.id);
    },
    commandResultsShown(state, action: PayloadAction<string[]>) {
      state.awaitedIds = state.awaitedIds.filter((id) => !action.payload.includes(id));
    },
  },
  selectors: {
    selectPendingCommand(state, deviceId: string) {
      const command = state.commandsById[state.pendingIdsByDeviceId[deviceId] ?? ''];
      return command?.status === 'pending' ? command : null;
    },
    selectAllPendingCommands: (state) => Object.values(state.commandsById).filter(({ status }) => status === 'pending'),
    selectUnshownResults: (state) =>
      state.awaitedIds.flatMap((id) => state.commandsById[id] ?? []).filter(({ status }) => status !== 'pending'),
  },
});

export const { commandsReceived, commandSent, commandResultsShown } = commandsSlice.actions;
export const { selectPendingCommand, selectAllPendingCommands, selectUnshownResults } = commandsSlice.selectors;
