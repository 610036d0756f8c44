import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ALARM_ICONS, formatAlarmLocation } from '@/components/alarms/alarmAppearance';
import { AppText } from '@/components/common/AppText';
import { Badge } from '@/components/common/Badge';
import { Icon } from '@/components/common/Icon';
import { Touchable } from '@/components/common/Touchable';
import { useActiveAlarms } from '@/hooks/useAlarms';
import { useFormatter } from '@/hooks/useFormatter';

/** Names the most urgent active alarm of a barn or of the farm. Renders nothing without one. */
export function AlarmBanner({ barnId }: { barnId: string | undefined }): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const navigation = useNavigation();
  const [alarm, ...otherAlarms] = useActiveAlarms({ barnId }).data ?? [];
  if (!alarm) return null;

  return (
    <Touchable
      onPress={() => navigation.navigate('Tabs', { screen: 'Alarms', params: { barnId } })}
      className="flex-row items-center gap-3 rounded-card bg-danger px-4 py-3"
    >
      <Icon name={ALARM_ICONS[alarm.kind]} color="inverse" />
      <View className="flex-1">
        <AppText variant="strong" color="inverse">
          {t(`alarms.kinds.${alarm.kind}`)}
        </AppText>
        <AppText variant="small" color="inverse">
          {formatAlarmLocation(alarm, formatter)}
        </AppText>
      </View>
      {otherAlarms.length > 0 ? (
        <Badge tone="danger" label={t('dashboard.moreAlarms', { moreCount: otherAlarms.length })} />
      ) : (
        <Icon name="chevron-forward" size={20} color="inverse" />
      )}
    </Touchable>
  );
}
