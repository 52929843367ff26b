import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_HEADER_FONT_SCALE, MIN_TOUCH_TARGET, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { AppText } from './AppText';
import { ScreenFrame } from './ScreenFrame';

interface TabScreenProps {
  title: string;
  headerAccessory?: ReactNode;
  children: ReactNode;
}

/** The scaffold of a tab. The tab bar covers the bottom inset. */
export function TabScreen({ title, headerAccessory, children }: TabScreenProps): ReactElement {
  return (
    <ScreenFrame>
      <View style={styles.header}>
        <AppText variant="tabTitle" accessibilityRole="header" maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}>
          {title}
        </AppText>
        {headerAccessory}
      </View>
      {children}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    minHeight: MIN_TOUCH_TARGET,
    marginHorizontal: SCREEN_GUTTER,
    marginVertical: SPACING.md,
  },
});
