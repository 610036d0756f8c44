import fc from 'fast-check';
import type { Rule } from '../schemas/program';

function sortNumbers(values: number[]): number[] {
  return [...values].sort((first, second) => first - second);
}

/** 15..40 °C in tenths of a degree, so that inputs often equal a threshold. */
export const tempArbitrary = fc.integer({ min: 150, max: 400 }).map((tenths) => tenths / 10);

export const rulesArbitrary: fc.Arbitrary<Rule[]> = fc.integer({ min: 1, max: 10 }).chain((ruleCount) => {
  const length = { minLength: ruleCount, maxLength: ruleCount };
  return fc
    .tuple(
      fc.uniqueArray(tempArbitrary, length).map(sortNumbers),
      fc.uniqueArray(fc.integer({ min: 1, max: 20 }), length).map(sortNumbers),
    )
    .map(([thresholdsC, steps]) =>
      thresholdsC.map((thresholdC, index) => ({ thresholdC, speedPct: steps[index]! * 5 })),
    );
});

const timeOfDayArbitrary = fc.integer({ min: 0, max: 25 }).map((minute) => `10:${String(minute).padStart(2, '0')}`);

/** Valid rules and options without device ids. The schedules start and end between 10:00 and 10:25. */
export const settingsArbitrary = fc
  .record({
    rules: rulesArbitrary,
    schedule: fc.option(
      fc.record({
        days: fc.constant<number[]>([1, 2, 3, 4, 5, 6, 7]),
        start: timeOfDayArbitrary,
        end: timeOfDayArbitrary,
      }),
      { freq: 2 },
    ),
    outsideScheduleRules: fc.option(rulesArbitrary, { freq: 2 }),
    hysteresisC: fc.constantFrom(null, 0, 0.3, 1, 3),
    failSafeSpeedPct: fc.constantFrom(null, 35),
    minimumVentilation: fc.option(
      fc.record({
        speedPct: fc.constant(20),
        runMin: fc.integer({ min: 1, max: 3 }),
        intervalMin: fc.integer({ min: 3, max: 6 }),
      }),
      { freq: 2 },
    ),
    sprinkler: fc.record({
      aboveC: fc.integer({ min: 15, max: 30 }),
      runMin: fc.integer({ min: 1, max: 4 }),
      cooldownMin: fc.integer({ min: 0, max: 8 }),
    }),
  })
  .map((settings) => ({
    ...settings,
    outsideScheduleRules: settings.schedule && settings.outsideScheduleRules,
    failSafeSpeedPct: settings.failSafeSpeedPct ?? (settings.minimumVentilation && 0),
  }));
