/** Crockford's Base32, which omits the letters that are mistaken for digits. */
export const ACCOUNT_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
/** An invitation or reset code has 80 random bits. */
export const ACCOUNT_CODE_LENGTH = 16;
export const ACCOUNT_CODE_PATTERN = new RegExp(`^[0-9A-Z]{${ACCOUNT_CODE_LENGTH}}$`);

/** Converts a typed or pasted code to upper case, removes separators, and reads O as 0 and I or L as 1. */
export function normalizeAccountCode(text: string): string {
  return text
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase()
    .replace(/O/g, '0')
    .replace(/[IİL]/g, '1');
}

/** Splits a normalized code into groups of four characters. */
export function formatAccountCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}
