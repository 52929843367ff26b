import type { ComponentPropsWithRef, ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';

/** A screen's scrolling content, inside the gutter. */
export function ScreenScrollView({
  contentContainerStyle,
  ...scrollViewProps
}: ComponentPropsWithRef<typeof ScrollView>): ReactElement {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[screenStyles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

export const screenStyles = StyleSheet.create({
  /** Also the `contentContainerStyle` of a screen's AppList. */
  content: { paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.xxl },
});
