import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { formatTransform, type Placement } from './placement';

/** 20 wide and 28 high, with the centre of its bulb at the origin. */
export function Drop({ color, ...placement }: Placement & { color: string }): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path d="M0-18C4-11 10-6 10 0A10 10 0 0 1-10 0C-10-6-4-11 0-18Z" fill={color} />
    </G>
  );
}
