import { getElement, type LegProgress, type TrackingSession } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { RADII, SPACING } from '@/constants/theme';
import { useLineColor } from '@/hooks/useLineColor';

const FILL_TIMING = { duration: 600 };

interface LegBarProps {
  leg: LegProgress;
  stopCount: number;
}

function LegBar({ leg, stopCount }: LegBarProps): ReactElement {
  const backgroundColor = useLineColor(leg.lineId);
  const completedRatio = 1 - leg.remainingStops.length / stopCount;
  const fillRatio = useDerivedValue(() => withTiming(completedRatio, FILL_TIMING));
  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: fillRatio.get() }] }));
  return (
    <View style={[styles.leg, { flex: stopCount }]}>
      <View style={[StyleSheet.absoluteFill, styles.track, { backgroundColor }]} />
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, { backgroundColor }, fillStyle]} />
    </View>
  );
}

interface TripProgressBarProps {
  session: TrackingSession;
  legs: LegProgress[];
}

/** One bar per leg in its line's color, as wide as the leg has stops. Each fills as its stops are passed. */
export function TripProgressBar({ session, legs }: TripProgressBarProps): ReactElement {
  return (
    <View style={styles.bar}>
      {legs.map((leg, legIndex) => (
        <LegBar key={leg.fromStationId} leg={leg} stopCount={getElement(session.legs, legIndex).stops.length - 1} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  leg: { height: 8, overflow: 'hidden', borderRadius: RADII.full },
  track: { opacity: 0.3 },
  fill: { transformOrigin: 'left' },
});
