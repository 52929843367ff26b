import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityProps, type StyleProp, type ViewStyle } from 'react-native';
import { SPACING } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { AppPressable } from './AppPressable';

interface ListRowProps extends AccessibilityProps {
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A row above a hairline. Screen readers treat it as one element, which is a button if it has `onPress`. */
export function ListRow({ onPress, style, ...rowProps }: ListRowProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  if (onPress) return <AppPressable onPress={onPress} style={[styles.row, style]} {...rowProps} />;
  return <View accessible style={[styles.row, style]} {...rowProps} />;
}

const themedStyles = createThemedStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.strokeDivider,
  },
}));
