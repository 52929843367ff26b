import { useWindowDimensions } from 'react-native';
import { MAX_FONT_SCALE } from '@/constants/theme';

/** Returns the factor by which `AppText` is scaled, for graphics that must grow with it. */
export function useFontScale(): number {
  return Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
}
