import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';
import { Barn } from './shapes/Barn';
import { Seal } from './shapes/Seal';

export function InvitationIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.skyLight}>
      <Path d="M32 76L80 40L128 76V120H32Z" fill={palette.yellowDark} />
      <Rect x={44} y={28} width={72} height={80} rx={6} fill={palette.white} />
      <Circle cx={80} cy={61} r={26} fill={palette.skyPale} />
      <Barn x={80} y={78} scale={0.4} />
      <Path d="M32 76L80 104L128 76V122Q128 130 120 130H40Q32 130 32 122Z" fill={palette.yellow} />
      <Path d="M36 126L70 99M124 126L90 99" stroke={palette.yellowDark} strokeWidth={2} strokeLinecap="round" />
      <Seal x={80} y={106} scale={0.7} color={palette.grassDark} symbolPath="M0-9V9M-9 0H9" />
    </RoundIllustration>
  );
}
