import type { ReactElement } from 'react';
import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from '../palette';
import { formatTransform, type Placement } from './placement';

/** 84 wide and 70 high, centred on the origin. */
export function CowHead(placement: Placement): ReactElement {
  return (
    <G transform={formatTransform(placement)}>
      <Path
        d="M-12-23C-22-23-27-30-25-38C-21-33-16-31-10-31ZM12-23C22-23 27-30 25-38C21-33 16-31 10-31Z"
        fill={palette.yellow}
      />
      <Path
        d="M-18-20C-27-26-38-24-42-18C-38-8-26-6-18-11ZM18-20C27-26 38-24 42-18C38-8 26-6 18-11Z"
        fill={palette.charcoal}
      />
      <Path
        d="M-22-17C-27-20-33-20-36-17C-33-13-27-12-22-14ZM22-17C27-20 33-20 36-17C33-13 27-12 22-14Z"
        fill={palette.pink}
      />
      <Path d="M-22-12C-22-25-13-31 0-31S22-25 22-12L19 16H-19Z" fill={palette.white} />
      <Path d="M5-31C16-29 22-23 22-12L20 4C9 4 3-2 4-11C5-18 0-23 5-31Z" fill={palette.charcoal} />
      <Circle cx={-11} cy={-7} r={3} fill={palette.charcoal} />
      <Circle cx={11.5} cy={-7} r={4.4} fill={palette.white} />
      <Circle cx={11.5} cy={-7} r={2.7} fill={palette.charcoal} />
      <Rect x={-23} y={4} width={46} height={28} rx={14} fill={palette.pink} />
      <Ellipse cx={-9} cy={16} rx={2.8} ry={4} fill={palette.pinkDark} />
      <Ellipse cx={9} cy={16} rx={2.8} ry={4} fill={palette.pinkDark} />
    </G>
  );
}
