import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Avatar } from '@/components/common/Avatar';
import { IconButton } from '@/components/common/IconButton';
import { Touchable } from '@/components/common/Touchable';
import { useIsNarrowWindow } from '@/components/common/useIsNarrowWindow';
import { useActiveAlarmCount } from '@/hooks/useAlarms';
import { useIsOnline } from '@/hooks/useConnection';
import { useActiveMembership, useUser } from '@/hooks/useSession';

export function DashboardHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { displayName } = useUser();
  const { companyName } = useActiveMembership();
  const isOnline = useIsOnline();
  const isNarrowWindow = useIsNarrowWindow();
  const alarmCount = useActiveAlarmCount();
  return (
    <View className="min-h-16 flex-row items-center gap-3 px-gutter py-2">
      <Touchable accessibilityLabel={t('profile.title')} onPress={() => navigation.navigate('Profile')}>
        <Avatar name={displayName} online={isOnline} />
      </Touchable>
      <View className="flex-1">
        {!isNarrowWindow && (
          <AppText variant="small" color="muted" numberOfLines={1}>
            {t('dashboard.greeting', { name: displayName })}
          </AppText>
        )}
        <AppText role="heading" variant={isNarrowWindow ? 'strong' : 'heading'} numberOfLines={2}>
          {companyName}
        </AppText>
      </View>
      <IconButton
        icon="notifications-outline"
        label={t('dashboard.showAlarms')}
        count={alarmCount}
        onPress={() => navigation.navigate('Tabs', { screen: 'Alarms', params: {} })}
      />
    </View>
  );
}
