import type { ReactElement } from 'react';
import { Circle, Path } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';
import { Barn } from './shapes/Barn';
import { Cloud } from './shapes/Cloud';
import { Seal } from './shapes/Seal';

export function OfflineIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.skyLight}>
      <Circle cx={112} cy={48} r={17} fill={palette.yellow} />
      <Cloud x={80} y={78} scale={1.55} />
      <Path d="M0 140Q80 122 160 140V160H0Z" fill={palette.grass} />
      <Barn x={54} y={140} scale={0.5} />
      <Path
        d="M83 124H94Q106 124 106 112"
        fill="none"
        stroke={palette.indigo}
        strokeWidth={3.5}
        strokeDasharray="0.1 7"
        strokeLinecap="round"
      />
      <Seal x={106} y={88} scale={0.9} color={palette.indigo} symbolPath="M-7-7L7 7M7-7L-7 7" />
    </RoundIllustration>
  );
}
