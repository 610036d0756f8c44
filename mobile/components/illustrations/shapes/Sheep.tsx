import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Fleece } from './Fleece';
import { SheepHead } from './SheepHead';
import { formatTransform, type Placement } from './placement';

/** 52 wide and 42 high, with the middle of its base at the origin. */
export function Sheep(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d="M-14-12V-1M-7-12V-1M6-12V-1M12-12V-1"
        stroke={palette.charcoal}
        strokeWidth={3.5}
        strokeLinecap="round"
      />
      <Fleece x={-9} y={-21} scale={0.38} />
      <Fleece x={6} y={-21} scale={0.38} />
      <SheepHead x={17} y={-28} scale={0.4} />
    </G>
  );
}
