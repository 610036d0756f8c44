import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { formatTransform, type Placement } from './placement';

/** 32 wide and 52 high, with the foot of its trunk at the origin. */
export function Tree(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Rect x={-16} y={-52} width={32} height={42} rx={16} fill={palette.grassDark} />
      <Path d="M0 0V-32M0-18L7-25" stroke={palette.brown} strokeWidth={3.5} strokeLinecap="round" />
    </G>
  );
}
