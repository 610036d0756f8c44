import { getThiLevel } from '@fanstead/domain/climate/thi';
import type { Barn } from '@fanstead/domain/schemas/barn';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MainFigure } from '@/components/common/MainFigure';
import { useFormatter } from '@/hooks/useFormatter';
import { ThiBadge } from './ThiBadge';
import { useBarnClimate } from './useBarnClimate';

export function BarnTemperature({ barn, caption }: { barn: Barn; caption?: string }): ReactElement {
  const { t } = useTranslation();
  const { formatTemperature } = useFormatter();
  const { tempC, thi, isStale } = useBarnClimate(barn);
  return (
    <View className="items-center gap-1">
      <MainFigure
        value={formatTemperature(tempC)}
        caption={tempC === null ? t('barns.noTemperature') : caption}
        muted={isStale || tempC === null}
      />
      {thi !== null && <ThiBadge level={getThiLevel(barn.species, thi)} />}
    </View>
  );
}
