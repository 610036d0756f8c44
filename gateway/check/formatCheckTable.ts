import { sanitizeReport } from '@fanstead/domain/devices/sanitizeReport';
import type { Report } from '@fanstead/domain/schemas/nativeProtocol';
import type { CheckResult } from './checkDevices';

const HEADER = ['BUS', 'UNIT', 'DEVICE', 'READING', 'RESULT'];

const VALUE_UNITS = [
  ['speedPct', '%'],
  ['rpm', 'RPM'],
  ['powerW', 'W'],
  ['tempC', '°C'],
  ['humidityPct', '% RH'],
] as const;

/** Returns what the installer has to fix, or null. An implausible value is one that the server would drop. */
export function findProblem(report: Report): string | null {
  const sanitizedReport = sanitizeReport(report);
  const [implausibleKey] =
    VALUE_UNITS.find(([key]) => typeof report[key] === 'number' && sanitizedReport[key] === null) ?? [];
  return report.error ?? report.fault ?? (implausibleKey ? `${implausibleKey} is implausible` : null);
}

function formatReading(report: Report): string {
  const values = VALUE_UNITS.filter(([key]) => typeof report[key] === 'number');
  const parts = values.map(([key, unit]) => `${report[key]} ${unit}`);
  if (typeof report.on === 'boolean') parts.unshift(report.on ? 'on' : 'off');
  return parts.join(', ') || '-';
}

export function formatCheckTable(results: CheckResult[]): string {
  const rows = [
    HEADER,
    ...results.map(({ busName, unitId, hardwareId, report }) => {
      return [busName, String(unitId), hardwareId, formatReading(report), findProblem(report) ?? 'OK'];
    }),
  ];
  const widths = HEADER.map((_, index) => Math.max(...rows.map((row) => row[index]?.length ?? 0)));
  const lines = rows.map((row) => row.map((cell, index) => cell.padEnd(widths[index] ?? 0)).join('  '));
  return lines.map((line) => line.trimEnd()).join('\n');
}
