import type { AlarmParams } from '../schemas/alarm';

/** A temperature alarm clears this far inside its threshold, so that a value near it does not toggle the alarm. */
export const TEMP_CLEAR_MARGIN_C = 1;

export interface EvaluationTime {
  nowMs: number;
  /** True just after a server start, database outage or clock step, when report ages are unreliable. */
  isGracePeriod: boolean;
}

/** `keep` leaves an active alarm active and raises none: the input is unknown or between the thresholds. */
export type AlarmDecision =
  { action: 'raise'; values?: Omit<AlarmParams, 'subjectName' | 'barnName'> } | { action: 'keep' | 'clear' };

export const KEEP: AlarmDecision = { action: 'keep' };
export const CLEAR: AlarmDecision = { action: 'clear' };

/** Decides an alarm whose condition is the absence of reports. */
export function decideMissingInput(isMissing: boolean, { isGracePeriod }: EvaluationTime): AlarmDecision {
  if (!isMissing) return CLEAR;
  return isGracePeriod ? KEEP : { action: 'raise' };
}
