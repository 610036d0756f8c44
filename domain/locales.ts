import type { Language } from './schemas/common';

/** The locale that formats the numbers and dates of each language, in the app and in mail. */
export const LOCALES: Record<Language, string> = { tr: 'tr-TR', en: 'en-GB', ar: 'ar-EG', ru: 'ru-RU', de: 'de-DE' };
