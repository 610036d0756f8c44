import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';
import { Cloud } from './shapes/Cloud';
import { Seal } from './shapes/Seal';

export function NoAlarmsIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.mintPale}>
      <Cloud x={32} y={66} scale={0.6} />
      <Cloud x={128} y={52} scale={0.45} />
      <Circle cx={78} cy={34} r={7} fill={palette.yellowDark} />
      <Circle cx={78} cy={113} r={12} fill={palette.indigo} />
      <Path d="M42 102C50 94 49 82 49 68C49 27 107 27 107 68C107 82 106 94 114 102Z" fill={palette.yellow} />
      <Path d="M60 68Q60 53 71 49" fill="none" stroke={palette.white} strokeWidth={4} strokeLinecap="round" />
      <Rect x={37} y={100} width={82} height={11} rx={5.5} fill={palette.yellowDark} />
      <Seal x={113} y={108} color={palette.grassDark} symbolPath="M-9 0L-3 7L9-6" />
    </RoundIllustration>
  );
}
