import type { ReactElement } from 'react';
import { Circle, G, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { formatTransform, type Placement } from './placement';

/** 60 wide and 32 high, with the middle of its base at the origin. */
export function Cloud(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Rect x={-30} y={-17} width={60} height={17} rx={8.5} fill={palette.white} />
      <Circle cx={-6} cy={-18} r={14} fill={palette.white} />
      <Circle cx={12} cy={-15} r={10} fill={palette.white} />
    </G>
  );
}
