import type { ProgramDefinition, Rule } from '../schemas/program';
import { sortRules } from './rules';

/** A violated constraint between fields. The app translates `code`. */
interface DefinitionIssue {
  code: string;
  path: (string | number)[];
  message: string;
}

interface RuleIssue extends DefinitionIssue {
  thresholdC: number;
}

function findOrderIssues(field: string, rules: readonly Rule[]): RuleIssue[] {
  const sortedRules = sortRules(rules.map((rule, index) => ({ ...rule, index })));
  return sortedRules.flatMap(({ thresholdC, speedPct, index }, sortedIndex) => {
    const lowerRule = sortedRules[sortedIndex - 1];
    if (lowerRule?.thresholdC === thresholdC) {
      const message = `thresholdC must be unique, received ${thresholdC} twice`;
      return { code: 'duplicateThreshold', path: [field, index, 'thresholdC'], message, thresholdC };
    }
    if (lowerRule && speedPct <= lowerRule.speedPct) {
      const message = `speedPct must rise with thresholdC, received ${speedPct} at ${thresholdC} after ${lowerRule.speedPct} at ${lowerRule.thresholdC}`;
      return { code: 'speedNotRising', path: [field, index, 'speedPct'], message, thresholdC };
    }
    return [];
  });
}

/** Thresholds must be unique, and speeds must rise strictly with them. The rules may be in any order. */
export function findRuleIssues({ rules, outsideScheduleRules }: ProgramDefinition): RuleIssue[] {
  return [...findOrderIssues('rules', rules), ...findOrderIssues('outsideScheduleRules', outsideScheduleRules ?? [])];
}

function findTargetIssues({ targetGroupId, targetFanIds }: ProgramDefinition): DefinitionIssue[] {
  if ((targetGroupId === null) !== (targetFanIds.length === 0)) return [];
  const message = 'exactly one of targetGroupId and targetFanIds is required';
  return [{ code: 'targetRequired', path: ['targetFanIds'], message }];
}

function findScheduleIssues({ schedule, outsideScheduleRules }: ProgramDefinition): DefinitionIssue[] {
  if (outsideScheduleRules === null || schedule !== null) return [];
  return [{ code: 'required', path: ['schedule'], message: 'schedule is required with outsideScheduleRules' }];
}

function findSprinklerIssues({ sprinkler }: ProgramDefinition): DefinitionIssue[] {
  if (!sprinkler?.additionalDeviceIds?.includes(sprinkler.deviceId)) return [];
  const message = `additionalDeviceIds must not contain deviceId ${sprinkler.deviceId}`;
  return [{ code: 'invalid', path: ['sprinkler', 'additionalDeviceIds'], message }];
}

function findVentilationIssues({ minimumVentilation }: ProgramDefinition): DefinitionIssue[] {
  if (minimumVentilation === null || minimumVentilation.intervalMin >= minimumVentilation.runMin) return [];
  const message = `intervalMin must be at least runMin ${minimumVentilation.runMin}, received ${minimumVentilation.intervalMin}`;
  return [{ code: 'intervalTooShort', path: ['minimumVentilation', 'intervalMin'], message }];
}

/** Full speed can chill a winter barn, and 0 is safe only while the minimum ventilation cycle moves air. */
function findFailSafeIssues({ failSafeSpeedPct, minimumVentilation }: ProgramDefinition): DefinitionIssue[] {
  const path = ['failSafeSpeedPct'];
  if (minimumVentilation !== null && failSafeSpeedPct === null) {
    return [{ code: 'failSafeRequired', path, message: 'failSafeSpeedPct is required with minimumVentilation' }];
  }
  if (minimumVentilation === null && failSafeSpeedPct === 0) {
    return [{ code: 'failSafeZero', path, message: 'failSafeSpeedPct may be 0 only with minimumVentilation' }];
  }
  return [];
}

export function findDefinitionIssues(definition: ProgramDefinition): DefinitionIssue[] {
  return [
    ...findTargetIssues(definition),
    ...findRuleIssues(definition),
    ...findScheduleIssues(definition),
    ...findSprinklerIssues(definition),
    ...findVentilationIssues(definition),
    ...findFailSafeIssues(definition),
  ];
}
