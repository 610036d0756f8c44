import type {
  PlanImageResult,
  PlatformServices,
  Unsubscribe,
} from '@fanstead/mobile/services/platform/platformServices';
import { BrowserTimePicker } from './BrowserTimePicker';
import { DIRECTION_STORAGE_KEY, SECURE_STORAGE_PREFIX, STORAGE_PREFIX } from './storageKeys';

/** Keeps its keys apart from the other users of `localStorage` with `prefix`. */
function createStorage(prefix: string): PlatformServices['storage'] {
  return {
    getItem: async (key) => localStorage.getItem(prefix + key),
    setItem: async (key, value) => localStorage.setItem(prefix + key, value),
    removeItem: async (key) => localStorage.removeItem(prefix + key),
    getAllKeys: async () =>
      Object.keys(localStorage)
        .filter((key) => key.startsWith(prefix))
        .map((key) => key.slice(prefix.length)),
  };
}

export function subscribeToEvents(eventNames: string[], listener: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of eventNames) window.addEventListener(eventName, listener, { signal: controller.signal });
  return () => controller.abort();
}

function subscribeToNetwork(listener: (isConnected: boolean) => void): Unsubscribe {
  listener(navigator.onLine);
  return subscribeToEvents(['online', 'offline'], () => listener(navigator.onLine));
}

/** A browser cannot open the app's link scheme, so the URL fragment carries the link: `/#fanstead://…`. */
function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  const consumeLink = (): void => {
    const url = location.hash.slice(1);
    if (url === '') return;
    history.replaceState(null, '', location.pathname);
    listener(url);
  };
  consumeLink();
  return subscribeToEvents(['hashchange'], consumeLink);
}

/** The query `?photos=denied` stands in for a refused photo permission. */
async function pickPlanImage(): Promise<PlanImageResult> {
  if (new URLSearchParams(location.search).get('photos') === 'denied') return { status: 'denied' };
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file === undefined ? { status: 'canceled' } : { status: 'picked', formPart: file };
}

export function applyStoredDirection(): void {
  document.dir = localStorage.getItem(DIRECTION_STORAGE_KEY) ?? 'ltr';
}

export const browserPlatform: PlatformServices = {
  secureStorage: createStorage(SECURE_STORAGE_PREFIX),
  storage: createStorage(STORAGE_PREFIX),
  defaultServerUrl: process.env.EXPO_PUBLIC_SERVER_URL ?? null,
  getDeviceLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
  isRtl: () => document.dir === 'rtl',
  setRtl: (isRtl) => localStorage.setItem(DIRECTION_STORAGE_KEY, isRtl ? 'rtl' : 'ltr'),
  reloadApp: async () => location.reload(),
  subscribeToNetwork,
  subscribeToForeground: (listener) =>
    subscribeToEvents(['visibilitychange'], () => listener(document.visibilityState === 'visible')),
  subscribeToLinks,
  playHaptic: () => undefined,
  copyText: (text) => navigator.clipboard.writeText(text),
  pickPlanImage,
  clearImageCache: async () => undefined,
  openSettings: async () => undefined,
  hideSplash: () => undefined,
  TimePicker: BrowserTimePicker,
};
