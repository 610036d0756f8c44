import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';
import { Drop } from './shapes/Drop';

export function SensorIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.yellow}>
      <Path d="M54 40A16 16 0 0 1 86 40V88A26 26 0 1 1 54 88Z" fill={palette.white} />
      <Rect x={64} y={34} width={12} height={66} rx={6} fill={palette.mist} />
      <Rect x={64} y={56} width={12} height={50} rx={6} fill={palette.red} />
      <Circle cx={70} cy={108.5} r={16} fill={palette.red} />
      <Path d="M70 92.5A16 16 0 0 1 70 124.5Z" fill={palette.redDark} />
      <Path d="M97 40H113M97 54H106M97 68H113" stroke={palette.indigo} strokeWidth={5} strokeLinecap="round" />
      <Drop x={118} y={108} scale={1.35} color={palette.skyDark} />
    </RoundIllustration>
  );
}
