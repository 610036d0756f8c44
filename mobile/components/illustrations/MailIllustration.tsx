import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';

export function MailIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.skyPale}>
      <Path d="M14 68H26M8 80H26M16 92H26" stroke={palette.sky} strokeWidth={4} strokeLinecap="round" />
      <Rect x={34} y={44} width={96} height={66} rx={8} fill={palette.sky} />
      <Path d="M36 107L82 70L128 107Q126 110 122 110H42Q38 110 36 107Z" fill={palette.skyDark} />
      <Path d="M36 47Q38 44 42 44H122Q126 44 128 47L87 83Q82 87 77 83Z" fill={palette.white} />
      <Circle cx={114} cy={108} r={24} fill={palette.indigo} />
      <G fill="none" stroke={palette.yellow} strokeWidth={4.5} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={107} cy={115} r={6.5} />
        <Path d="M112 110L124 98L128 102M118 104L122 108" />
      </G>
    </RoundIllustration>
  );
}
