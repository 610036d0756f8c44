import type { ReactElement, ReactNode } from 'react';
import ContentLoader from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useIsRtl } from '@/hooks/useIsRtl';
import { colors, sizes } from '@/theme/tokens';

interface SkeletonProps {
  height: number;
  renderShapes: (width: number) => ReactNode;
}

/** Spans the window between the gutters, whether or not its parent is padded. */
export function Skeleton({ height, renderShapes }: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const isRtl = useIsRtl();
  const width = useWindowDimensions().width - 2 * sizes.gutter;
  return (
    <View
      accessible
      role="progressbar"
      accessibilityLabel={t('common.loading')}
      className="shrink items-center overflow-hidden pt-2"
    >
      <ContentLoader
        width={width}
        height={height}
        rtl={isRtl}
        backgroundColor={colors.skeleton}
        foregroundColor={colors.skeletonHighlight}
      >
        {renderShapes(width)}
      </ContentLoader>
    </View>
  );
}
