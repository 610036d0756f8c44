/** Fixed, so that the axes of two series share their grid lines. */
export const SECTION_COUNT = 4;

const STEP_MANTISSAS = [1, 2, 2.5, 3, 4, 5];

export interface ValueAxis {
  start: number;
  step: number;
}

/** Returns the axis with the smallest round step that covers `minimum..maximum` and has no finer digits than `fractionDigits`. */
export function createValueAxis(minimum: number, maximum: number, fractionDigits: number): ValueAxis {
  const scale = 10 ** fractionDigits;
  for (let magnitude = 1; ; magnitude *= 10) {
    const scaledSteps = STEP_MANTISSAS.map((mantissa) => mantissa * magnitude).filter(Number.isInteger);
    for (const scaledStep of scaledSteps) {
      const scaledStart = Math.floor((minimum * scale) / scaledStep) * scaledStep;
      if (scaledStart + SECTION_COUNT * scaledStep < maximum * scale) continue;
      return { start: scaledStart / scale, step: scaledStep / scale };
    }
  }
}

/** Returns 0 for the bottom of the axis and 1 for its top. */
export function getAxisFraction({ start, step }: ValueAxis, value: number): number {
  return (value - start) / (SECTION_COUNT * step);
}
