import { HIGH_TEMP_THRESHOLD_C } from '../devices/reportedState';
import type { ProgramDefinition, ProgramEvaluation, Rule } from '../schemas/program';
import { getVentilationPhase } from './minimumVentilation';
import { findRuleWithHysteresis, getFailSafeSpeedPct } from './rules';

/** The state that one control cycle passes to the next. The server stores it, so it survives a restart. */
export interface CycleState {
  /** The threshold of the rule that set the speed. */
  stageThresholdC: number | null;
  ventilationStartedAtMs: number | null;
}

export const INITIAL_CYCLE_STATE: CycleState = { stageThresholdC: null, ventilationStartedAtMs: null };

export interface SpeedDecision {
  evaluation: ProgramEvaluation;
  cycleState: CycleState;
}

interface SpeedInput {
  inputC: number | null;
  isInsideWindow: boolean;
  /** A fan that the program started has not been stopped yet. */
  hasStartedFans: boolean;
  cycleState: CycleState;
  nowMs: number;
}

function applyRules(program: ProgramDefinition, rules: Rule[], { inputC, cycleState }: SpeedInput): SpeedDecision {
  if (inputC === null) {
    const speedPct = getFailSafeSpeedPct(rules, program.failSafeSpeedPct);
    return { evaluation: { inputC, speedPct, reason: 'failSafe' }, cycleState };
  }
  const rule = findRuleWithHysteresis(rules, inputC, program.hysteresisC, cycleState.stageThresholdC);
  return {
    evaluation: { inputC, speedPct: rule?.speedPct ?? 0, reason: 'rules' },
    cycleState: { ...cycleState, stageThresholdC: rule?.thresholdC ?? null },
  };
}

/** The stop waits while the barn is dangerously hot or its temperature is unknown. */
function applyScheduleStop(program: ProgramDefinition, input: SpeedInput): SpeedDecision {
  const { inputC } = input;
  if (input.hasStartedFans && (inputC === null || inputC >= HIGH_TEMP_THRESHOLD_C)) {
    const { evaluation, cycleState } = applyRules(program, program.rules, input);
    return { evaluation: { ...evaluation, reason: 'stopDeferred' }, cycleState };
  }
  return {
    evaluation: { inputC, speedPct: 0, reason: 'outsideSchedule' },
    cycleState: { ...input.cycleState, stageThresholdC: null },
  };
}

function applyMinimumVentilation(program: ProgramDefinition, decision: SpeedDecision, nowMs: number): SpeedDecision {
  const { evaluation, cycleState } = decision;
  if (program.minimumVentilation === null || evaluation.speedPct > 0) return decision;
  const phase = getVentilationPhase(program.minimumVentilation, cycleState.ventilationStartedAtMs, nowMs);
  return {
    evaluation: { ...evaluation, speedPct: phase.speedPct, reason: 'minimumVentilation' },
    cycleState: { ...cycleState, ventilationStartedAtMs: phase.intervalStartedAtMs },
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
