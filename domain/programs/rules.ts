import { removeFloatError } from '../numbers';
import type { Rule } from '../schemas/program';

export function sortRules<T extends Rule>(rules: readonly T[]): T[] {
  return [...rules].sort((first, second) => first.thresholdC - second.thresholdC);
}

/** Returns the temperature below which a stage is left. */
export function calculateReleaseTempC({ thresholdC }: Rule, hysteresisC: number): number {
  return removeFloatError(thresholdC - hysteresisC);
}

/** Returns the highest of the sorted `rules` whose threshold `inputC` meets. */
export function findMetRule(rules: readonly Rule[], inputC: number): Rule | undefined {
  return rules.filter(({ thresholdC }) => inputC >= thresholdC).at(-1);
}

/** Like `findMetRule`, but a stage up to `previousThresholdC` holds down to its threshold minus `hysteresisC`. */
export function findRuleWithHysteresis(
  rules: readonly Rule[],
  inputC: number,
  hysteresisC: number | null,
  previousThresholdC: number | null,
): Rule | undefined {
  if (!hysteresisC || previousThresholdC === null || inputC >= previousThresholdC) return findMetRule(rules, inputC);
  return rules
    .filter((rule) => rule.thresholdC <= previousThresholdC && inputC >= calculateReleaseTempC(rule, hysteresisC))
    .at(-1);
}

export function getFailSafeSpeedPct(rules: readonly Rule[], failSafeSpeedPct: number | null): number {
  return failSafeSpeedPct ?? Math.max(...rules.map(({ speedPct }) => speedPct));
}
