import { useWindowDimensions } from 'react-native';

const NARROW_WINDOW_WIDTH = 375;

/** True on a small phone, where a secondary control gives up its label. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
