import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { formatTransform, type Placement } from './placement';

/** A disc of radius 20, centred on the origin, with a white symbol stroked on it. */
export function Seal({
  color,
  symbolPath,
  ...placement
}: Placement & { color: string; symbolPath: string }): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Circle r={20} fill={color} />
      <Path
        d={symbolPath}
        fill="none"
        stroke={palette.white}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </G>
  );
}
