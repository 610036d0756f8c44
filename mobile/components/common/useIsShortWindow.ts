import { useWindowDimensions } from 'react-native';

const FULL_LAYOUT_MIN_HEIGHT = 760;

/** In a short window, illustrations shrink to keep the screen's main action in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < FULL_LAYOUT_MIN_HEIGHT;
}
