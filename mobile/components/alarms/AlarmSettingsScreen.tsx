import { getDefaultThiThreshold } from '@fanstead/domain/climate/thi';
import type { Barn } from '@fanstead/domain/schemas/barn';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconRow } from '@/components/common/IconRow';
import { Notice } from '@/components/common/Notice';
import { QueryState } from '@/components/common/QueryState';
import { Screen } from '@/components/common/Screen';
import { ScrollContent } from '@/components/common/ScrollContent';
import { SectionLabel } from '@/components/common/SectionLabel';
import { useBarns } from '@/hooks/useBarns';
import { useFormatter } from '@/hooks/useFormatter';
import { NotificationSettings } from './NotificationSettings';

function BarnThresholdRow({ barn }: { barn: Barn }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber, formatTemperature } = useFormatter();
  const thi = formatNumber(barn.thiThreshold ?? getDefaultThiThreshold(barn.species), 1);
  const lowTempText =
    barn.lowTempThresholdC === null
      ? t('alarms.settings.lowTempOff')
      : t('alarms.settings.lowTempSummary', { temp: formatTemperature(barn.lowTempThresholdC) });
  return (
    <IconRow
      icon="barn"
      label={barn.name}
      value={`${t('alarms.settings.heatStressSummary', { thi })}\n${lowTempText}`}
      onPress={() => navigation.navigate('BarnAlarmSettings', { barnId: barn.id })}
    />
  );
}

export function AlarmSettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const barnsQuery = useBarns();
  return (
    <Screen live title={t('alarms.settings.title')}>
      <QueryState query={barnsQuery}>
        {(barns) => (
          <ScrollContent onRefresh={barnsQuery.refetch}>
            <View className="gap-1">
              <SectionLabel label={t('alarms.settings.notification')} />
              <NotificationSettings />
            </View>
            <View className="gap-1">
              {barns.length > 0 && <SectionLabel label={t('barns.alarmThresholds')} />}
              {barns.map((barn) => (
                <BarnThresholdRow key={barn.id} barn={barn} />
              ))}
            </View>
            <Notice message={t('alarms.settings.backupNotice')} />
          </ScrollContent>
        )}
      </QueryState>
    </Screen>
  );
}
