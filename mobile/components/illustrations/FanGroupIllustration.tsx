import type { ReactElement } from 'react';
import { G } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';
import { FanHousing } from './shapes/FanHousing';
import { Rotor } from './shapes/Rotor';

export function FanGroupIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.sky}>
      {[
        { x: 80, y: 47 },
        { x: 49, y: 100 },
        { x: 111, y: 100 },
      ].map(({ x, y }) => (
        <G key={x}>
          <FanHousing x={x} y={y} scale={0.44} />
          <Rotor x={x} y={y} scale={0.44} color={palette.yellow} hubColor={palette.white} />
        </G>
      ))}
    </RoundIllustration>
  );
}
