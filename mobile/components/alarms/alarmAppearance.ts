import type { Alarm, AlarmKind } from '@fanstead/domain/schemas/alarm';
import type { TFunction } from 'i18next';
import type { IconName } from '@/components/common/Icon';
import { translateFault } from '@/components/devices/translateFault';
import type { Formatter } from '@/i18n/formatter';

export const ALARM_ICONS: Record<AlarmKind, IconName> = {
  highTemp: 'thermometer',
  heatStress: 'sunny',
  lowTemp: 'snow',
  programInputUnavailable: 'options',
  fault: 'warning',
  offline: 'cloud-offline',
};

export function formatAlarmLocation({ deviceId, programId, params }: Alarm, { formatDetails }: Formatter): string {
  return (deviceId ?? programId) ? formatDetails([params.subjectName, params.barnName]) : params.barnName;
}

/** Returns the measured cause of an alarm. The kinds without one get advice while they are active. */
export function formatAlarmDetail(
  { kind, params, clearedAt }: Alarm,
  t: TFunction,
  formatter: Formatter,
): string | null {
  switch (kind) {
    case 'fault':
      return translateFault(t, params.fault ?? '');
    case 'highTemp':
    case 'lowTemp':
      return t('alarms.valueAndLimit', {
        value: formatter.formatTemperature(params.tempC ?? null),
        limit: formatter.formatTemperature(params.thresholdC ?? null),
      });
    case 'heatStress':
      return t('alarms.valueAndLimit', {
        value: `${t('deviceMetrics.thi')} ${formatter.formatNumber(params.thi ?? null, 1)}`,
        limit: formatter.formatNumber(params.thiThreshold ?? null, 1),
      });
    case 'offline':
    case 'programInputUnavailable':
      return clearedAt === null ? t(`alarms.advice.${kind}`) : null;
  }
}
