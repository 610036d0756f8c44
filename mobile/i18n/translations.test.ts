import { STATUS_BY_ERROR_CODE } from '@fanstead/domain/errors';
import { languageSchema } from '@fanstead/domain/schemas/common';
import { createI18n } from './createI18n';

const PLURAL_SUFFIX_PATTERN = /_(zero|one|two|few|many|other)$/;
const i18n = createI18n('en');

function flattenTexts(node: object, prefix = ''): [string, string][] {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : flattenTexts(value, `${prefix}${name}.`),
  );
}

function readTexts(language: string) {
  return Object.fromEntries(flattenTexts(i18n.getResourceBundle(language, 'translation')));
}

function listPlaceholders(text: string) {
  return [...new Set(text.match(/{{.*?}}/g))].sort();
}

const englishTexts = readTexts('en');

test('every error code of the server has a message', () => {
  const codes = Object.keys(STATUS_BY_ERROR_CODE);

  expect(codes.filter((code) => !i18n.exists(`errors.${code}`, { count: 1 }))).toEqual([]);
});

describe.each(languageSchema.options)('language %s', (language) => {
  const texts = readTexts(language);
  const pluralRules = new Intl.PluralRules(language);

  /** A form that stands for one number, such as the Arabic dual, may spell it out. Russian `one` also covers 21. */
  function isFormOfSingleNumber(key: string) {
    const counts = Array.from({ length: 200 }, (_, count) => count);
    return counts.filter((count) => key.endsWith(`_${pluralRules.select(count)}`)).length === 1;
  }

  test('has exactly the English keys, each with the plural forms of the language', () => {
    const { pluralCategories } = pluralRules.resolvedOptions();
    const expectedKeys = Object.keys(englishTexts).flatMap((key) =>
      pluralCategories.map((category) => key.replace(PLURAL_SUFFIX_PATTERN, `_${category}`)),
    );

    expect(Object.keys(texts).sort()).toEqual([...new Set(expectedKeys)].sort());
  });

  test('has the English placeholders in each text', () => {
    const mismatchedKeys = Object.keys(texts).filter((key) => {
      const expected = listPlaceholders(englishTexts[key.replace(PLURAL_SUFFIX_PATTERN, '_other')] ?? '');
      const actual = listPlaceholders(texts[key]!);
      if (actual.join() === expected.join()) return false;
      return !isFormOfSingleNumber(key) || actual.join() !== expected.filter((name) => name !== '{{count}}').join();
    });

    expect(mismatchedKeys).toEqual([]);
  });

  test('has no blank text, and no arrow, check mark or U+202F, which the font lacks', () => {
    const invalidEntries = Object.entries(texts).filter(([, text]) => /^\s*$|[\u2190-\u21FF\u2713\u202F]/.test(text));

    expect(invalidEntries).toEqual([]);
  });
});
