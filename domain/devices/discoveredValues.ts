import type { Report } from '../schemas/nativeProtocol';
import { applyReport } from './reportedState';
import type { ReportedState } from './reportedState';

/** What is known about a discovered hardware id. Unknown keys are absent, so a shallow merge applies a report. */
export type DiscoveredValues = Pick<Report, 'type' | 'speedControl' | 'speedPct'> &
  Partial<Pick<ReportedState, 'on' | 'runSpeedPct' | 'rpm' | 'powerW' | 'tempC' | 'humidityPct' | 'fault'>>;

export function extractDiscoveredValues(report: Report, receivedAtMs: number): DiscoveredValues {
  const { type, speedControl, speedPct, fault } = report;
  const { on, runSpeedPct, rpm, powerW, tempC, humidityPct } = applyReport(null, report, receivedAtMs);
  const entries = Object.entries({ type, speedControl, speedPct, on, runSpeedPct, rpm, powerW, tempC, humidityPct });
  const knownValues = Object.fromEntries(entries.filter(([, value]) => value !== null && value !== undefined));
  return fault === undefined ? knownValues : { ...knownValues, fault };
}

/** Returns the state after the last report, without the measurements that had expired by then. */
export function deriveDiscoveredState(values: DiscoveredValues, lastSeenAtMs: number): ReportedState {
  return applyReport({ ...applyReport(null, {}, lastSeenAtMs), ...values }, {}, lastSeenAtMs);
}
