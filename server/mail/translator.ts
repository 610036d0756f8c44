import type { Language } from '@fanstead/domain/schemas/common';
import { createInstance } from 'i18next';

/** Returns plain text. A `count` value selects the plural form. Throws if `key` has no translation. */
export type Translate = (key: string, values?: Record<string, string | number>) => string;

/** Takes one feature's translation files and returns the function that selects a language. */
export function createTranslator<Messages extends object>(
  messagesByLanguage: { en: Messages } & Record<Language, NoInfer<Messages>>,
): (language: Language) => Translate {
  const i18n = createInstance();
  void i18n.init({
    resources: Object.fromEntries(
      Object.entries(messagesByLanguage).map(([language, translation]) => [language, { translation }]),
    ),
    lng: 'en',
    fallbackLng: false,
    initAsync: false,
    interpolation: { escapeValue: false },
    parseMissingKeyHandler(key) {
      throw new Error(`mail translation key ${key} does not exist`);
    },
  });
  return (language) => i18n.getFixedT(language) as Translate;
}
