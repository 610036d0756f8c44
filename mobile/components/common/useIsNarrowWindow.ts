import { useWindowDimensions } from 'react-native';

const NARROW_WIDTH = 350;

/** Returns true on a small phone, and on any phone whose system font size leaves as little room for text. */
export function useIsNarrowWindow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}
