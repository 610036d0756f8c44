import { emailSchema } from '@fanstead/domain/schemas/auth';
import { languageSchema, nameSchema, type Language, type TempUnit } from '@fanstead/domain/schemas/common';
import * as fc from 'fast-check';
import { z } from 'zod';
import { ApiError } from '@/services/apiError';
import { parseDecimal } from '@/utils/parseDecimal';
import { validateWithSchema } from '@/utils/validation';
import { createI18n } from './createI18n';
import { createFormatter } from './formatter';
import { translateError } from './translateError';

const i18n = createI18n('en');

function createContext(language: Language, tempUnit: TempUnit = 'C', timezone = 'Europe/Berlin') {
  const t = i18n.getFixedT(language);
  return { t, formatter: createFormatter({ t, language, tempUnit, timezone }) };
}

describe('numbers', () => {
  test.each([
    ['en', '27.5\u00A0°C', '60\u00A0%', '1,450\u00A0RPM'],
    ['tr', '27,5\u00A0°C', '%60', '1.450\u00A0d/dk'],
    ['de', '27,5\u00A0°C', '60\u00A0%', '1.450\u00A0U/min'],
    ['ru', '27,5\u00A0°C', '60\u00A0%', '1\u00A0450\u00A0об/мин'],
    ['ar', '٢٧٫٥\u00A0°م', '٦٠٪', '١٬٤٥٠\u00A0دورة/د'],
  ] as const)('follow the language %s', (language, temperature, percent, rpm) => {
    const { formatter } = createContext(language);

    expect(formatter.formatTemperature(27.5)).toBe(temperature);
    expect(formatter.formatPercent(60)).toBe(percent);
    expect(formatter.formatRpm(1450)).toBe(rpm);
  });

  test('a missing value is a dash', () => {
    expect(createContext('en').formatter.formatPower(null)).toBe('–');
  });

  test('a value that rounds to zero has no minus sign', () => {
    expect(createContext('en').formatter.formatTemperature(-0.04)).toBe('0\u00A0°C');
  });

  test('the text of a number field parses to the same value in every language', () => {
    fc.assert(
      fc.property(fc.constantFrom(...languageSchema.options), fc.integer(), (language, hundredths) => {
        const text = createContext(language).formatter.formatInputNumber(hundredths / 100);
        expect(parseDecimal(text)).toBe(hundredths / 100);
      }),
    );
  });
});

describe('times', () => {
  test.each([
    ['en', -2_000, 'just now'],
    ['en', 59_999, '59 s ago'],
    ['en', 60_000, '1 min ago'],
    ['ar', 120_000, 'قبل دقيقتين'],
    ['ar', 300_000, 'قبل ٥ دقائق'],
    ['ru', 21 * 86_400_000, '21 день назад'],
    ['ru', 5 * 86_400_000, '5 дней назад'],
  ] as const)('in %s, an age of %d ms is "%s"', (language, ageMs, expected) => {
    expect(createContext(language).formatter.formatAge(ageMs)).toBe(expected);
  });

  test.each([
    [-1_000, '0\u00A0s'],
    [59_600, '1\u00A0min'],
    [3_600_000, '1\u00A0h'],
    [5_400_000, '1\u00A0h 30\u00A0min'],
  ])('a duration of %d ms is "%s"', (durationMs, expected) => {
    expect(createContext('en').formatter.formatDuration(durationMs)).toBe(expected);
  });

  test.each([
    ['Europe/Berlin', '2027-03-28T00:59:00Z', '01:59'],
    ['Europe/Berlin', '2027-03-28T01:00:00Z', '03:00'],
    ['Asia/Kathmandu', '2027-03-28T01:00:00Z', '06:45'],
  ])('in the timezone %s, %s is %s', (timezone, timestamp, expected) => {
    expect(createContext('en', 'C', timezone).formatter.formatTime(timestamp)).toBe(expected);
  });

  test('a date of an earlier year includes the year', () => {
    expect(createContext('de').formatter.formatDateTime('2025-05-04T22:30:00Z')).toBe('5.\u00A0Mai 2025, 00:30');
  });
});

describe('validateWithSchema', () => {
  test.each([
    [nameSchema, '  ', 'Required'],
    [nameSchema, 'x'.repeat(41), 'Use at most 40 characters'],
    [emailSchema, 'user@', 'Enter a complete e-mail address'],
    [z.number(), null, 'Required'],
    [z.int(), null, 'Required'],
    [z.number(), NaN, 'Enter a number'],
    [z.int(), 1.5, 'Enter a whole number'],
    [z.array(z.string()).min(1), [], 'Choose at least one'],
  ])('names the cause of invalid input %#', (schema, value, expected) => {
    expect(validateWithSchema(z.object({ value: schema }), { value }, createContext('en'))).toEqual({
      value: expected,
    });
  });

  test("shows the limit of a nested temperature field in the user's unit", () => {
    const schema = z.object({ rules: z.array(z.object({ thresholdC: z.number().max(60) })) });

    const errors = validateWithSchema(schema, { rules: [{ thresholdC: 61 }] }, createContext('en', 'F'));

    expect(errors).toEqual({ rules: [{ thresholdC: 'Must be at most 140\u00A0°F' }] });
  });
});

describe('translateError', () => {
  test('inserts a name literally', () => {
    const error = new ApiError('barnMismatch', 'wrong barn', { name: 'A & <b> {{name}} $t(errors.crash) $&' });

    expect(translateError(i18n.t, error)).toBe('“A & <b> {{name}} $t(errors.crash) $&” belongs to another barn.');
  });

  test('rounds the delay of a rate limit up to minutes', () => {
    const error = new ApiError('rateLimited', 'Too many requests', { retryAfterS: 61 });

    expect(translateError(i18n.t, error)).toBe('Too many attempts. Try again in 2 minutes.');
  });
});

describe('formatDetails', () => {
  test('skips absent details', () => {
    expect(createContext('en').formatter.formatDetails(['Cattle', undefined, '12 fans'])).toBe('Cattle · 12 fans');
  });

  test('separates with a comma in Arabic, where a middle dot resembles the digit zero', () => {
    expect(createContext('ar').formatter.formatDetails(['أبقار', '١٢ مروحة'])).toBe('أبقار، ١٢ مروحة');
  });
});
