import { useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';
import { RADII, SPACING } from '@/constants/theme';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { COUNTDOWN_MIN_WIDTH } from './Countdown';

const PULSE_DURATION_MS = 1000;
const PULSE_MIN_OPACITY = 0.45;

interface SkeletonRowsProps {
  rowCount?: number;
}

/** Placeholders in the shape of countdown rows, for a first load. Reanimated stops the pulse under Reduce Motion. */
export function SkeletonRows({ rowCount = 5 }: SkeletonRowsProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(PULSE_MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View accessible accessibilityLabel="Loading" aria-busy style={animatedStyle}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.countdown}>
            <View style={[styles.block, styles.numeral]} />
            <View style={[styles.block, styles.unit]} />
          </View>
          <View style={styles.content}>
            <View style={[styles.block, styles.title]} />
            <View style={[styles.block, styles.metadata]} />
          </View>
        </View>
      ))}
    </Animated.View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingVertical: SPACING.lg },
  countdown: { alignItems: 'center', gap: SPACING.xs, width: COUNTDOWN_MIN_WIDTH },
  content: { flex: 1, gap: SPACING.md },
  block: { borderRadius: RADII.chip, backgroundColor: colors.surfaceControl },
  numeral: { width: 40, height: 36 },
  unit: { width: 30, height: 12 },
  title: { width: '80%', height: 18 },
  metadata: { width: 100, height: 14 },
}));
