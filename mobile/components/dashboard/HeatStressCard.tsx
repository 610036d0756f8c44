import { getThiBands, getThiLevel } from '@fanstead/domain/climate/thi';
import type { Barn } from '@fanstead/domain/schemas/barn';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { THI_TONES } from '@/components/barns/ThiBadge';
import { AppText } from '@/components/common/AppText';
import { Touchable } from '@/components/common/Touchable';
import { useFormatter } from '@/hooks/useFormatter';
import { colors } from '@/theme/tokens';
import { TONE_COLORS } from '@/theme/tones';

interface HeatStressCardProps {
  barn: Barn;
  thi: number;
  /** Says that `barn` was selected from several. */
  isWorstBarn: boolean;
  isStale: boolean;
}

export function HeatStressCard({ barn, thi, isWorstBarn, isStale }: HeatStressCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatNumber } = useFormatter();
  const level = getThiLevel(barn.species, thi);
  const { foreground, background } = TONE_COLORS[isStale ? 'neutral' : THI_TONES[level]];
  const title = t(`thiLevels.${level}`);
  const barnText = isWorstBarn ? t('dashboard.worstBarn', { barnName: barn.name }) : barn.name;
  const scaleStarts = [-Infinity, ...getThiBands(barn.species).map(({ minThi }) => minThi)];
  return (
    <Touchable
      accessibilityLabel={`${title}, ${t('deviceMetrics.thi')} ${formatNumber(thi, 1)}, ${barnText}`}
      onPress={() => navigation.navigate('BarnDetail', { barnId: barn.id })}
      className="gap-3 rounded-card p-4"
      style={{ backgroundColor: colors[background] }}
    >
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <AppText variant="heading" color={foreground}>
            {title}
          </AppText>
          <AppText variant="small">{barnText}</AppText>
        </View>
        <View>
          <AppText variant="title" color={foreground} centered>
            {formatNumber(thi, 1)}
          </AppText>
          <AppText variant="tag" centered className="-mt-1">
            {t('deviceMetrics.thi')}
          </AppText>
        </View>
      </View>
      <View className="flex-row gap-1">
        {scaleStarts.map((minThi) => (
          <View
            key={minThi}
            className={`h-1.5 flex-1 rounded-full ${thi >= minThi ? 'opacity-100' : 'opacity-20'}`}
            style={{ backgroundColor: colors[foreground] }}
          />
        ))}
      </View>
    </Touchable>
  );
}
