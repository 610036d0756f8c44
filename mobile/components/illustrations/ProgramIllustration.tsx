import type { ReactElement } from 'react';
import { Rect } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';
import { Seal } from './shapes/Seal';

export function ProgramIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.indigo}>
      <Rect x={32} y={40} width={96} height={82} rx={10} fill={palette.white} />
      <Rect x={44} y={92} width={20} height={20} rx={4} fill={palette.sky} />
      <Rect x={70} y={74} width={20} height={38} rx={4} fill={palette.yellow} />
      <Rect x={96} y={52} width={20} height={60} rx={4} fill={palette.red} />
      <Seal x={46} y={50} scale={1.1} color={palette.grassDark} symbolPath="M0-10V1L7 6" />
    </RoundIllustration>
  );
}
