import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_HEADER_FONT_SCALE, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenFrame } from './ScreenFrame';

interface StackScreenProps {
  title: string;
  /** A muted line above the title. */
  overline?: string;
  /** Replaces the Back button with Close. */
  isModal?: boolean;
  headerAccessory?: ReactNode;
  /** Stays fixed below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The scaffold of a screen above the tabs. Unlike the native header, its title wraps: station names are long. */
export function StackScreen({
  title,
  overline,
  isModal = false,
  headerAccessory,
  footer,
  children,
}: StackScreenProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  return (
    <ScreenFrame bottomInset={insets.bottom}>
      <View style={styles.header}>
        <IconButton
          icon={isModal ? 'close' : 'chevron-back'}
          accessibilityLabel={isModal ? 'Close' : 'Back'}
          onPress={() => navigation.goBack()}
        />
        <View style={styles.titles}>
          {overline !== undefined && (
            <AppText
              variant="metadata"
              color="textMuted"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {overline}
            </AppText>
          )}
          <AppText
            variant="screenTitle"
            accessibilityRole="header"
            numberOfLines={3}
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          >
            {title}
          </AppText>
        </View>
        {headerAccessory}
      </View>
      <View style={[styles.body, { paddingBottom: insets.bottom }]}>
        <View style={styles.body}>{children}</View>
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </View>
    </ScreenFrame>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
  },
  titles: { flex: 1 },
  body: { flex: 1 },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: SCREEN_GUTTER,
    paddingVertical: SPACING.md,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.strokeDivider,
  },
}));
