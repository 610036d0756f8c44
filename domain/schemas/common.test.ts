import { expect, it } from 'vitest';
import { sortByName } from '../names';
import { nameSchema, pageQuerySchema } from './common';

it('reduces a pasted name to one trimmed line', () => {
  expect(nameSchema.parse('  North\r\n\u00001\u00a0')).toBe('North 1');
});

it('refuses a blank name', () => {
  expect(nameSchema.safeParse(' \t').success).toBe(false);
});

it('converts createdBefore to UTC', () => {
  expect(pageQuerySchema.parse({ createdBefore: '2027-07-05T12:00:00+03:00' })).toEqual({
    limit: 100,
    createdBefore: '2027-07-05T09:00:00.000Z',
  });
});

it('sorts names naturally', () => {
  const records = sortByName([{ name: 'Fan 10' }, { name: 'fan 2' }, { name: 'Fan 1' }]);

  expect(records.map(({ name }) => name)).toEqual(['Fan 1', 'fan 2', 'Fan 10']);
});
