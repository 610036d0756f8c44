import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { accountCodeSchema } from '../schemas/auth';
import { ACCOUNT_CODE_ALPHABET, formatAccountCode } from './accountCodes';

describe('account codes', () => {
  it('parses every formatted code back, in either case', () => {
    const codes = fc.string({ unit: fc.constantFrom(...ACCOUNT_CODE_ALPHABET), minLength: 16, maxLength: 16 });

    fc.assert(
      fc.property(codes, (code) => {
        expect(accountCodeSchema.parse(formatAccountCode(code))).toBe(code);
        expect(accountCodeSchema.parse(formatAccountCode(code).toLowerCase())).toBe(code);
      }),
    );
  });

  it.each([
    ['spaces and a line break', ' AB01 2345 EFGH 6781\n'],
    ['typographic dashes and direction marks', '\u200FAB01–2345–EFGH–6781\u200E'],
    ['the letters O and L for digits', 'ABol-2345-EFGH-678L'],
    ['the Turkish letters İ and ı for the digit 1', 'AB0İ-2345-EFGH-678ı'],
  ])('accepts %s', (_description, text) => {
    expect(accountCodeSchema.parse(text)).toBe('AB012345EFGH6781');
  });

  it.each(['AB01-2345-EFGH-678', 'AB01-2345-EFGH-67812', 'ЖB01-2345-EFGH-6781'])('refuses %s', (text) => {
    expect(accountCodeSchema.safeParse(text).error.issues).toMatchObject([
      { message: 'must be 16 Latin letters and digits' },
    ]);
  });
});
