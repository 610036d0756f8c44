import type { ProgramDefinition } from '../schemas/program';
import type { SimulatedCommand, TemperatureOutcome } from '../schemas/programTest';
import { decideFanSpeed, INITIAL_CYCLE_STATE } from './fanSpeed';
import type { ProgramDevices } from './programDevices';
import { calculateReleaseTempC, findMetRule } from './rules';
import { simulateProgram } from './simulation';

function describeOutcome(program: ProgramDefinition, inputC: number, nowMs: number): TemperatureOutcome {
  const { rules, hysteresisC, outsideScheduleRules } = program;
  const rule = findMetRule(rules, inputC);
  const input = { inputC, isInsideWindow: true, hasStartedFans: false, cycleState: INITIAL_CYCLE_STATE, nowMs };
  return {
    ...decideFanSpeed(program, input).evaluation,
    releaseBelowC: rule && hysteresisC ? calculateReleaseTempC(rule, hysteresisC) : null,
    outsideScheduleSpeedPct: outsideScheduleRules && (findMetRule(outsideScheduleRules, inputC)?.speedPct ?? 0),
  };
}

/** One cycle, or enough to open each valve and to end one minimum ventilation run. */
function countCycles(
  { sprinkler, minimumVentilation }: ProgramDefinition,
  { valves }: ProgramDevices,
  { reason }: TemperatureOutcome,
): number {
  const valveCount = valves.filter(({ maintenanceLock }) => maintenanceLock === null).length;
  const sequenceMin = sprinkler ? (valveCount - 1) * (sprinkler.runMin + 1) : 0;
  const ventilationMin = minimumVentilation && reason === 'minimumVentilation' ? minimumVentilation.runMin : 0;
  return 1 + Math.max(sequenceMin, ventilationMin);
}

/** Simulates a constant temperature from `nowMs` on, without the schedule. */
export function simulateTemperature(
  program: ProgramDefinition,
  devices: ProgramDevices,
  tempC: number,
  nowMs: number,
): { commands: SimulatedCommand[]; temperature: TemperatureOutcome } {
  const temperature = describeOutcome(program, tempC, nowMs);
  const inputsC = new Array<number>(countCycles(program, devices, temperature)).fill(tempC);
  const cycles = simulateProgram(
    { ...program, schedule: null },
    { ...devices, timezone: 'UTC', startMs: nowMs, inputsC },
  );
  return { commands: cycles.flatMap(({ commands }) => commands), temperature };
}
