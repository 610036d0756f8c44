import { LOCALES } from '@fanstead/domain/locales';
import type { Language } from '@fanstead/domain/schemas/common';

// Creating an Intl.NumberFormat is slow in Hermes.
const numberFormats = new Map<string, Intl.NumberFormat>();

interface NumberOptions {
  maximumFractionDigits: number;
  useGrouping?: boolean;
}

export function formatLocalizedNumber(value: number, language: Language, options: NumberOptions): string {
  const cacheKey = `${language}:${JSON.stringify(options)}`;
  const numberFormat = numberFormats.get(cacheKey) ?? new Intl.NumberFormat(LOCALES[language], options);
  numberFormats.set(cacheKey, numberFormat);
  const roundsToZero = Number(value.toFixed(options.maximumFractionDigits)) === 0;
  // A small negative value would be shown as "-0". The app's font has no glyph for U+202F.
  return numberFormat.format(roundsToZero ? 0 : value).replaceAll('\u202F', '\u00A0');
}
