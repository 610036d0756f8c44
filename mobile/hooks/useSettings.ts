import type { Language } from '@fanstead/domain/schemas/common';
import { useAppSelector } from '@/store/hooks';
import { useLanguage } from './useLanguage';
import { useSessionScope } from './useSessionScope';

interface PhoneSettings {
  language: Language;
  hasChosenLanguage: boolean;
  serverUrl: string | null;
  changeLanguage: (language: Language) => Promise<void>;
  changeServerUrl: (serverUrl: string) => Promise<void>;
}

export function useSettings(): PhoneSettings {
  const { settings, session } = useSessionScope();
  return {
    language: useLanguage(),
    hasChosenLanguage: useAppSelector((state) => state.settings.language !== null),
    serverUrl: useAppSelector(settings.getServerUrl),
    changeLanguage: settings.changeLanguage,
    changeServerUrl: session.changeServerUrl,
  };
}
