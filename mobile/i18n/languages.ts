import { languageSchema, type Language } from '@fanstead/domain/schemas/common';

export const FALLBACK_LANGUAGE: Language = 'en';

/** Each name is in its own language, so that users find theirs whatever language is active. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  tr: 'Türkçe',
  en: 'English',
  ar: 'العربية',
  ru: 'Русский',
  de: 'Deutsch',
};

export const LANGUAGE_OPTIONS = languageSchema.options.map((value) => ({ value, label: LANGUAGE_NAMES[value] }));

export function isRtlLanguage(language: Language): boolean {
  return language === 'ar';
}

/** Returns the first of `languageCodes` that the app supports, or the fallback language. */
export function selectSupportedLanguage(languageCodes: string[]): Language {
  return languageCodes.find((code): code is Language => languageSchema.safeParse(code).success) ?? FALLBACK_LANGUAGE;
}
