import { Fragment, type ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { radii } from '@/theme/tokens';
import { Skeleton } from './Skeleton';

const ROW_HEIGHT = 112;
const ROW_OFFSETS = [0, 1, 2, 3, 4].map((rowIndex) => rowIndex * ROW_HEIGHT);

export function ListSkeleton(): ReactElement {
  return (
    <Skeleton
      height={ROW_OFFSETS.length * ROW_HEIGHT}
      renderShapes={(width) =>
        ROW_OFFSETS.map((top) => (
          <Fragment key={top}>
            <Circle cx={44} cy={top + 50} r={28} />
            <Rect x={84} y={top + 16} width={width * 0.5} height={16} rx={radii.badge} />
            <Rect x={84} y={top + 40} width={width * 0.35} height={12} rx={6} />
            <Rect x={84} y={top + 62} width={72} height={24} rx={radii.badge} />
          </Fragment>
        ))
      }
    />
  );
}
