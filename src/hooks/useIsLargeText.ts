import { useWindowDimensions } from 'react-native';
import { LARGE_FONT_SCALE } from '../theme';

/** True when the phone's text size is too large for controls to sit side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}
