import type { Species } from '@fanstead/domain/schemas/barn';
import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';
import { Barn } from './shapes/Barn';
import { Cloud } from './shapes/Cloud';
import { CowHead } from './shapes/CowHead';
import { SheepHead } from './shapes/SheepHead';

const SKY_COLORS: Record<Species, string> = { cattle: palette.sky, sheep: palette.yellow, mixed: palette.indigo };

export function BarnIllustration({
  size,
  species = 'cattle',
}: IllustrationProps & { species?: Species }): ReactElement {
  return (
    <RoundIllustration size={size} background={SKY_COLORS[species]}>
      <Path d="M0 108Q80 96 160 108V160H0Z" fill={palette.grass} />
      {species === 'mixed' ? (
        <>
          <Barn x={80} y={106} scale={0.95} />
          <CowHead x={51} y={116} scale={0.78} />
          <SheepHead x={111} y={116} scale={0.72} />
        </>
      ) : (
        <>
          <Cloud x={124} y={54} scale={0.55} />
          <Barn x={64} y={112} scale={0.95} />
          {species === 'cattle' ? <CowHead x={106} y={112} scale={0.95} /> : <SheepHead x={106} y={110} scale={0.9} />}
        </>
      )}
    </RoundIllustration>
  );
}
