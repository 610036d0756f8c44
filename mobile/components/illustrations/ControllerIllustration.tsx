import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';

export function ControllerIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.indigo}>
      <Path d="M62 116V160M80 116V160" stroke={palette.sky} strokeWidth={7} />
      <Path d="M98 116V160" stroke={palette.yellow} strokeWidth={7} />
      <Path d="M80 62V38" stroke={palette.mist} strokeWidth={5} />
      <Circle cx={80} cy={36} r={6} fill={palette.yellow} />
      <Path
        d="M67 27Q61 36 67 45M93 27Q99 36 93 45M57 21Q47 36 57 51M103 21Q113 36 103 51"
        fill="none"
        stroke={palette.sky}
        strokeWidth={4}
        strokeLinecap="round"
      />
      <Rect x={52} y={114} width={56} height={12} rx={3} fill={palette.slate} />
      <Rect x={34} y={60} width={92} height={58} rx={10} fill={palette.white} />
      <Path d="M80 60H116Q126 60 126 70V108Q126 118 116 118H80Z" fill={palette.mist} />
      <Rect x={44} y={70} width={52} height={28} rx={4} fill={palette.skyDark} />
      <Path
        d="M50 89L60 81L70 88L80 78L90 82"
        fill="none"
        stroke={palette.white}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
      <Circle cx={111} cy={76} r={5} fill={palette.grass} />
      <Circle cx={111} cy={92} r={5} fill={palette.yellowDark} />
      <Path d="M46 107H56M65 107H75M84 107H94" stroke={palette.slate} strokeWidth={4} strokeLinecap="round" />
    </RoundIllustration>
  );
}
