import type { Language } from '@fanstead/domain/schemas/common';
import type { i18n as I18n } from 'i18next';
import { isRtlLanguage } from '@/i18n/languages';
import { settingsChanged, type Settings } from '@/store/settingsSlice';
import type { AppStore } from '@/store/store';
import { readJson, writeJson } from './jsonStorage';
import type { PlatformServices } from './platform/platformServices';

const STORAGE_KEY = 'settings';

export interface SettingsService {
  restoreSettings: () => Promise<void>;
  getServerUrl: () => string | null;
  saveServerUrl: (serverUrl: string) => Promise<void>;
  /** Restarts the app if `language` has another layout direction, so callers must save their data first. */
  changeLanguage: (language: Language) => Promise<void>;
}

export function createSettingsService(platform: PlatformServices, store: AppStore, i18n: I18n): SettingsService {
  function saveSettings(changes: Partial<Settings>): Promise<void> {
    store.dispatch(settingsChanged(changes));
    return writeJson(platform.storage, STORAGE_KEY, store.getState().settings);
  }

  async function applyLanguage(language: Language): Promise<void> {
    platform.setRtl(isRtlLanguage(language));
    await i18n.changeLanguage(language);
  }

  return {
    // Only a change of the language restarts the app, never its start, so a restart cannot repeat.
    async restoreSettings() {
      const settings = await readJson<Settings>(platform.storage, STORAGE_KEY);
      if (settings !== null) store.dispatch(settingsChanged(settings));
      if (settings?.language) await applyLanguage(settings.language);
    },
    getServerUrl: () => store.getState().settings.serverUrl ?? platform.defaultServerUrl,
    saveServerUrl: (serverUrl) => saveSettings({ serverUrl }),
    async changeLanguage(language) {
      const { settings, session } = store.getState();
      const needsRestart = language !== settings.language && isRtlLanguage(language) !== platform.isRtl();
      await applyLanguage(language);
      await saveSettings({ language, isLanguageUnsaved: session.user === null });
      if (needsRestart) await platform.reloadApp();
    },
  };
}
