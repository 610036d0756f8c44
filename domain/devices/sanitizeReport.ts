import type { Report } from '../schemas/nativeProtocol';

const MAX_TEXT_LENGTH = 200;

function filterRange(value: number | null | undefined, min: number, max: number): number | null {
  return typeof value === 'number' && value >= min && value <= max ? value : null;
}

function roundValue(value: number | null): number | null {
  return value === null ? null : Math.round(value);
}

/** PostgreSQL stores neither U+0000 nor unpaired surrogates. Blank text becomes null. */
function sanitizeText(text: string | null | undefined): string | null | undefined {
  if (typeof text !== 'string') return text;
  const printableText = text.slice(0, MAX_TEXT_LENGTH).replace(/[\p{Cc}\p{Cs}]+/gu, ' ');
  return printableText.trim() || null;
}

/** Replaces each implausible value (a broken probe sends 85 or -127 °C) with null and keeps the rest. */
export function sanitizeReport(report: Report): Report {
  return {
    type: report.type,
    speedControl: report.speedControl,
    on: report.on,
    speedPct: roundValue(filterRange(report.speedPct, 0, 100)),
    rpm: roundValue(filterRange(report.rpm, 0, 10_000)),
    powerW: filterRange(report.powerW, 0, 100_000),
    tempC: filterRange(report.tempC, -40, 60),
    humidityPct: filterRange(report.humidityPct, 0, 100),
    fault: sanitizeText(report.fault),
    commandId: report.commandId,
    error: sanitizeText(report.error),
    ts: report.ts,
  };
}
