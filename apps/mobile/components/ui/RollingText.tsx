import { useLayoutEffect, useRef, type ReactElement } from 'react';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withSequence, withTiming } from 'react-native-reanimated';
import { TYPE_SCALE, type ColorToken, type TextVariant } from '@/constants/theme';
import { AppText } from './AppText';

const ROLL_TIMING = { duration: 350, easing: Easing.bezier(0.4, 0, 0.2, 1) };

interface RollingTextProps {
  text: string;
  variant: TextVariant;
  color?: ColorToken;
}

/** Rolls each new `text` in from above. Reanimated skips the animation under Reduce Motion. */
export function RollingText({ text, variant, color }: RollingTextProps): ReactElement {
  const progress = useSharedValue(1);
  const previousText = useRef(text);
  const rollDistance = TYPE_SCALE[variant].lineHeight / 3;

  useLayoutEffect(() => {
    if (previousText.current === text) return;
    previousText.current = text;
    progress.set(withSequence(withTiming(0, { duration: 0 }), withTiming(1, ROLL_TIMING)));
  }, [progress, text]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * rollDistance }],
  }));

  return (
    <Animated.View style={animatedStyle}>
      <AppText variant={variant} color={color}>
        {text}
      </AppText>
    </Animated.View>
  );
}
