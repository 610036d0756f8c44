import { SECOND_MS } from '@fanstead/domain/time';
import { clockUpdated } from '@/store/clockSlice';
import type { AppStore } from '@/store/store';
import { readJson, writeJson } from './jsonStorage';
import type { KeyValueStorage, Unsubscribe } from './platform/platformServices';

const STORAGE_KEY = 'clockOffsetMs';

export interface ServerClock {
  convertToServerTime: (phoneTimeMs: number) => number;
  restoreOffset: () => Promise<void>;
  /** Adjusts the offset to a response that the server sent at `serverTimeMs`. */
  updateOffset: (serverTimeMs: number, roundTripMs: number) => void;
  startTicking: () => Unsubscribe;
}

/** Keeps the server's time in the store, so that a wrong phone clock cannot make old data appear fresh. */
export function createServerClock(store: AppStore, storage: KeyValueStorage): ServerClock {
  return {
    convertToServerTime: (phoneTimeMs) => phoneTimeMs + store.getState().clock.offsetMs,
    async restoreOffset() {
      store.dispatch(clockUpdated({ offsetMs: (await readJson<number>(storage, STORAGE_KEY)) ?? 0 }));
    },
    updateOffset(serverTimeMs, roundTripMs) {
      const phoneTimeMs = Date.now();
      const offsetMs = serverTimeMs - phoneTimeMs;
      // The response was in transit for at most `roundTripMs`, so the true offset can be larger by that much.
      const deviationMs = store.getState().clock.offsetMs - offsetMs;
      if (deviationMs > -SECOND_MS && deviationMs < roundTripMs + SECOND_MS) return;
      store.dispatch(clockUpdated({ phoneTimeMs, offsetMs }));
      void writeJson(storage, STORAGE_KEY, offsetMs);
    },
    startTicking() {
      const timer = setInterval(() => store.dispatch(clockUpdated({ phoneTimeMs: Date.now() })), SECOND_MS);
      return () => clearInterval(timer);
    },
  };
}
