import type { DeviceSnapshot } from '../devices/deviceSnapshot';
import { isOnline } from '../devices/deviceState';
import { deriveFault, selectFault } from '../devices/faults';
import { isExpired } from '../devices/freshness';
import { HIGH_TEMP_THRESHOLD_C } from '../devices/reportedState';
import type { ReportedState } from '../devices/reportedState';
import { MINUTE_MS } from '../time';
import { CLEAR, decideMissingInput, KEEP, TEMP_CLEAR_MARGIN_C } from './alarmDecision';
import type { AlarmDecision, EvaluationTime } from './alarmDecision';

const HIGH_TEMP_DELAY_MS = 5 * MINUTE_MS;

/** A condition may have ended while the server was down, so in the grace period only a report completes a delay. */
function getObservedUntilMs(reported: ReportedState, { nowMs, isGracePeriod }: EvaluationTime): number {
  return isGracePeriod ? reported.updatedAtMs : nowMs;
}

export function decideOfflineAlarm(device: DeviceSnapshot, time: EvaluationTime): AlarmDecision {
  if (device.maintenanceLock !== null) return CLEAR;
  const lastReportAtMs = device.reported?.updatedAtMs ?? Date.parse(device.createdAt);
  return decideMissingInput(isExpired(lastReportAtMs, time.nowMs), time);
}

/** A maintenance lock suppresses the reported fault, but not a derived one such as a valve that stays open. */
export function decideFaultAlarm(device: DeviceSnapshot, time: EvaluationTime): AlarmDecision {
  const { reported } = device;
  if (reported === null) return CLEAR;
  const online = isOnline(device, time.nowMs);
  const observedUntilMs = online ? getObservedUntilMs(reported, time) : reported.updatedAtMs;
  const reportedFault = device.maintenanceLock === null ? reported.fault : null;
  const fault = selectFault(reportedFault, deriveFault(device, reported, observedUntilMs));
  if (fault !== null) return online ? { action: 'raise', values: { fault } } : KEEP;
  const isUnconfirmed = online && deriveFault(device, reported, time.nowMs) !== null;
  return isUnconfirmed ? KEEP : CLEAR;
}

/** Only a current value of a working sensor clears the alarm: an offline or faulted one has no known temperature. */
export function decideHighTempAlarm({ type, reported }: DeviceSnapshot, time: EvaluationTime): AlarmDecision {
  if (type !== 'sensor') return CLEAR;
  if (!reported?.tempC || isExpired(reported.tempC.measuredAtMs, time.nowMs)) return KEEP;
  const tempC = reported.tempC.value;
  const { highTempSinceMs } = reported;
  if (highTempSinceMs !== null && getObservedUntilMs(reported, time) - highTempSinceMs >= HIGH_TEMP_DELAY_MS) {
    return { action: 'raise', values: { tempC, thresholdC: HIGH_TEMP_THRESHOLD_C } };
  }
  return reported.fault === null && tempC <= HIGH_TEMP_THRESHOLD_C - TEMP_CLEAR_MARGIN_C ? CLEAR : KEEP;
}
