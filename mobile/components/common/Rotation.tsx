import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import Animated, { useReducedMotion, type CSSAnimationProperties } from 'react-native-reanimated';

const ROTATION_STYLE = {
  animationName: { from: { transform: [{ rotate: '0deg' }] }, to: { transform: [{ rotate: '360deg' }] } },
  animationDuration: '1.6s',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'linear',
} satisfies CSSAnimationProperties;

/** Rotates its children on the UI thread while `active`, unless the screen is covered or the user reduces motion. */
export function Rotation({ active, children }: { active: boolean; children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();
  return (
    <Animated.View style={active && isFocused && !isMotionReduced ? ROTATION_STYLE : undefined}>
      {children}
    </Animated.View>
  );
}
