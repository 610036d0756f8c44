import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';

export function NoPlanIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.skyPale}>
      <Path d="M36 48H128Q132 48 132 52V118Q132 122 128 122H36Z" fill={palette.skyDark} />
      <Path d="M24 46Q24 36 34 36H42V104H34Q24 104 24 113Z" fill={palette.sky} />
      <Path d="M42 104V122H33A9 9 0 0 1 33 104Z" fill={palette.indigo} />
      <Path d="M54 79V60H120V110H54V91" fill="none" stroke={palette.white} strokeWidth={3} strokeLinejoin="round" />
      <Path
        d="M67 61V76M80 61V76M93 61V76M67 94V109M80 94V109M93 94V109M106 94V109"
        stroke={palette.skyLight}
        strokeWidth={2}
      />
      <Path d="M60 85H116" stroke={palette.yellow} strokeWidth={2} strokeDasharray="5 4" />
      <Path d="M112 74C103 62 96 54 96 44A16 16 0 0 1 128 44C128 54 121 62 112 74Z" fill={palette.red} />
      <Circle cx={112} cy={44} r={6.5} fill={palette.white} />
    </RoundIllustration>
  );
}
