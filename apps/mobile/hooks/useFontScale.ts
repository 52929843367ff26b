import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/theme';

const MAX_REGULAR_FONT_SCALE = 1.3;

/** Returns the factor by which `AppText` is scaled, for graphics that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}

/** Returns whether text is so large that side-by-side layouts would break words on a small phone. */
export function useHasLargeText(): boolean {
  return useFontScale() > MAX_REGULAR_FONT_SCALE;
}
