import type { ProgramDefinition } from '../schemas/program';
import { MINUTE_MS } from '../time';
import { isControlledOutsideWindow, planFanCommands } from './fanCommands';
import { decideFanSpeed, selectRules } from './fanSpeed';
import type { CycleState, SpeedDecision } from './fanSpeed';
import { isStartedByProgram } from './programDevices';
import type { PlannedCommand, ProgramDevices } from './programDevices';
import { isInsideSchedule } from './schedule';
import { planValveCommands } from './valveCommands';

export const CONTROL_INTERVAL_MS = MINUTE_MS;

interface EvaluationInput extends Pick<ProgramDevices, 'fans' | 'valves'> {
  /** null when no sensor works. */
  inputC: number | null;
  cycleState: CycleState;
  timezone: string;
  nowMs: number;
}

export interface ProgramDecision extends SpeedDecision {
  commands: PlannedCommand[];
}

/** Decides one control cycle. The control loop and the program test both call it. */
export function evaluateProgram(program: ProgramDefinition, input: EvaluationInput): ProgramDecision {
  const { fans, valves, inputC, timezone, nowMs } = input;
  const isInsideWindow = isInsideSchedule(program.schedule, timezone, nowMs);
  const hasStartedFans = fans.some(isStartedByProgram);
  const { evaluation, cycleState } = decideFanSpeed(program, { ...input, isInsideWindow, hasStartedFans });
  const hasRules = selectRules(program, isInsideWindow) !== null;
  const controlledFans = hasRules ? fans : fans.filter((fan) => isControlledOutsideWindow(fan, evaluation));
  const commands = [
    ...planFanCommands(controlledFans, evaluation.speedPct, nowMs),
    ...planValveCommands(program.sprinkler, valves, { inputC, isInsideWindow, nowMs }),
  ];
  return { evaluation, cycleState, commands };
}
