import type { i18n as I18n } from 'i18next';
import { createI18n } from '@/i18n/createI18n';
import { selectSupportedLanguage } from '@/i18n/languages';
import { createAppStore } from '@/store/store';
import type { ApiClientDependencies } from './apiClient';
import { createHttpClient } from './httpClient';
import type { PlatformServices } from './platform/platformServices';
import { createServerClock, type ServerClock } from './serverClock';
import { createSessionService, type SessionService } from './sessionService';
import { createSettingsService, type SettingsService } from './settingsService';
import { showToast } from './toast';
import { createTokenManager } from './tokenManager';

/** The services that exist once for the lifetime of the app. */
export interface AppServices extends ApiClientDependencies {
  platform: PlatformServices;
  i18n: I18n;
  serverClock: ServerClock;
  settings: SettingsService;
  session: SessionService;
}

/** Creates the services and restores their state from storage. */
export async function loadAppServices(platform: PlatformServices): Promise<AppServices> {
  const store = createAppStore();
  const i18n = createI18n(selectSupportedLanguage(platform.getDeviceLanguageCodes()));
  const serverClock = createServerClock(store, platform.storage);
  const settings = createSettingsService(platform, store, i18n);
  const sendRequest = createHttpClient(settings.getServerUrl, serverClock);
  const tokens = createTokenManager({
    secureStorage: platform.secureStorage,
    sendRequest,
    onSessionExpired: () => {
      showToast('info', i18n.t('errors.unauthenticated'));
      return session.signOut();
    },
  });
  const session = createSessionService({
    platform,
    store,
    settings,
    tokens,
    sendRequest,
    onMembershipEnded: () => showToast('info', i18n.t('companies.membershipEnded')),
  });

  await Promise.all([settings.restoreSettings(), serverClock.restoreOffset(), session.restoreSession()]);
  return { platform, store, i18n, serverClock, settings, sendRequest, tokens, session };
}
