import fc from 'fast-check';
import { expect, it } from 'vitest';
import { calculateThi, getThiLevel } from './thi';

it.each([
  ['cattle', 30, 80, 82.92],
  ['cattle', 30, 0, 70.6],
  ['mixed', 25, 100, 77],
  ['sheep', 30, 50, 27.582],
])('calculates the %s THI at %d °C and %d percent as %d', (species, tempC, humidityPct, expectedThi) => {
  expect(calculateThi(species, tempC, humidityPct)).toBeCloseTo(expectedThi, 6);
});

it('rises with the temperature at any humidity', () => {
  const speciesArbitrary = fc.constantFrom('cattle', 'sheep');

  fc.assert(
    fc.property(speciesArbitrary, fc.integer({ min: -40, max: 59 }), fc.nat(100), (species, tempC, humidityPct) => {
      expect(calculateThi(species, tempC + 1, humidityPct)).toBeGreaterThan(calculateThi(species, tempC, humidityPct));
    }),
  );
});

it.each([
  ['cattle', 'none', 'mild', 68],
  ['cattle', 'mild', 'moderate', 72],
  ['cattle', 'moderate', 'severe', 80],
  ['mixed', 'severe', 'emergency', 90],
  ['sheep', 'none', 'moderate', 22.2],
  ['sheep', 'moderate', 'severe', 23.3],
  ['sheep', 'severe', 'extreme', 25.6],
])('changes the %s level from %s to %s at %d', (species, lowerLevel, upperLevel, thi) => {
  expect([getThiLevel(species, thi - 0.01), getThiLevel(species, thi)]).toEqual([lowerLevel, upperLevel]);
});
