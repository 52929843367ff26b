import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';

const OUTLINE_WIDTH = 2;

interface LegOutlineProps {
  part: 'top' | 'middle' | 'bottom';
}

/** One row's part of the frame around the rider's leg. */
export function LegOutline({ part }: LegOutlineProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return <View style={[styles.sides, part !== 'middle' && styles[part]]} />;
}

const themedStyles = createThemedStyles(({ colors }) => ({
  sides: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: -SPACING.sm,
    right: -SPACING.sm,
    borderLeftWidth: OUTLINE_WIDTH,
    borderRightWidth: OUTLINE_WIDTH,
    borderColor: colors.surfaceInverted,
    pointerEvents: 'none',
  },
  top: {
    top: -SPACING.md,
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: RADII.summary,
    borderTopRightRadius: RADII.summary,
  },
  bottom: {
    bottom: -SPACING.md,
    borderBottomWidth: OUTLINE_WIDTH,
    borderBottomLeftRadius: RADII.summary,
    borderBottomRightRadius: RADII.summary,
  },
}));
