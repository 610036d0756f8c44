import { useId, type ReactElement } from 'react';
import { View } from 'react-native';
import { Circle, ClipPath, G, Path, Rect, Svg } from 'react-native-svg';
import { palette } from './palette';
import type { IllustrationProps } from './RoundIllustration';
import { Barn } from './shapes/Barn';
import { Cloud } from './shapes/Cloud';
import { Cow } from './shapes/Cow';
import { FanHousing } from './shapes/FanHousing';
import { Rotor } from './shapes/Rotor';
import { Sheep } from './shapes/Sheep';
import { Tree } from './shapes/Tree';

const OUTLINE_PATH = 'M2 124C2 52 70 2 164 2S318 50 318 122C318 178 262 198 160 198S2 180 2 124Z';
const FAN_POSITIONS_X = [192, 220, 248];

/** A wide scene that fills the width of its parent and keeps its aspect ratio. */
export function FarmIllustration({ size = 200 }: IllustrationProps): ReactElement {
  const clipId = useId();
  return (
    <View aria-hidden className="self-stretch">
      <Svg width="100%" height={size} viewBox="0 0 320 200">
        <ClipPath id={clipId}>
          <Path d={OUTLINE_PATH} />
        </ClipPath>
        <G clipPath={`url(#${clipId})`}>
          <Rect width={320} height={200} fill={palette.skyLight} />
          <Circle cx={236} cy={46} r={19} fill={palette.yellow} />
          <Cloud x={212} y={62} scale={0.8} />
          <Cloud x={96} y={38} scale={0.55} />
          <Path d="M0 126Q60 100 140 122T320 108V200H0Z" fill={palette.grassLight} />
          <Path d="M0 152Q160 136 320 152V200H0Z" fill={palette.grass} />
          <Tree x={34} y={150} scale={0.9} />
          <Tree x={290} y={150} />
          <Rect x={62} y={70} width={32} height={80} fill={palette.skyDark} />
          <Path d="M62 90H94M62 110H94M62 130H94" stroke={palette.sky} strokeWidth={3} />
          <Path d="M60 72A18 18 0 0 1 96 72Z" fill={palette.indigo} />
          <Rect x={170} y={104} width={96} height={46} fill={palette.red} />
          <Path d="M158 80H254L272 106H170Z" fill={palette.indigo} />
          {FAN_POSITIONS_X.map((x) => (
            <G key={x}>
              <FanHousing x={x} y={126} scale={0.18} />
              <Rotor x={x} y={126} scale={0.18} color={palette.skyLight} hubColor={palette.yellow} />
            </G>
          ))}
          <Path d="M106 150H150Q158 178 196 200H112Q118 174 106 150Z" fill={palette.yellowPale} />
          <Barn x={128} y={150} scale={1.1} />
          <Cow x={232} y={184} scale={0.74} />
          <Sheep x={72} y={182} scale={0.85} />
        </G>
      </Svg>
    </View>
  );
}
