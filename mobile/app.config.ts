import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withGradleProperties } from 'expo/config-plugins';
import ar from './i18n/translations/ar.json';
import de from './i18n/translations/de.json';
import en from './i18n/translations/en.json';
import ru from './i18n/translations/ru.json';
import tr from './i18n/translations/tr.json';

const APPLICATION_ID = 'app.fanstead.mobile';
/** The caches of a consultant's companies would fill Android's default of 6 MB, after which every write fails. */
const ASYNC_STORAGE_SIZE_MB = 100;

function createIosPrompts({ permissionPrompts }: Pick<typeof en, 'permissionPrompts'>): Record<string, string> {
  return {
    NSPhotoLibraryUsageDescription: permissionPrompts.photos,
    NSLocalNetworkUsageDescription: permissionPrompts.localNetwork,
  };
}

const locales = Object.fromEntries(
  Object.entries({ ar, de, en, ru, tr }).map(([language, texts]) => [language, { ios: createIosPrompts(texts) }]),
);

const config: ExpoConfig = {
  name: 'Fanstead',
  slug: 'fanstead',
  scheme: 'fanstead',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  icon: './assets/icon.png',
  locales,
  ios: {
    bundleIdentifier: APPLICATION_ID,
    buildNumber: '1',
    userInterfaceStyle: 'light',
    config: { usesNonExemptEncryption: false },
    infoPlist: {
      ...createIosPrompts(en),
      CFBundleAllowMixedLocalizations: true,
      // A server on the farm's own network has no certificate. Every other host needs HTTPS.
      NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APPLICATION_ID,
    versionCode: 1,
    // A backup would copy the cached farm data off the phone.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: '#007F62' },
    blockedPermissions: [
      'android.permission.CAMERA',
      'android.permission.RECORD_AUDIO',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
  },
  plugins: [
    // Android can allow plain HTTP only for listed hosts or for all, and a farm's address is not known in advance.
    ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
    ['expo-image-picker', { cameraPermission: false, microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 160, backgroundColor: '#FFFFFF' }],
  ],
};

export default withGradleProperties(config, (gradleConfig) => {
  gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
    gradleConfig.modResults,
    'AsyncStorage_db_size_in_MB',
    String(ASYNC_STORAGE_SIZE_MB),
  );
  return gradleConfig;
});
