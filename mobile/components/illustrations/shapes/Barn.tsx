import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { GABLE_PATH } from './paths';
import { Rotor } from './Rotor';
import { formatTransform, type Placement } from './placement';

/** 104 wide and 92 high, with the middle of its base at the origin. */
export function Barn(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path d={GABLE_PATH} fill={palette.red} />
      <Path d="M0-86L30-72L44-45V0H0Z" fill={palette.redDark} />
      <Path
        d="M-49-39L-31-73L0-87L31-73L49-39"
        fill="none"
        stroke={palette.white}
        strokeWidth={7}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Rect x={-20} y={-35} width={40} height={35} fill={palette.white} />
      <Rect x={-16} y={-31} width={32} height={31} fill={palette.indigo} />
      <Path d="M-16-31L16-1M16-31L-16-1" stroke={palette.white} strokeWidth={3} />
      <Circle cy={-57} r={14} fill={palette.indigoDark} stroke={palette.white} strokeWidth={3} />
      <Rotor x={0} y={-57} scale={0.22} color={palette.skyLight} hubColor={palette.yellow} />
    </G>
  );
}
