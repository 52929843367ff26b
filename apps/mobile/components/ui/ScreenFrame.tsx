import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';

interface ScreenFrameProps {
  /** The padding below `children`, which the keyboard may cover. */
  bottomInset?: number;
  children: ReactNode;
}

/** Keeps a screen below the status bar and above the keyboard, which overlaps an edge-to-edge Android window too. */
export function ScreenFrame({ bottomInset = 0, children }: ScreenFrameProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-bottomInset}
      style={[styles.frame, { paddingTop: insets.top }]}
    >
      {children}
    </KeyboardAvoidingView>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  frame: { flex: 1, backgroundColor: colors.surfaceBase },
}));
