import type { ReactElement } from 'react';
import { Circle, Rect } from 'react-native-svg';
import { radii } from '@/theme/tokens';
import { Skeleton } from './Skeleton';

const CARD_GAP = 12;

function renderShapes(width: number): ReactElement {
  const cardWidth = (width - 2 * CARD_GAP) / 3;
  return (
    <>
      <Circle cx={width / 2} cy={48} r={48} />
      <Rect x={width / 2 - 80} y={112} width={160} height={56} rx={radii.card} />
      {[0, 1, 2].map((index) => (
        <Rect key={index} x={index * (cardWidth + CARD_GAP)} y={200} width={cardWidth} height={108} rx={radii.card} />
      ))}
      <Rect x={0} y={324} width={width} height={176} rx={radii.card} />
    </>
  );
}

export function DetailSkeleton(): ReactElement {
  return <Skeleton height={500} renderShapes={renderShapes} />;
}
