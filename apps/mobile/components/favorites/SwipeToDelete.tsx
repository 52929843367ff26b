import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { AppPressable } from '@/components/ui/AppPressable';
import { Icon } from '@/components/ui/Icon';
import { ICON_SIZES, RADII, SCREEN_GUTTER } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';

interface SwipeToDeleteProps {
  /** The row closes when the result settles, in case the rider declined. */
  onDelete: () => Promise<unknown>;
  /** Called with `true` when a swipe begins, and with `false` once the row has closed. */
  onOpenChange: (isOpen: boolean) => void;
  /** Offers screen readers its own delete action: the revealed button is hidden from them. */
  children: ReactNode;
}

export function SwipeToDelete({ onDelete, onOpenChange, children }: SwipeToDeleteProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <Swipeable
      overshootFriction={8}
      onSwipeableOpenStartDrag={() => onOpenChange(true)}
      onSwipeableClose={() => onOpenChange(false)}
      childrenContainerStyle={styles.row}
      renderRightActions={(_progress, _translation, { close }) => (
        <View aria-hidden style={styles.actions}>
          <AppPressable testID="swipe-delete" onPress={() => void onDelete().then(close)} style={styles.button}>
            <Icon name="trash" size={ICON_SIZES.setting} color="textInverted" />
          </AppPressable>
        </View>
      )}
    >
      {children}
    </Swipeable>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  row: { backgroundColor: colors.surfaceBase },
  actions: { justifyContent: 'center', paddingRight: SCREEN_GUTTER },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 64,
    borderRadius: RADII.full,
    backgroundColor: colors.statusCritical,
  },
}));
