import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';

interface CardProps extends ViewProps {
  isSelected?: boolean;
}

export function Card({ isSelected = false, style, ...viewProps }: CardProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return <View style={[styles.card, isSelected && styles.selected, style]} {...viewProps} />;
}

const themedStyles = createThemedStyles(({ colors }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    borderWidth: 1,
    borderColor: colors.strokeCard,
  },
  selected: { borderColor: colors.surfaceInverted },
}));
