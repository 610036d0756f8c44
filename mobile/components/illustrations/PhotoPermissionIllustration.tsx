import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';
import { Barn } from './shapes/Barn';

export function PhotoPermissionIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.indigo}>
      <Rect x={34} y={40} width={88} height={70} rx={8} fill={palette.sky} transform="rotate(-10 78 75)" />
      <Rect x={34} y={44} width={90} height={72} rx={8} fill={palette.white} />
      <Rect x={41} y={51} width={76} height={58} fill={palette.skyLight} />
      <Circle cx={102} cy={65} r={7} fill={palette.yellow} />
      <Path d="M41 98Q80 88 117 98V109H41Z" fill={palette.grass} />
      <Barn x={68} y={102} scale={0.44} />
      <Path d="M103 104V96A10 10 0 0 1 123 96V104" fill="none" stroke={palette.yellowDark} strokeWidth={6} />
      <Rect x={94} y={101} width={38} height={29} rx={6} fill={palette.yellow} />
      <Circle cx={113} cy={113} r={4.5} fill={palette.indigo} />
      <Rect x={111} y={113} width={4} height={10} rx={2} fill={palette.indigo} />
    </RoundIllustration>
  );
}
