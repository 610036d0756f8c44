import { getThiLevel } from '@fanstead/domain/climate/thi';
import type { Barn } from '@fanstead/domain/schemas/barn';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '@/components/common/AppText';
import { Card } from '@/components/common/Card';
import { useIsNarrowWindow } from '@/components/common/useIsNarrowWindow';
import { BarnIllustration } from '@/components/illustrations/BarnIllustration';
import { useFormatter } from '@/hooks/useFormatter';
import { StatusCountBadges } from './StatusCountBadges';
import { ThiBadge } from './ThiBadge';
import { useBarnClimate } from './useBarnClimate';
import { useBarnDevices } from './useBarnDevices';

export function BarnCard({ barn }: { barn: Barn }): ReactElement {
  const { t } = useTranslation();
  const { formatDetails, formatTemperature } = useFormatter();
  const navigation = useNavigation();
  const devices = useBarnDevices(barn.id);
  const { tempC, thi, isStale } = useBarnClimate(barn);
  const isNarrowWindow = useIsNarrowWindow();
  const temperature = (
    <AppText variant="heading" color={isStale ? 'muted' : 'ink'}>
      {formatTemperature(tempC)}
    </AppText>
  );
  return (
    <Card onPress={() => navigation.navigate('BarnDetail', { barnId: barn.id })} className="gap-3">
      <View className="flex-row items-center gap-3">
        <BarnIllustration species={barn.species} size={56} />
        <View className="flex-1">
          <AppText variant="strong">{barn.name}</AppText>
          <AppText variant="small" color="muted">
            {formatDetails([t(`species.${barn.species}`), t('barns.fanCount', { count: barn.fanCount })])}
          </AppText>
          {isNarrowWindow && temperature}
        </View>
        {!isNarrowWindow && temperature}
      </View>
      {devices.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {thi !== null && <ThiBadge level={getThiLevel(barn.species, thi)} />}
          <StatusCountBadges devices={devices} />
        </View>
      )}
    </Card>
  );
}
