import type { ReactElement } from 'react';
import { Circle, G, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';

export function NoResultsIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.skyPale}>
      <Rect x={36} y={30} width={74} height={96} rx={9} fill={palette.white} />
      {[48, 68, 88, 108].map((y) => (
        <G key={y}>
          <Circle cx={51} cy={y} r={5} fill={palette.skyLight} />
          <Rect x={62} y={y - 3} width={36} height={6} rx={3} fill={palette.mist} />
        </G>
      ))}
      <Path d="M112 104L129 121" stroke={palette.indigo} strokeWidth={11} strokeLinecap="round" />
      <Circle cx={95} cy={86} r={25} fill={palette.skyLight} stroke={palette.yellow} strokeWidth={8} />
      <Path d="M81 85Q82 74 93 72" fill="none" stroke={palette.white} strokeWidth={4} strokeLinecap="round" />
    </RoundIllustration>
  );
}
