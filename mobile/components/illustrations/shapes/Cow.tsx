import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { CowHead } from './CowHead';
import { formatTransform, type Placement } from './placement';

/** 84 wide and 62 high, with the middle of its base at the origin. */
export function Cow(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path d="M32-40Q41-36 39-18" fill="none" stroke={palette.charcoal} strokeWidth={2.5} strokeLinecap="round" />
      <Circle cx={12} cy={-15} r={6} fill={palette.pink} />
      <Path d="M-10-20V-2M20-20V-2" stroke={palette.mist} strokeWidth={6.5} />
      <Path d="M-19-24V-2M29.5-28V-2" stroke={palette.white} strokeWidth={7} />
      <Path d="M-19-4V0M-10-4V0M20-4V0M29.5-4V0" stroke={palette.charcoal} strokeWidth={7} />
      <Rect x={-26} y={-46} width={60} height={32} rx={11} fill={palette.white} />
      <Path
        d="M-4-46H17C19-37 12-31 6-33S-6-38-4-46ZM34-34V-25Q33-20 30-18C20-20 22-35 34-34Z"
        fill={palette.charcoal}
      />
      <Ellipse cx={-4} cy={-23} rx={6} ry={4.5} fill={palette.charcoal} />
      <CowHead x={-26} y={-44} scale={0.52} />
    </G>
  );
}
