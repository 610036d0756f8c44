export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Rounds to six fraction digits, so that the result of decimal arithmetic compares equal to a decimal threshold. */
export function removeFloatError(value: number): number {
  return Math.round(value * 1e6) / 1e6;
}
