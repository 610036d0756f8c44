import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { radii } from '@/theme/tokens';
import { Skeleton } from './Skeleton';

export function ChartSkeleton(): ReactElement {
  return (
    <Skeleton
      height={240}
      renderShapes={(width) => (
        <>
          <Rect x={0} y={0} width={width * 0.55} height={16} rx={radii.badge} />
          <Rect x={0} y={32} width={width} height={208} rx={radii.card} />
        </>
      )}
    />
  );
}
