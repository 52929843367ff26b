import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { RADII, SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ScreenScrollView } from './ScreenScrollView';

interface BottomSheetProps {
  isVisible: boolean;
  title: string;
  /** Called for the Close button, a tap on the backdrop, Android's Back and VoiceOver's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal sheet that stays above the keyboard. It cross-fades, which suits Reduce Motion too. */
export function BottomSheet({ isVisible, title, onClose, children }: BottomSheetProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.backdrop, { paddingTop: insets.top }]}
      >
        <Pressable aria-hidden onPress={onClose} style={StyleSheet.absoluteFill} />
        <View onAccessibilityEscape={onClose} style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <View style={styles.header}>
            <AppText variant="screenTitle" accessibilityRole="header">
              {title}
            </AppText>
            <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
          </View>
          <ScreenScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
            {children}
          </ScreenScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surfaceBase,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.md,
    padding: SCREEN_GUTTER,
  },
  content: { gap: SPACING.lg },
}));
