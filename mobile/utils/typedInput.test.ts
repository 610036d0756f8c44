import { parseDecimal } from './parseDecimal';
import { matchesSearch } from './search';
import { parseServerUrl } from './serverUrl';

describe('parseDecimal', () => {
  test.each([
    ['27.5', 27.5],
    ['27,5', 27.5],
    [' 27, ', 27],
    [',5', 0.5],
    ['−3', -3],
    ['٢٧٫٥', 27.5],
    ['\u061C-٤', -4],
    ['۱۹', 19],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test('returns null for blank text', () => {
    expect(parseDecimal('  ')).toBeNull();
  });

  test.each(['abc', '-', '1e3', '0x10', 'Infinity', '1.200,5', '2 5'])('returns NaN for "%s"', (text) => {
    expect(parseDecimal(text)).toBeNaN();
  });
});

describe('matchesSearch', () => {
  test.each([
    ['İnek Ahırı', 'inek ahiri'],
    ['IŞIK', 'ışık'],
    ['fıskiye', 'FISKİYE'],
    ['Großer Lüfter', 'grosser lufter'],
    ['Тёплый корпус', 'теплый'],
    ['حظيرة الأبقار ٢', 'الابقار 2'],
    ['North fan 12', ' 12  north '],
    ['North fan 12', ''],
  ])('finds "%s" with "%s"', (text, query) => {
    expect(matchesSearch(text, query)).toBe(true);
  });

  test('requires every word of the query', () => {
    expect(matchesSearch('North fan 12', 'south fan')).toBe(false);
  });
});

describe('parseServerUrl', () => {
  test.each([
    ['farm.example.com', 'https://farm.example.com'],
    [' Https://Farm.Example.com/ ', 'https://farm.example.com'],
    ['http://farm.example.com:8080/Fanstead/', 'http://farm.example.com:8080/Fanstead'],
    ['192.168.1.20:3000', 'http://192.168.1.20:3000'],
    ['١٩٢.١٦٨.١.٢٠:٣٠٠٠', 'http://192.168.1.20:3000'],
    ['barn-pc:3000', 'http://barn-pc:3000'],
    ['barn.local', 'http://barn.local'],
    ['203.0.113.5', 'https://203.0.113.5'],
    ['192.168.1.20.example.com', 'https://192.168.1.20.example.com'],
  ])('converts "%s" to %s', (text, expected) => {
    expect(parseServerUrl(text)).toBe(expected);
  });

  test.each([
    '',
    'my farm',
    'user@example.com',
    'ftp://example.com',
    'https://',
    '192.168.1',
    '192.168.1.256',
    '192.168.1.09',
    'example.com:70000',
    'example.1',
    '[:]',
  ])('rejects "%s"', (text) => {
    expect(parseServerUrl(text)).toBeNull();
  });
});
