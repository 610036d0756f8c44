import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener as addNetworkListener, configure as configureNetInfo } from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import { Image } from 'expo-image';
import { getLocales } from 'expo-localization';
import * as SecureStore from 'expo-secure-store';
import * as SplashScreen from 'expo-splash-screen';
import { AppState, I18nManager, Linking } from 'react-native';
import { parseServerUrl } from '@/utils/serverUrl';
import { NativeTimePicker } from './NativeTimePicker';
import { pickPlanImage } from './pickPlanImage';
import type { HapticKind, PlatformServices, Unsubscribe } from './platformServices';

// A token refresh that finishes after the phone was locked must still be stored. Backups get no tokens.
const SECURE_STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const RELOAD_MARKER_KEY = 'reloadRequested';

const HAPTIC_PLAYERS: Record<HapticKind, () => Promise<void>> = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};

function setRtl(isRtl: boolean): void {
  // Without `allowRTL(false)`, a phone whose system language is Arabic would mirror every language.
  I18nManager.allowRTL(isRtl);
  I18nManager.forceRTL(isRtl);
}

function subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (appState) => {
    // An `inactive` iOS app is still visible, for example behind a permission prompt.
    if (appState !== 'inactive') listener(appState === 'active');
  });
  return () => subscription.remove();
}

async function reloadApp(): Promise<void> {
  await AsyncStorage.setItem(RELOAD_MARKER_KEY, 'true');
  await reloadAppAsync();
}

/** `getInitialURL` returns the launch link again after `reloadApp`, when it has already been handled. */
async function getLaunchLink(): Promise<string | null> {
  const wasReloaded = (await AsyncStorage.getItem(RELOAD_MARKER_KEY)) !== null;
  await AsyncStorage.removeItem(RELOAD_MARKER_KEY);
  return wasReloaded ? null : Linking.getInitialURL();
}

function subscribeToLinks(listener: (url: string) => void): Unsubscribe {
  void getLaunchLink().then((url) => {
    if (url !== null) listener(url);
  });
  const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
  return () => subscription.remove();
}

export function createNativePlatform(): PlatformServices {
  void SplashScreen.preventAutoHideAsync();
  // NetInfo's reachability check would call Google. The app's own socket shows whether the server answers.
  configureNetInfo({ reachabilityShouldRun: () => false });

  return {
    secureStorage: {
      getItem: (key) => SecureStore.getItemAsync(key, SECURE_STORE_OPTIONS),
      setItem: (key, value) => SecureStore.setItemAsync(key, value, SECURE_STORE_OPTIONS),
      removeItem: (key) => SecureStore.deleteItemAsync(key, SECURE_STORE_OPTIONS),
    },
    storage: AsyncStorage,
    defaultServerUrl: parseServerUrl(process.env.EXPO_PUBLIC_SERVER_URL ?? ''),
    getDeviceLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    isRtl: () => I18nManager.isRTL,
    setRtl,
    reloadApp,
    // `isConnected` is null while the state is unknown.
    subscribeToNetwork: (listener) => addNetworkListener(({ isConnected }) => listener(isConnected !== false)),
    subscribeToForeground,
    subscribeToLinks,
    playHaptic: (kind) => void HAPTIC_PLAYERS[kind](),
    copyText: async (text) => {
      await Clipboard.setStringAsync(text);
    },
    pickPlanImage,
    clearImageCache: async () => {
      await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
    },
    openSettings: () => Linking.openSettings(),
    hideSplash: () => SplashScreen.hide(),
    TimePicker: NativeTimePicker,
  };
}
