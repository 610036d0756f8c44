import { useWindowDimensions } from 'react-native';

const FULL_LAYOUT_MIN_HEIGHT = 760;

/** In a short window, a form's introduction shrinks to keep its submit button in view. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < FULL_LAYOUT_MIN_HEIGHT;
}
