import type { Report } from '../schemas/nativeProtocol';
import { isExpired } from './freshness';

export const HIGH_TEMP_THRESHOLD_C = 35;

interface Measurement {
  value: number;
  measuredAtMs: number;
}

/** The merge of a device's live reports, with the start time of each condition that has a delay. */
export interface ReportedState {
  updatedAtMs: number;
  on: boolean | null;
  /** When `on` last changed between true and false. */
  switchedAtMs: number | null;
  /** The last non-zero setpoint. It is kept while the fan is off. */
  runSpeedPct: number | null;
  rpm: Measurement | null;
  powerW: Measurement | null;
  tempC: Measurement | null;
  humidityPct: Measurement | null;
  fault: string | null;
  /** The first report, or the first after an offline period. */
  onlineSinceMs: number;
  zeroRpmSinceMs: number | null;
  highTempSinceMs: number | null;
}

function updateMeasurement(
  previous: Measurement | null | undefined,
  value: number | null | undefined,
  nowMs: number,
): Measurement | null {
  if (typeof value === 'number') return { value, measuredAtMs: nowMs };
  // A value that the device no longer sends expires, so that it is never shown as current.
  return previous && !isExpired(previous.measuredAtMs, nowMs) ? previous : null;
}

/** Speed 0 means off, and a report with only a speed above 0 means on. */
function resolveSwitchState(previous: ReportedState | null, report: Report): boolean | null {
  if (report.speedPct === 0) return false;
  if (typeof report.on === 'boolean') return report.on;
  return typeof report.speedPct === 'number' ? true : (previous?.on ?? null);
}

/** A gateway answers a command to an unresponsive device with only `error`, which must not update `updatedAtMs`. */
export function isErrorOnlyReport({ error, on, speedPct, rpm, powerW, tempC, humidityPct, fault }: Report): boolean {
  const values = [on, speedPct, rpm, powerW, tempC, humidityPct, fault];
  return typeof error === 'string' && values.every((value) => value === undefined || value === null);
}

/** Applies a sanitized live report, received at `nowMs`, as a partial update. */
export function applyReport(previous: ReportedState | null, report: Report, nowMs: number): ReportedState {
  // Nothing is known about an offline period, so no condition continues through one.
  const recent = previous && !isExpired(previous.updatedAtMs, nowMs) ? previous : null;
  const on = resolveSwitchState(previous, report);
  const hasSwitched = typeof previous?.on === 'boolean' && previous.on !== on;
  const rpm = updateMeasurement(previous?.rpm, report.rpm, nowMs);
  const tempC = updateMeasurement(previous?.tempC, report.tempC, nowMs);
  const isOnAtZeroRpm = on === true && rpm?.value === 0;
  const isHighTemp = tempC !== null && tempC.value >= HIGH_TEMP_THRESHOLD_C;
  return {
    updatedAtMs: nowMs,
    on,
    switchedAtMs: hasSwitched ? nowMs : (previous?.switchedAtMs ?? null),
    runSpeedPct: report.speedPct || (previous?.runSpeedPct ?? null),
    rpm,
    powerW: updateMeasurement(previous?.powerW, report.powerW, nowMs),
    tempC,
    humidityPct: updateMeasurement(previous?.humidityPct, report.humidityPct, nowMs),
    fault: report.fault === undefined ? (previous?.fault ?? null) : report.fault,
    onlineSinceMs: recent?.onlineSinceMs ?? nowMs,
    zeroRpmSinceMs: isOnAtZeroRpm ? (recent?.zeroRpmSinceMs ?? nowMs) : null,
    highTempSinceMs: isHighTemp ? (recent?.highTempSinceMs ?? nowMs) : null,
  };
}
