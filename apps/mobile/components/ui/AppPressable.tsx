import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { MIN_TOUCH_TARGET, PRESSED_OPACITY } from '@/constants/theme';
import { triggerHaptic, type HapticEventType } from '@/utils/haptics';

interface AppPressableProps extends Omit<PressableProps, 'onPress' | 'style'> {
  onPress: () => void;
  haptic?: HapticEventType;
  style?: StyleProp<ViewStyle>;
}

export function AppPressable({ onPress, haptic = 'tap', style, ...pressableProps }: AppPressableProps): ReactElement {
  function handlePress(): void {
    triggerHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      accessibilityRole="button"
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  target: { minWidth: MIN_TOUCH_TARGET, minHeight: MIN_TOUCH_TARGET },
  pressed: { opacity: PRESSED_OPACITY },
});
