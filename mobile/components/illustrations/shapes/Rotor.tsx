import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { BLADE_ANGLES, BLADE_PATH } from './paths';
import { formatTransform, type Placement } from './placement';

/** Radius 50, centred on the origin. */
export function Rotor({
  color,
  hubColor,
  ...placement
}: Placement & { color: string; hubColor: string }): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      {BLADE_ANGLES.map((angle) => (
        <Path key={angle} d={BLADE_PATH} fill={color} transform={`rotate(${angle})`} />
      ))}
      <Circle r={10} fill={hubColor} />
    </G>
  );
}
