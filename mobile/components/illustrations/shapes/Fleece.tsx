import type { ReactElement } from 'react';
import { Circle, G } from 'react-native-svg';
import { palette } from '../palette';
import { formatTransform, type Placement } from './placement';

/** Radius 38, centred on the origin. */
export function Fleece(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Circle r={28} fill={palette.white} />
      {[0, 40, 80, 120, 160, 200, 240, 280, 320].map((angle) => (
        <Circle key={angle} cy={-26} r={12} fill={palette.white} transform={`rotate(${angle})`} />
      ))}
    </G>
  );
}
