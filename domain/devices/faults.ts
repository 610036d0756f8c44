import { MINUTE_MS } from '../time';
import type { DeviceSnapshot } from './deviceSnapshot';
import type { ReportedState } from './reportedState';
import { getValveDeadlineMs } from './valveDeadlines';

const INVALID_READING_DELAY_MS = 5 * MINUTE_MS;
const STALL_DELAY_MS = MINUTE_MS;
const VALVE_CLOSE_DELAY_MS = MINUTE_MS;
const NOT_RESPONDING_FAILURE_COUNT = 3;

/** Faults that the server derives. Any other `fault` value is a controller's own text. */
const DERIVED_FAULTS = ['invalidReading', 'stalled', 'valveCloseTimeout', 'notResponding'] as const;
export type DerivedFault = (typeof DERIVED_FAULTS)[number];

export function isDerivedFault(fault: string | undefined): fault is DerivedFault {
  return DERIVED_FAULTS.some((code) => code === fault);
}

/** The controller's own text is the more specific fault, but it must not hide an open valve. */
export function selectFault(reportedFault: string | null, derivedFault: DerivedFault | null): string | null {
  return derivedFault === 'valveCloseTimeout' ? derivedFault : (reportedFault ?? derivedFault);
}

function hasInvalidReading(reported: ReportedState, nowMs: number): boolean {
  return nowMs - (reported.tempC?.measuredAtMs ?? reported.onlineSinceMs) >= INVALID_READING_DELAY_MS;
}

function isStalled(reported: ReportedState, nowMs: number): boolean {
  return reported.zeroRpmSinceMs !== null && nowMs - reported.zeroRpmSinceMs >= STALL_DELAY_MS;
}

/**
 * Derives the fault of an online device from stored timestamps, so that it survives a restart.
 * A new fault of a fan or valve also needs its precondition in the server's `findDeviceIdsToEvaluate`.
 */
export function deriveFault(device: DeviceSnapshot, reported: ReportedState, nowMs: number): DerivedFault | null {
  if (device.type === 'sensor') return hasInvalidReading(reported, nowMs) ? 'invalidReading' : null;
  if (device.type === 'fan' && isStalled(reported, nowMs)) return 'stalled';
  const valveDeadlineMs = getValveDeadlineMs({ type: device.type, valveCloseAt: device.valveCloseAt, reported });
  if (valveDeadlineMs !== null && nowMs - valveDeadlineMs >= VALVE_CLOSE_DELAY_MS) return 'valveCloseTimeout';
  return device.programFailureCount >= NOT_RESPONDING_FAILURE_COUNT ? 'notResponding' : null;
}
