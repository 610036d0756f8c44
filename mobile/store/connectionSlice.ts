import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/**
 * `connecting` lasts until the first connection attempt in the foreground has a result.
 * `online` means that the server answers.
 */
export type ConnectionStatus = 'connecting' | 'online' | 'offline';

interface ConnectionState {
  status: ConnectionStatus;
  /** The server time at which the cached data was last current. null while online and without cached data. */
  lastSyncMs: number | null;
  /** Narrows `deviceState` events to one barn. */
  subscribedBarnId: string | null;
}

const initialState: ConnectionState = { status: 'connecting', lastSyncMs: null, subscribedBarnId: null };

export const connectionSlice = createSlice({
  name: 'connection',
  initialState,
  reducers: {
    connectionOpened(state) {
      state.status = 'online';
      state.lastSyncMs = null;
    },
    connectionLost(state, action: PayloadAction<{ lastContactMs: number }>) {
      if (state.status === 'online') state.lastSyncMs = action.payload.lastContactMs;
      state.status = 'offline';
    },
    connectionSuspended(state, action: PayloadAction<{ lastContactMs: number }>) {
      if (state.status !== 'online') return;
      state.status = 'connecting';
      state.lastSyncMs = action.payload.lastContactMs;
    },
    lastSyncRestored(state, action: PayloadAction<number>) {
      state.lastSyncMs = action.payload;
    },
    barnSubscriptionChanged(state, action: PayloadAction<string | null>) {
      state.subscribedBarnId = action.payload;
    },
  },
});

export const { connectionOpened, connectionLost, connectionSuspended, lastSyncRestored, barnSubscriptionChanged } =
  connectionSlice.actions;
