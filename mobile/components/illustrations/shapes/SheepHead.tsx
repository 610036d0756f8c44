import type { ReactElement } from 'react';
import { Circle, G, Path } from 'react-native-svg';
import { palette } from '../palette';
import { Fleece } from './Fleece';
import { formatTransform, type Placement } from './placement';

/** Radius 38, centred on the origin. */
export function SheepHead(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Fleece x={0} y={0} />
      <Path
        d="M-13-13C-23-16-33-10-35-1C-27 3-17-1-13-5ZM13-13C23-16 33-10 35-1C27 3 17-1 13-5Z"
        fill={palette.charcoal}
      />
      <Path d="M-17-8C-17-24 17-24 17-8C17 8 12 26 0 26S-17 8-17-8Z" fill={palette.charcoal} />
      <Circle cx={-11} cy={-18} r={8} fill={palette.white} />
      <Circle cy={-17} r={9} fill={palette.white} />
      <Circle cx={11} cy={-18} r={8} fill={palette.white} />
      <Circle cx={-7.5} cy={1} r={2.6} fill={palette.white} />
      <Circle cx={7.5} cy={1} r={2.6} fill={palette.white} />
      <Path d="M-4 13L0 17L4 13M0 17V21" fill="none" stroke={palette.pink} strokeWidth={2.2} strokeLinecap="round" />
    </G>
  );
}
