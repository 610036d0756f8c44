// Hermes has no Intl.PluralRules, which i18next needs for the Arabic and Russian plural forms.
import 'intl-pluralrules';
import type { Language } from '@fanstead/domain/schemas/common';
import { createInstance, type FormatterModule, type i18n as I18n } from 'i18next';
import { FALLBACK_LANGUAGE } from './languages';
import { formatLocalizedNumber } from './numbers';
import ar from './translations/ar.json';
import de from './translations/de.json';
import en from './translations/en.json';
import ru from './translations/ru.json';
import tr from './translations/tr.json';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Formats every interpolated number, such as `count`, with the digits and separators of the language. */
const numberFormatterModule: FormatterModule = {
  type: 'formatter',
  init: () => undefined,
  add: () => undefined,
  addCached: () => undefined,
  format: (value, _format, language) =>
    typeof value === 'number'
      ? formatLocalizedNumber(value, language as Language, { maximumFractionDigits: 2 })
      : value,
};

export function createI18n(language: Language): I18n {
  const i18n = createInstance().use(numberFormatterModule);
  void i18n.init({
    lng: language,
    fallbackLng: FALLBACK_LANGUAGE,
    resources: {
      ar: { translation: ar },
      de: { translation: de },
      en: { translation: en },
      ru: { translation: ru },
      tr: { translation: tr },
    },
    initAsync: false,
    // React Native renders text and never markup, so values need no escaping.
    interpolation: { escapeValue: false, alwaysFormat: true },
  });
  return i18n;
}
