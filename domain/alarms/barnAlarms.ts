import { calculateBarnClimate, calculateSensorAverage } from '../climate/barnClimate';
import { calculateThi, getDefaultThiThreshold } from '../climate/thi';
import { getDeviceStatus } from '../devices/deviceStatus';
import type { Barn } from '../schemas/barn';
import type { Device } from '../schemas/device';
import { MINUTE_MS } from '../time';
import { CLEAR, KEEP, TEMP_CLEAR_MARGIN_C } from './alarmDecision';
import type { AlarmDecision, EvaluationTime } from './alarmDecision';

export const BARN_ALARM_KINDS = ['heatStress', 'lowTemp'] as const;
export type BarnAlarmKind = (typeof BARN_ALARM_KINDS)[number];

// Decimal thresholds are not exact in binary: 2.3 - 1.3 is below 1.
const TOLERANCE = 1e-9;

type BarnThresholds = Pick<Barn, 'species' | 'thiThreshold' | 'lowTempThresholdC'>;
type Sensor = Pick<Device, 'type' | 'state'>;

interface BarnAlarmState {
  isActive: boolean;
  /** The time since which the alarm condition has differed from `isActive`. */
  delayStartedAtMs: number | null;
}

/** The decision that applies once it has held for `delayMs`. null if the barn's climate is unknown. */
type DelayedDecision = { decision: AlarmDecision; delayMs: number } | null;

function assessHeatStress(barn: BarnThresholds, sensors: readonly Sensor[], nowMs: number): DelayedDecision {
  const { tempC, thi } = calculateBarnClimate(barn.species, sensors, nowMs);
  const thiThreshold = barn.thiThreshold ?? getDefaultThiThreshold(barn.species);
  if (thi === null) {
    const hasFailedSensor = sensors.some(({ type, state }) => getDeviceStatus(type, state, nowMs) !== 'running');
    // Without a humidity, heat stress has ended only if even saturated air would be below the threshold.
    const mayBeBreached = tempC !== null && calculateThi(barn.species, tempC, 100) >= thiThreshold;
    if (hasFailedSensor || mayBeBreached) return null;
  }
  const isBreached = thi !== null && thi >= thiThreshold - TOLERANCE;
  return { decision: isBreached ? { action: 'raise', values: { thi, thiThreshold } } : CLEAR, delayMs: 30 * MINUTE_MS };
}

function assessLowTemp(barn: BarnThresholds, sensors: readonly Sensor[], nowMs: number): DelayedDecision {
  const thresholdC = barn.lowTempThresholdC;
  if (thresholdC === null || sensors.length === 0) return { decision: CLEAR, delayMs: 0 };
  const tempC = calculateSensorAverage(sensors, 'tempC', nowMs);
  if (tempC === null) return null;
  if (tempC < thresholdC) {
    return { decision: { action: 'raise', values: { tempC, thresholdC } }, delayMs: 5 * MINUTE_MS };
  }
  return { decision: tempC - thresholdC >= TEMP_CLEAR_MARGIN_C - TOLERANCE ? CLEAR : KEEP, delayMs: 0 };
}

/** Returns the decision and the start of the delay that is still running, which the caller stores. */
export function decideBarnAlarm(
  kind: BarnAlarmKind,
  barn: BarnThresholds,
  sensors: readonly Sensor[],
  state: BarnAlarmState,
  { nowMs, isGracePeriod }: EvaluationTime,
): { decision: AlarmDecision; delayStartedAtMs: number | null } {
  const assessClimate = kind === 'heatStress' ? assessHeatStress : assessLowTemp;
  const assessment = assessClimate(barn, sensors, nowMs);
  // A delay does not continue through a time without data, unless it was the server that was down.
  if (assessment === null) return { decision: KEEP, delayStartedAtMs: isGracePeriod ? state.delayStartedAtMs : null };

  const { decision, delayMs } = assessment;
  if (decision.action !== (state.isActive ? 'clear' : 'raise')) return { decision: KEEP, delayStartedAtMs: null };
  const delayStartedAtMs = state.delayStartedAtMs ?? nowMs;
  if (nowMs - delayStartedAtMs < delayMs) return { decision: KEEP, delayStartedAtMs };
  return { decision, delayStartedAtMs: null };
}
