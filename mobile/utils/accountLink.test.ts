import { parseAccountLink } from './accountLink';

describe('parseAccountLink', () => {
  test.each(['fanstead://reset?', 'fanstead://reset/?'])('reads the code and the server address after %s', (prefix) => {
    expect(parseAccountLink(`${prefix}code=ABCD2345EFGH6789&server=https%3A%2F%2Fexample.com%2Ffarm`)).toEqual({
      kind: 'reset',
      code: 'ABCD2345EFGH6789',
      serverUrl: 'https://example.com/farm',
    });
  });

  test.each([
    'fanstead://open',
    'fanstead://other?code=ABCD2345EFGH6789&server=example.com',
    'fanstead://reset?code=ABCD&server=example.com',
    'fanstead://reset?code=ABCD2345EFGH6789',
    'fanstead://reset?code=ABCD2345EFGH6789&server=%E0%A4%A',
    'fanstead://reset?code=ABCD2345EFGH6789&server=https://farm.example.com@other.example.com',
    'https://example.com/reset?code=ABCD2345EFGH6789&server=example.com',
  ])('returns null for %s', (url) => {
    expect(parseAccountLink(url)).toBeNull();
  });
});
