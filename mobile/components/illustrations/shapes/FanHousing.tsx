import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { formatTransform, type Placement } from './placement';

/** Radius 66, centred on the origin. A `Rotor` with the same placement fits inside. */
export function FanHousing(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Circle r={66} fill={palette.white} />
      <Path d="M0-66A66 66 0 0 1 0 66Z" fill={palette.mist} />
      <Circle r={57} fill={palette.indigoDark} />
    </G>
  );
}
