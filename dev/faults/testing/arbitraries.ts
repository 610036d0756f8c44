import fc from 'fast-check';

const EDGE_TEXTS = ['', ' ', '\0', '\ud800', "';--", '%', '__proto__', 'x'.repeat(5_000), '0000-01-01T00:00:00Z'];
const EDGE_NUMBERS = [0, -1, 0.5, 5e-324, 2 ** 31, 2 ** 53 - 1, 1e308];
export const anyText = fc.oneof(
  fc.constantFrom(...EDGE_TEXTS),
  fc.string({ unit: 'binary' }),
  fc.string({ minLength: 10 }),
);
export const anyValue = fc.oneof(anyText, fc.constantFrom(...EDGE_NUMBERS), fc.jsonValue({ maxDepth: 2 }));
