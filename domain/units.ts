import type { TempUnit } from './schemas/common';

const FAHRENHEIT_PER_CELSIUS = 1.8;
const FAHRENHEIT_OFFSET = 32;

/**
 * Stored values keep two more fraction digits than displayed ones, so a value that was typed in °F
 * with up to two fraction digits is displayed unchanged.
 */
const STORED_FRACTION_DIGITS = 4;
const DISPLAYED_FRACTION_DIGITS = 2;

function roundToDigits(value: number, fractionDigits: number): number {
  // Adding 0 turns -0 into 0.
  return Number(value.toFixed(fractionDigits)) + 0;
}

export function convertFromCelsius(tempC: number, unit: TempUnit): number {
  if (unit === 'C') return tempC;
  return roundToDigits(tempC * FAHRENHEIT_PER_CELSIUS + FAHRENHEIT_OFFSET, DISPLAYED_FRACTION_DIGITS);
}

export function convertToCelsius(value: number, unit: TempUnit): number {
  return unit === 'C' ? value : convertDifferenceToCelsius(value - FAHRENHEIT_OFFSET, unit);
}

export function convertDifferenceFromCelsius(differenceC: number, unit: TempUnit): number {
  return unit === 'C' ? differenceC : roundToDigits(differenceC * FAHRENHEIT_PER_CELSIUS, DISPLAYED_FRACTION_DIGITS);
}

export function convertDifferenceToCelsius(difference: number, unit: TempUnit): number {
  return unit === 'C' ? difference : roundToDigits(difference / FAHRENHEIT_PER_CELSIUS, STORED_FRACTION_DIGITS);
}
