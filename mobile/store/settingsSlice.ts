import type { Language } from '@fanstead/domain/schemas/common';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

/** The settings of this phone, which outlast a sign-out. */
export interface Settings {
  /** null until the first choice. */
  language: Language | null;
  /** The language was chosen while signed out, so the next sign-in saves it to the profile. */
  isLanguageUnsaved: boolean;
  /** null selects the default address of the build. */
  serverUrl: string | null;
}

const initialState: Settings = { language: null, isLanguageUnsaved: false, serverUrl: null };

export const settingsSlice = createSlice({
  name: 'settings',
  initialState,
  reducers: {
    settingsChanged: (state, action: PayloadAction<Partial<Settings>>) => ({ ...state, ...action.payload }),
  },
});

export const { settingsChanged } = settingsSlice.actions;
