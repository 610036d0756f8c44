import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

export interface IllustrationProps {
  /** The height in points. */
  size?: number;
}

interface RoundIllustrationProps extends IllustrationProps {
  background: string;
  children: ReactNode;
}

/** Clips shapes of a 160 × 160 view box to a circle. Screen readers skip it. */
export function RoundIllustration({ size = 160, background, children }: RoundIllustrationProps): ReactElement {
  return (
    <View
      aria-hidden
      className="overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: background }}
    >
      <Svg width={size} height={size} viewBox="0 0 160 160">
        {children}
      </Svg>
    </View>
  );
}
