import { isDerivedFault } from '@fanstead/domain/devices/faults';
import { LOCALES } from '@fanstead/domain/locales';
import type { Alarm } from '@fanstead/domain/schemas/alarm';
import type { Language, TempUnit } from '@fanstead/domain/schemas/common';
import { convertFromCelsius } from '@fanstead/domain/units';
import { createTranslator } from '../../mail/translator';
import type { AlarmRow } from './tables';
import ar from './translations/ar.json';
import de from './translations/de.json';
import en from './translations/en.json';
import ru from './translations/ru.json';
import tr from './translations/tr.json';

export interface Reader {
  language: Language;
  tempUnit: TempUnit;
}

export const getTranslate = createTranslator({ en, tr, ar, ru, de });

export function formatNumber(value: number, language: Language): string {
  return value.toLocaleString(LOCALES[language], { maximumFractionDigits: 1, signDisplay: 'negative' });
}

export function formatAlarmMessage({ kind, params }: Pick<Alarm, 'kind' | 'params'>, reader: Reader): string {
  const { language, tempUnit } = reader;
  const t = getTranslate(language);

  function formatTemperature(tempC: number | undefined): string {
    if (tempC === undefined) return '';
    return `${formatNumber(convertFromCelsius(tempC, tempUnit), language)} ${t(`tempUnits.${tempUnit}`)}`;
  }

  function formatThi(thi: number | undefined): string {
    return thi === undefined ? '' : formatNumber(thi, language);
  }

  const { fault = '' } = params;
  return t(`kinds.${kind}`, {
    subjectName: params.subjectName,
    fault: isDerivedFault(fault) ? t(`faults.${fault}`) : fault,
    temp: formatTemperature(params.tempC),
    threshold: formatTemperature(params.thresholdC),
    thi: formatThi(params.thi),
    thiThreshold: formatThi(params.thiThreshold),
  });
}

/** Converts a row to the API record. */
export function deriveAlarm({ mailedAt, ...alarm }: AlarmRow): Alarm {
  return { ...alarm, message: formatAlarmMessage(alarm, { language: 'en', tempUnit: 'C' }) };
}
