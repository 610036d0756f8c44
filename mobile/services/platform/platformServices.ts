import type { ComponentType } from 'react';

export type Unsubscribe = () => void;

export interface KeyValueStorage {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

export type HapticKind = 'selection' | 'success' | 'error';

/** `formPart` is the value for `FormData.append`. */
export type PlanImageResult = { status: 'picked'; formPart: Blob } | { status: 'canceled' } | { status: 'denied' };

/** The picker is open while it is mounted. Times are "HH:mm". */
export interface TimePickerProps {
  title: string;
  value: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}

/** Everything that the app needs from the operating system. The entry point passes it to `App`. */
export interface PlatformServices {
  secureStorage: KeyValueStorage;
  storage: KeyValueStorage & { getAllKeys: () => Promise<readonly string[]> };
  /** null makes the sign-in screen ask for the address. */
  defaultServerUrl: string | null;
  /** ISO 639-1 codes in order of preference. */
  getDeviceLanguageCodes: () => string[];
  isRtl: () => boolean;
  /** Takes effect at the next start of the app. */
  setRtl: (isRtl: boolean) => void;
  reloadApp: () => Promise<void>;
  /** `isConnected` is true on any network, with or without internet access. */
  subscribeToNetwork: (listener: (isConnected: boolean) => void) => Unsubscribe;
  /** Calls `listener` each time the app enters or leaves the foreground. */
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
  /** Calls `listener` with the link that launched the app, if any, and with each later link. */
  subscribeToLinks: (listener: (url: string) => void) => Unsubscribe;
  playHaptic: (kind: HapticKind) => void;
  copyText: (text: string) => Promise<void>;
  pickPlanImage: () => Promise<PlanImageResult>;
  clearImageCache: () => Promise<void>;
  openSettings: () => Promise<void>;
  hideSplash: () => void;
  TimePicker: ComponentType<TimePickerProps>;
}
