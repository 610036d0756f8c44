const ARABIC_INDIC_DIGITS = /[\u0660-\u0669\u06F0-\u06F9]/g;
const DIRECTION_MARKS = /[\u061C\u200E\u200F]/g;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)$/;

/** Converts Arabic-Indic and Persian digits to ASCII and removes the direction marks around them. */
export function normalizeDigits(text: string): string {
  // Both digit ranges start at a code point that is a multiple of 16.
  return text.replace(DIRECTION_MARKS, '').replace(ARABIC_INDIC_DIGITS, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Parses a typed number with a decimal point or comma. Returns null for blank text and NaN for other text. */
export function parseDecimal(text: string): number | null {
  const normalizedText = normalizeDigits(text)
    .replace(/[,\u060C\u066B]/g, '.')
    .replace(/[\u2013\u2212]/g, '-')
    .trim();
  if (normalizedText === '') return null;
  return DECIMAL_PATTERN.test(normalizedText) ? Number(normalizedText) : NaN;
}
