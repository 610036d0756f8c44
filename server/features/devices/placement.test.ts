import { describe, expect, it } from 'vitest';
import { resolvePlacement } from './placement';

const FLOORS = [
  { id: 'ground', barnId: 'north' },
  { id: 'loft', barnId: 'north' },
  { id: 'pens', barnId: 'south' },
];
const CURRENT = { barnId: 'north', floorId: 'loft', posX: 0.2, posY: 0.4 };

describe('resolvePlacement', () => {
  it.each([
    [{}, ['north', 'loft', 0.2, 0.4]],
    [{ barnId: 'north' }, ['north', 'loft', 0.2, 0.4]],
    [{ posX: 0, posY: 1 }, ['north', 'loft', 0, 1]],
    [{ floorId: null }, ['north', null, null, null]],
    [{ floorId: 'ground' }, ['north', 'ground', null, null]],
    [{ barnId: 'south' }, ['south', null, null, null]],
    [{ barnId: 'south', posX: 0, posY: 0 }, ['south', 'pens', 0, 0]],
  ])('resolves the change %j to %j', (change, [barnId, floorId, posX, posY]) => {
    expect(resolvePlacement(CURRENT, change, FLOORS)).toEqual({ barnId, floorId, posX, posY });
  });

  it.each([
    [{ posX: null }, 'invalidRequest'],
    [{ floorId: 'pens' }, 'barnMismatch'],
    [{ floorId: 'unknown' }, 'notFound'],
    [{ barnId: 'unknown' }, 'notFound'],
  ])('refuses the change %j with %s', (change, code) => {
    expect(() => resolvePlacement(CURRENT, change, FLOORS)).toThrow(expect.objectContaining({ code }));
  });
});
