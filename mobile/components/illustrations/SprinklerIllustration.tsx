import type { ReactElement } from 'react';
import { G, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';
import { Drop } from './shapes/Drop';

function Spray(): ReactElement {
  return (
    <>
      {[-42, 0, 42].map((angle) => (
        <G key={angle} transform={`rotate(${angle} 80 68)`}>
          <Drop x={80} y={104} scale={0.75} color={palette.white} />
        </G>
      ))}
      {[-48, -16, 16, 48].map((angle) => (
        <G key={angle} transform={`rotate(${angle} 80 68)`}>
          <Drop x={80} y={134} scale={0.85} color={palette.skyLight} />
        </G>
      ))}
    </>
  );
}

export function SprinklerIllustration({ size, spraying }: IllustrationProps & { spraying?: boolean }): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.skyDark}>
      <G transform={`translate(0 ${spraying ? 0 : 26})`}>
        <Rect y={34} width={160} height={16} fill={palette.indigo} />
        <Rect y={44} width={160} height={6} fill={palette.indigoDark} />
        <Rect x={72} y={50} width={16} height={16} fill={palette.yellowDark} />
        <Rect x={62} y={29} width={36} height={26} rx={6} fill={palette.yellow} />
        <Path d="M68 63H92L101 76Q102 80 98 80H62Q58 80 59 76Z" fill={palette.yellow} />
      </G>
      {spraying && <Spray />}
    </RoundIllustration>
  );
}
