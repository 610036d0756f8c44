import { CHART_RANGES } from '../chartRanges';
import { groupByKey, indexById } from '../collections';
import type { DeviceSnapshot } from '../devices/deviceSnapshot';
import { applyReport } from '../devices/reportedState';
import { calculateSum } from '../numbers';
import type { ProgramDefinition } from '../schemas/program';
import type { HistoryOutcome, SimulatedCommand } from '../schemas/programTest';
import { DAY_MS, formatTimestamp, HOUR_MS, MINUTE_MS } from '../time';
import { CONTROL_INTERVAL_MS } from './evaluateProgram';
import type { ProgramDevices } from './programDevices';
import { calculateProgramInput } from './programInput';
import { simulateProgram } from './simulation';
import type { SimulatedCycle, SimulationInput } from './simulation';

export const TEST_HISTORY_MS = DAY_MS;

export interface TemperatureReading {
  deviceId: string;
  timeMs: number;
  tempC: number;
}

interface HistoryInput {
  /** The readings of the last `TEST_HISTORY_MS`. Those of one sensor are in time order. */
  readings: TemperatureReading[];
  timezone: string;
  nowMs: number;
}

/** Replays the readings as reports, in cycles that start with the first reading and end at `nowMs`. */
function replayInputs(
  sensors: DeviceSnapshot[],
  { readings, nowMs }: HistoryInput,
): Pick<SimulationInput, 'startMs' | 'inputsC'> {
  function getNextCycleMs(timeMs: number): number {
    return timeMs + ((nowMs - timeMs) % CONTROL_INTERVAL_MS);
  }

  const readingsByCycle = groupByKey(readings, ({ timeMs }) => String(getNextCycleMs(timeMs)));
  const startMs = Math.min(nowMs, ...[...readingsByCycle.keys()].map(Number));
  const sensorsById = indexById<DeviceSnapshot>(sensors.map((sensor) => ({ ...sensor, reported: null })));
  const inputsC: (number | null)[] = [];
  for (let cycleMs = startMs; cycleMs <= nowMs; cycleMs += CONTROL_INTERVAL_MS) {
    for (const { deviceId, tempC, timeMs } of readingsByCycle.get(String(cycleMs)) ?? []) {
      const sensor = sensorsById.get(deviceId);
      if (sensor) sensor.reported = applyReport(sensor.reported, { tempC }, timeMs);
    }
    inputsC.push(calculateProgramInput([...sensorsById.values()], cycleMs));
  }
  return { startMs, inputsC };
}

function createSeries(cycles: SimulatedCycle[]): HistoryOutcome['series'] {
  const { intervalMs } = CHART_RANGES['24h'];
  const buckets = groupByKey(cycles, ({ timeMs }) => formatTimestamp(timeMs - (timeMs % intervalMs)));
  return [...buckets].map(([ts, bucketCycles]) => {
    const inputsC = bucketCycles.flatMap(({ inputC }) => inputC ?? []);
    return {
      ts,
      tempC: inputsC.length === 0 ? null : calculateSum(inputsC) / inputsC.length,
      speedPct: calculateSum(bucketCycles.map(({ speedPct }) => speedPct)) / bucketCycles.length,
    };
  });
}

function estimateEnergyKwh(fans: DeviceSnapshot[], cycles: SimulatedCycle[]): number | null {
  if (fans.some(({ ratedPowerW }) => ratedPowerW === null)) return null;
  // The last cycle is the present, so no time has passed at its power.
  const totalPowerW = calculateSum(cycles.slice(0, -1).map(({ powerW }) => powerW));
  return (totalPowerW * CONTROL_INTERVAL_MS) / HOUR_MS / 1_000;
}

/** Counts the cycles whose speed differs from that of the cycle before. */
export function countSpeedChanges(cycles: readonly { speedPct: number }[]): number {
  return cycles.filter(({ speedPct }, index) => index > 0 && speedPct !== cycles[index - 1]?.speedPct).length;
}

/** Simulates the program on recorded readings. `actualKwh` is null, because it comes from the fans' history. */
export function simulateHistory(
  program: ProgramDefinition,
  devices: ProgramDevices,
  input: HistoryInput,
): { commands: SimulatedCommand[]; history: HistoryOutcome } {
  const { startMs, inputsC } = replayInputs(devices.sensors, input);
  const cycles = simulateProgram(program, { ...devices, timezone: input.timezone, startMs, inputsC });
  const commands = cycles.flatMap((cycle) => cycle.commands);
  const valveRuns = commands.filter(({ action }) => action === 'sprinklerRun');
  return {
    commands,
    history: {
      startedAt: formatTimestamp(startMs),
      series: createSeries(cycles),
      speedChangeCount: countSpeedChanges(cycles),
      sprinklerMin: calculateSum(valveRuns.map(({ value }) => value ?? 0)),
      inputUnavailableMin: (inputsC.filter((inputC) => inputC === null).length * CONTROL_INTERVAL_MS) / MINUTE_MS,
      estimatedKwh: estimateEnergyKwh(devices.fans, cycles),
      actualKwh: null,
    },
  };
}
