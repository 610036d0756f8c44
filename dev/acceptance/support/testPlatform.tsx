import { EventEmitter } from 'node:events';
import { TextInput } from 'react-native';
import type { PlatformServices, TimePickerProps } from '@/services/platform/platformServices';

function createMemoryStorage() {
  const items = new Map<string, string>();
  return {
    items,
    getItem: async (key: string) => items.get(key) ?? null,
    setItem: async (key: string, value: string) => void items.set(key, value),
    removeItem: async (key: string) => void items.delete(key),
    getAllKeys: async () => [...items.keys()],
  };
}

/** Typing "HH:mm" into the field "Time picker" confirms that time. */
function TestTimePicker({ value, onConfirm }: TimePickerProps) {
  return <TextInput accessibilityLabel="Time picker" value={value} onChangeText={onConfirm} />;
}

export type TestPlatform = ReturnType<typeof createTestPlatform>;

/** In-memory platform services. `events` emits "network", "foreground" and "link" to the app. */
export function createTestPlatform(defaultServerUrl: string | null) {
  const events = new EventEmitter();
  const state = { isConnected: true, isRtl: false, isRtlAtNextStart: false };

  function subscribeToEvent(eventName: string, listener: Parameters<EventEmitter['on']>[1]) {
    events.on(eventName, listener);
    return () => void events.off(eventName, listener);
  }

  const services = {
    secureStorage: createMemoryStorage(),
    storage: createMemoryStorage(),
    defaultServerUrl,
    getDeviceLanguageCodes: jest.fn(() => ['en']),
    isRtl: () => state.isRtl,
    setRtl: (isRtl) => void (state.isRtlAtNextStart = isRtl),
    reloadApp: jest.fn(async () => {}),
    subscribeToNetwork: (listener) => {
      listener(state.isConnected);
      return subscribeToEvent('network', listener);
    },
    subscribeToForeground: (listener) => subscribeToEvent('foreground', listener),
    subscribeToLinks: (listener) => subscribeToEvent('link', listener),
    playHaptic: jest.fn(),
    copyText: jest.fn(async () => {}),
    pickPlanImage: jest.fn().mockResolvedValue({ status: 'canceled' }),
    clearImageCache: jest.fn(async () => {}),
    openSettings: jest.fn(async () => {}),
    hideSplash: jest.fn(),
    TimePicker: TestTimePicker,
  } satisfies PlatformServices;
  return { ...services, events, state };
}
