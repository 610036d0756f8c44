import type { ReactElement } from 'react';
import { Circle, Path, Rect } from 'react-native-svg';
import { palette } from './palette';
import { RoundIllustration, type IllustrationProps } from './RoundIllustration';

export function TeamIllustration({ size }: IllustrationProps): ReactElement {
  return (
    <RoundIllustration size={size} background={palette.skyLight}>
      <Path d="M86 78C84 48 130 48 128 78L131 102H83Z" fill={palette.charcoal} />
      <Path d="M74 160V128C74 98 140 98 140 128V160Z" fill={palette.grassDark} />
      <Path d="M99 90H115V106L107 117L99 106Z" fill={palette.skinDark} />
      <Circle cx={107} cy={80} r={17} fill={palette.skinDark} />
      <Path d="M88 78C88 54 126 54 126 78C117 77 109 73 105 68C101 74 95 77 88 78Z" fill={palette.charcoal} />
      <Path d="M20 160V128C20 94 98 94 98 128V160Z" fill={palette.red} />
      <Path d="M39 106L46 104V126H72V104L79 106V160H39Z" fill={palette.indigo} />
      <Circle cx={44} cy={131} r={2.5} fill={palette.yellow} />
      <Circle cx={74} cy={131} r={2.5} fill={palette.yellow} />
      <Rect x={51} y={86} width={16} height={25} rx={8} fill={palette.skin} />
      <Circle cx={59} cy={74} r={20} fill={palette.skin} />
      <Path d="M40 62C40 32 78 32 78 62Z" fill={palette.yellow} />
      <Rect x={40} y={54} width={38} height={7} fill={palette.redDark} />
      <Rect x={27} y={60} width={64} height={8} rx={4} fill={palette.yellowDark} />
    </RoundIllustration>
  );
}
