import type { Alarm } from '@fanstead/domain/schemas/alarm';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Button } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useAcknowledgeAlarms } from '@/hooks/useAlarms';
import { useFormatter } from '@/hooks/useFormatter';
import { useCanControl } from '@/hooks/usePermission';
import { ALARM_ICONS, formatAlarmDetail, formatAlarmLocation } from './alarmAppearance';

function AlarmSummary({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const detail = formatAlarmDetail(alarm, t, formatter);
  const { kind, deviceId, programId, barnId } = alarm;
  const isActive = alarm.clearedAt === null;

  function openSubject(): void {
    if (deviceId) navigation.navigate('DeviceDetail', { deviceId });
    else if (programId) navigation.navigate('ProgramDetail', { programId });
    else navigation.navigate('BarnDetail', { barnId });
  }

  return (
    <Touchable onPress={openSubject} className="gap-2 px-4 pb-3 pt-4">
      <View className="flex-row items-center gap-3">
        <View
          className={`h-11 w-11 items-center justify-center rounded-full ${isActive ? 'bg-dangerSoft' : 'bg-surface'}`}
        >
          <Icon name={ALARM_ICONS[kind]} size={22} color={isActive ? 'danger' : 'muted'} />
        </View>
        <View className="flex-1">
          <AppText variant="strong" color={isActive ? 'danger' : 'ink'}>
            {t(`alarms.kinds.${kind}`)}
          </AppText>
          <AppText variant="small" color="muted">
            {formatAlarmLocation(alarm, formatter)}
          </AppText>
        </View>
        <Icon name="chevron-forward" size={20} color="muted" />
      </View>
      {!!detail && <AppText variant="small">{detail}</AppText>}
    </Touchable>
  );
}

function AlarmTimes({ alarm: { raisedAt, clearedAt, ackAt, ackByName } }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration } = useFormatter();
  const time = formatDateTime(raisedAt);
  return (
    <View accessible className="shrink grow basis-24">
      <AppText variant="caption" color="muted">
        {clearedAt === null
          ? t('alarms.activeSince', { time })
          : t('alarms.lasted', { time, duration: formatDuration(Date.parse(clearedAt) - Date.parse(raisedAt)) })}
      </AppText>
      {ackAt !== null && (
        <AppText variant="caption" color="success">
          {t('alarms.acknowledgedBy', { name: ackByName, time: formatDateTime(ackAt) })}
        </AppText>
      )}
    </View>
  );
}

export const AlarmCard = memo(function AlarmCard({ alarm }: { alarm: Alarm }): ReactElement {
  const { t } = useTranslation();
  const canControl = useCanControl();
  const { mutate: acknowledgeAlarms, isPending } = useAcknowledgeAlarms();
  return (
    <Card padded={false}>
      <AlarmSummary alarm={alarm} />
      <View className="flex-row flex-wrap items-center gap-2 border-t border-border px-4 py-2.5">
        <AlarmTimes alarm={alarm} />
        {alarm.ackAt === null && (
          <Button
            compact
            label={t('alarms.acknowledge')}
            variant={alarm.clearedAt === null ? 'primary' : 'outline'}
            loading={isPending}
            disabled={!canControl}
            onPress={() => acknowledgeAlarms([alarm.id])}
          />
        )}
      </View>
    </Card>
  );
});
