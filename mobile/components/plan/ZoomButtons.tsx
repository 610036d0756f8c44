import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/common/IconButton';
import { MAX_SCALE, MIN_SCALE } from './planGeometry';
import type { PlanViewport } from './usePlanViewport';

const ZOOM_FACTOR = 2;

/** The alternative to a pinch, for gloves and for one hand. */
export function ZoomButtons({ viewport: { settledScale, zoomByFactor } }: { viewport: PlanViewport }): ReactElement {
  const { t } = useTranslation();
  return (
    <View className="ms-auto flex-row gap-2">
      <IconButton
        icon="remove"
        label={t('plan.zoomOut')}
        disabled={settledScale <= MIN_SCALE}
        onPress={() => zoomByFactor(1 / ZOOM_FACTOR)}
      />
      <IconButton
        icon="add"
        label={t('plan.zoomIn')}
        disabled={settledScale >= MAX_SCALE}
        onPress={() => zoomByFactor(ZOOM_FACTOR)}
      />
    </View>
  );
}
