import { HIGH_TEMP_THRESHOLD_C } from '../devices/reportedState';
import type { ProgramDefinition, ProgramEvaluation, Rule } from '../schemas/program';
import { getVentilationPhase } from './minimumVentilation';
import { findRuleWithHysteresis, getFailSafeSpeedPct } from './rules';

/** What a decision passes to the next one. The server stores it, so it survives a restart. */
export interface ProgramMemory {
  /** The threshold of the rule that set the speed. */
  stageThresholdC: number | null;
  ventilationStartedAtMs: number | null;
}

export const INITIAL_PROGRAM_MEMORY: ProgramMemory = { stageThresholdC: null, ventilationStartedAtMs: null };

export interface SpeedDecision {
  evaluation: ProgramEvaluation;
  memory: ProgramMemory;
}

interface SpeedInput {
  inputC: number | null;
  isInsideWindow: boolean;
  /** A fan that the program started has not been stopped yet. */
  hasStartedFans: boolean;
  memory: ProgramMemory;
  nowMs: number;
}

function applyRules(program: ProgramDefinition, rules: Rule[], { inputC, memory }: SpeedInput): SpeedDecision {
  if (inputC === null) {
    const speedPct = getFailSafeSpeedPct(rules, program.failSafeSpeedPct);
    return { evaluation: { inputC, speedPct, reason: 'failSafe' }, memory };
  }
  const rule = findRuleWithHysteresis(rules, inputC, program.hysteresisC, memory.stageThresholdC);
  return {
    evaluation: { inputC, speedPct: rule?.speedPct ?? 0, reason: 'rules' },
    memory: { ...memory, stageThresholdC: rule?.thresholdC ?? null },
  };
}

/** The stop waits while the barn is dangerously hot or its temperature is unknown. */
function applyScheduleStop(program: ProgramDefinition, input: SpeedInput): SpeedDecision {
  const { inputC } = input;
  if (input.hasStartedFans && (inputC === null || inputC >= HIGH_TEMP_THRESHOLD_C)) {
    const { evaluation, memory } = applyRules(program, program.rules, input);
    return { evaluation: { ...evaluation, reason: 'stopDeferred' }, memory };
  }
  return {
    evaluation: { inputC, speedPct: 0, reason: 'outsideSchedule' },
    memory: { ...input.memory, stageThresholdC: null },
  };
}

function applyMinimumVentilation(program: ProgramDefinition, decision: SpeedDecision, nowMs: number): SpeedDecision {
  const { evaluation, memory } = decision;
  if (program.minimumVentilation === null || evaluation.speedPct > 0) return decision;
  const phase = getVentilationPhase(program.minimumVentilation, memory.ventilationStartedAtMs, nowMs);
  return {
    evaluation: { ...evaluation, speedPct: phase.speedPct, reason: 'minimumVentilation' },
    memory: { ...memory, ventilationStartedAtMs: phase.intervalStartedAtMs },
  };
}

/** Returns null outside the window of a program without `outsideScheduleRules`. */
export function selectRules(program: ProgramDefinition, isInsideWindow: boolean): Rule[] | null {
  return isInsideWindow ? program.rules : program.outsideScheduleRules;
}

export function decideFanSpeed(program: ProgramDefinition, input: SpeedInput): SpeedDecision {
  const rules = selectRules(program, input.isInsideWindow);
  const decision = rules === null ? applyScheduleStop(program, input) : applyRules(program, rules, input);
  return applyMinimumVentilation(program, decision, input.nowMs);
}
