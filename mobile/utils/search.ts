import { normalizeDigits } from './parseDecimal';

// Latin and Cyrillic combining marks, Arabic vowel marks and hamza, and the Arabic tatweel.
const IGNORED_MARKS = /[\u0300-\u036F]|[\u064B-\u0655]|\u0640/g;

/** Removes case and diacritics. The Turkish letters I, ı, İ and i all become "i". */
function normalizeSearchText(text: string): string {
  return normalizeDigits(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(IGNORED_MARKS, '')
    .replaceAll('ı', 'i')
    .replaceAll('ß', 'ss');
}

/** Returns whether `text` contains every word of `query`. */
export function matchesSearch(text: string, query: string): boolean {
  const normalizedText = normalizeSearchText(text);
  return normalizeSearchText(query)
    .split(/\s+/)
    .every((word) => normalizedText.includes(word));
}
