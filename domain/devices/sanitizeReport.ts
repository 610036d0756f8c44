import type { Report } from '../schemas/nativeProtocol';

const MAX_TEXT_LENGTH = 200;

/** Rounds to 1/`scale`. A denormal such as 5e-324 would make PostgreSQL's arithmetic in the rollups fail. */
function sanitizeNumber(value: number | null | undefined, min: number, max: number, scale: number): number | null {
  return typeof value === 'number' && value >= min && value <= max ? Math.round(value * scale) / scale : null;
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
    speedPct: sanitizeNumber(report.speedPct, 0, 100, 1),
    rpm: sanitizeNumber(report.rpm, 0, 10_000, 1),
    powerW: sanitizeNumber(report.powerW, 0, 100_000, 1_000),
    tempC: sanitizeNumber(report.tempC, -40, 60, 1_000),
    humidityPct: sanitizeNumber(report.humidityPct, 0, 100, 1_000),
    fault: sanitizeText(report.fault),
    commandId: sanitizeText(report.commandId),
    error: sanitizeText(report.error),
    ts: report.ts,
  };
}
