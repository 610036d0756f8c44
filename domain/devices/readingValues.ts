import type { Report } from '../schemas/nativeProtocol';
import type { Reading } from '../schemas/reading';
import type { DeviceSnapshot } from './deviceSnapshot';
import { getReportedSpeedPct } from './deviceState';
import { estimatePowerW, estimateRpm } from './estimates';
import type { ReportedState } from './reportedState';

export type ReadingValues = Omit<Reading, 'deviceId' | 'ts'>;

function extractFanValues(fan: DeviceSnapshot, report: Report, reported: ReportedState): ReadingValues | null {
  const speedPct = getReportedSpeedPct({ type: fan.type, speedControl: fan.speedControl, reported });
  const rpm = report.rpm ?? (reported.rpm === null ? estimateRpm(fan.maxRpm, speedPct) : null);
  const powerW = report.powerW ?? (reported.powerW === null ? estimatePowerW(fan.ratedPowerW, speedPct) : null);
  return rpm === null && powerW === null ? null : { rpm, powerW, tempC: null, humidityPct: null };
}

function extractSensorValues({ tempC = null, humidityPct = null }: Report): ReadingValues | null {
  return tempC === null && humidityPct === null ? null : { rpm: null, powerW: null, tempC, humidityPct };
}

/**
 * Returns the values to store for a report that resulted in `reported`, or null if it has none.
 * A fan that measures no RPM or power gets the estimate.
 */
export function extractReadingValues(
  device: DeviceSnapshot,
  report: Report,
  reported: ReportedState,
): ReadingValues | null {
  if (device.type === 'fan') return extractFanValues(device, report, reported);
  return device.type === 'sensor' ? extractSensorValues(report) : null;
}
