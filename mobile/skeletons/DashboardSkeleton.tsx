import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { radii } from '@/theme/tokens';
import { Skeleton } from './Skeleton';

const TILE_GAP = 12;
const TILE_HEIGHT = 110;
const TILES_TOP = 168;

function renderShapes(width: number): ReactElement {
  const tileWidth = (width - TILE_GAP) / 2;
  return (
    <>
      <Rect x={0} y={0} width={width} height={104} rx={radii.card} />
      <Rect x={0} y={132} width={width * 0.35} height={16} rx={radii.badge} />
      {[0, 1, 2, 3, 4, 5].map((index) => (
        <Rect
          key={index}
          x={(index % 2) * (tileWidth + TILE_GAP)}
          y={TILES_TOP + Math.floor(index / 2) * (TILE_HEIGHT + TILE_GAP)}
          width={tileWidth}
          height={TILE_HEIGHT}
          rx={radii.card}
        />
      ))}
    </>
  );
}

export function DashboardSkeleton(): ReactElement {
  return <Skeleton height={TILES_TOP + 3 * (TILE_HEIGHT + TILE_GAP)} renderShapes={renderShapes} />;
}
