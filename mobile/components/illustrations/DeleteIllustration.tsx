import type { ReactElement } from 'react';
import { Ellipse, G, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';

export function DeleteIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.redPale}>
      <Ellipse cx={80} cy={132} rx={38} ry={5} fill={palette.pink} />
      <Rect x={84} y={48} width={22} height={28} rx={3} fill={palette.sky} transform="rotate(18 95 62)" />
      <Rect x={66} y={57} width={20} height={20} rx={3} fill={palette.yellow} transform="rotate(-14 76 67)" />
      <Path d="M48 68H112L106 125Q105 132 98 132H62Q55 132 54 125Z" fill={palette.red} />
      <Path d="M80 68H112L106 125Q105 132 98 132H80Z" fill={palette.redDark} />
      <Path d="M65 83L67 117M80 83V117M95 83L93 117" stroke={palette.white} strokeWidth={4.5} strokeLinecap="round" />
      <G transform="rotate(-24 42 62)">
        <Rect x={68} y={44} width={24} height={16} rx={5} fill="none" stroke={palette.indigo} strokeWidth={5} />
        <Rect x={42} y={53} width={76} height={11} rx={5.5} fill={palette.indigo} />
      </G>
    </RoundIllustration>
  );
}
