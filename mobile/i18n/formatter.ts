import type { Language, TempUnit } from '@fanstead/domain/schemas/common';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '@fanstead/domain/time';
import { convertDifferenceFromCelsius, convertFromCelsius } from '@fanstead/domain/units';
import type { TFunction } from 'i18next';
import { createDateFormatter, type DateFormatter } from './dates';
import { formatLocalizedNumber } from './numbers';

const MISSING_VALUE_TEXT = '–';
const JUST_NOW_THRESHOLD_MS = 5 * SECOND_MS;

type Unit = 'percent' | 'rpm' | 'watts' | 'kilowatts' | 'kilowattHours';

/** A function that accepts null formats it as a dash. */
export interface Formatter extends DateFormatter {
  tempUnit: TempUnit;
  tempUnitLabel: string;
  formatNumber: (value: number | null, maximumFractionDigits?: number) => string;
  /** The text of a number field, which `parseDecimal` reads back. null gives empty text. */
  formatInputNumber: (value: number | null) => string;
  formatTemperature: (tempC: number | null) => string;
  formatTemperatureDifference: (differenceC: number | null) => string;
  formatPercent: (valuePct: number | null) => string;
  formatRpm: (rpm: number | null) => string;
  formatPower: (powerW: number | null) => string;
  formatKilowatts: (powerKw: number | null) => string;
  formatEnergy: (energyKwh: number | null) => string;
  /** Seconds below one minute, then hours and minutes. */
  formatDuration: (durationMs: number) => string;
  formatAge: (ageMs: number) => string;
  formatList: (items: string[]) => string;
  /** Joins the facts of a subtitle, such as "Cattle · 12 fans". Absent ones are skipped. */
  formatDetails: (details: (string | null | undefined)[]) => string;
}

interface FormatterSettings {
  t: TFunction;
  language: Language;
  tempUnit: TempUnit;
  timezone: string;
}

export function createFormatter({ t, language, tempUnit, timezone }: FormatterSettings): Formatter {
  const tempUnitLabel = t(`units.tempUnit.${tempUnit}`);

  function formatNumber(value: number | null, maximumFractionDigits = 0): string {
    return value === null ? MISSING_VALUE_TEXT : formatLocalizedNumber(value, language, { maximumFractionDigits });
  }

  function formatQuantity(value: number | null, unit: Unit, maximumFractionDigits = 0): string {
    if (value === null) return MISSING_VALUE_TEXT;
    return t(`units.${unit}`, { value: formatNumber(value, maximumFractionDigits) });
  }

  function formatDegrees(valueC: number | null, convertValue: typeof convertFromCelsius): string {
    if (valueC === null) return MISSING_VALUE_TEXT;
    return `${formatNumber(convertValue(valueC, tempUnit), 1)}\u00A0${tempUnitLabel}`;
  }

  function formatDuration(durationMs: number): string {
    const totalSeconds = Math.max(0, Math.round(durationMs / SECOND_MS));
    if (totalSeconds < 60) return t('units.seconds', { value: totalSeconds });
    const totalMinutes = Math.round(totalSeconds / 60);
    const hoursText = t('units.hours', { value: Math.floor(totalMinutes / 60) });
    const minutesText = t('units.minutes', { value: totalMinutes % 60 });
    if (totalMinutes < 60) return minutesText;
    return totalMinutes % 60 === 0 ? hoursText : `${hoursText} ${minutesText}`;
  }

  function formatAge(ageMs: number): string {
    if (ageMs < JUST_NOW_THRESHOLD_MS) return t('age.justNow');
    if (ageMs < MINUTE_MS) return t('age.seconds', { count: Math.floor(ageMs / SECOND_MS) });
    if (ageMs < HOUR_MS) return t('age.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
    if (ageMs < DAY_MS) return t('age.hours', { count: Math.floor(ageMs / HOUR_MS) });
    return t('age.days', { count: Math.floor(ageMs / DAY_MS) });
  }

  return {
    ...createDateFormatter(language, timezone),
    tempUnit,
    tempUnitLabel,
    formatNumber,
    formatInputNumber: (value) =>
      value === null ? '' : formatLocalizedNumber(value, language, { maximumFractionDigits: 2, useGrouping: false }),
    formatTemperature: (tempC) => formatDegrees(tempC, convertFromCelsius),
    formatTemperatureDifference: (differenceC) => formatDegrees(differenceC, convertDifferenceFromCelsius),
    formatPercent: (valuePct) => formatQuantity(valuePct, 'percent'),
    formatRpm: (rpm) => formatQuantity(rpm, 'rpm'),
    formatPower: (powerW) => formatQuantity(powerW, 'watts'),
    formatKilowatts: (powerKw) => formatQuantity(powerKw, 'kilowatts', 2),
    formatEnergy: (energyKwh) => formatQuantity(energyKwh, 'kilowattHours', 1),
    formatDuration,
    formatAge,
    formatList: (items) => items.join(language === 'ar' ? '، ' : ', '),
    // A middle dot looks like the Arabic-Indic zero, so it would turn 12 fans into 120.
    formatDetails: (details) => details.filter(Boolean).join(language === 'ar' ? '، ' : ' · '),
  };
}
