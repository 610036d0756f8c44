import type { ReactElement } from 'react';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';
import { FanHousing } from './shapes/FanHousing';
import { Rotor } from './shapes/Rotor';

export function FanIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.indigo}>
      <FanHousing x={80} y={80} scale={0.88} />
      <Rotor x={80} y={80} scale={0.88} color={palette.sky} hubColor={palette.yellow} />
    </RoundIllustration>
  );
}
