import { combineSlices, configureStore, type Store, type UnknownAction } from '@reduxjs/toolkit';
import { clockSlice } from './clockSlice';
import { commandsSlice } from './commandsSlice';
import { connectionSlice } from './connectionSlice';
import { deviceStatesSlice } from './deviceStatesSlice';
import { selectScopeKey, sessionSlice } from './sessionSlice';
import { settingsSlice } from './settingsSlice';

const reduceSlices = combineSlices(
  settingsSlice,
  sessionSlice,
  clockSlice,
  connectionSlice,
  deviceStatesSlice,
  commandsSlice,
);

export type RootState = ReturnType<typeof reduceSlices>;
export type AppStore = Store<RootState>;

/** A change of the user or the company resets every slice that holds a company's data. */
function reduceRootState(previousState: RootState | undefined, action: UnknownAction): RootState {
  const state = reduceSlices(previousState, action);
  if (previousState === undefined || selectScopeKey(previousState) === selectScopeKey(state)) return state;
  return reduceSlices({ settings: state.settings, session: state.session, clock: state.clock }, { type: 'scopeReset' });
}

export function createAppStore(): AppStore {
  return configureStore({
    reducer: reduceRootState,
    // These development checks walk the whole state on each action, which is too slow for live device events.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ immutableCheck: false, serializableCheck: false }),
  });
}

/** Calls `listener` after each change of the selected value. Returns the function that unsubscribes. */
export function subscribeToSelector<T>(
  store: AppStore,
  selectValue: (state: RootState) => T,
  listener: (value: T) => void,
): () => void {
  let previousValue = selectValue(store.getState());
  return store.subscribe(() => {
    const value = selectValue(store.getState());
    if (value === previousValue) return;
    previousValue = value;
    listener(value);
  });
}
