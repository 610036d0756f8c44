import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ClockState {
  phoneTimeMs: number;
  /** Server time minus phone time. */
  offsetMs: number;
}

export const clockSlice = createSlice({
  name: 'clock',
  initialState: (): ClockState => ({ phoneTimeMs: Date.now(), offsetMs: 0 }),
  reducers: {
    clockUpdated: (state, action: PayloadAction<Partial<ClockState>>) => ({ ...state, ...action.payload }),
  },
  selectors: {
    selectServerTimeMs: (state) => state.phoneTimeMs + state.offsetMs,
  },
});

export const { clockUpdated } = clockSlice.actions;
export const { selectServerTimeMs } = clockSlice.selectors;
