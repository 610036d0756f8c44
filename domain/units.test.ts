import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  convertDifferenceFromCelsius,
  convertDifferenceToCelsius,
  convertFromCelsius,
  convertToCelsius,
} from './units';

test.each([
  [-40, -40],
  [0, 32],
  [25, 77],
  [35.5, 95.9],
])('converts %d °C to %d °F and back', (tempC, tempF) => {
  expect(convertFromCelsius(tempC, 'F')).toBe(tempF);
  expect(convertToCelsius(tempF, 'F')).toBe(tempC);
});

test('converts a difference without the 32° offset', () => {
  expect(convertDifferenceFromCelsius(1, 'F')).toBe(1.8);
  expect(convertDifferenceToCelsius(5.4, 'F')).toBe(3);
});

test('leaves values in °C unchanged', () => {
  expect(convertToCelsius(26.6667, 'C')).toBe(26.6667);
  expect(convertFromCelsius(26.6667, 'C')).toBe(26.6667);
});

test('shows each value that was typed in °F with two fraction digits unchanged', () => {
  fc.assert(
    fc.property(fc.integer({ min: -4_000, max: 14_000 }), (hundredths) => {
      const value = hundredths / 100;
      expect(convertFromCelsius(convertToCelsius(value, 'F'), 'F')).toBe(value);
      expect(convertDifferenceFromCelsius(convertDifferenceToCelsius(value, 'F'), 'F')).toBe(value);
    }),
    { examples: [[0]] },
  );
});
