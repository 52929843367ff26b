import {
  getElement,
  getStationName,
  getTripProgress,
  isSessionActive,
  type SessionState,
  type TrackingSession,
} from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { LineBadge } from '@/components/ui/LineBadge';
import { RollingText } from '@/components/ui/RollingText';
import { FADE_DURATION_MS, SPACING, type ColorToken } from '@/constants/theme';
import { useRiderContext } from '@/hooks/useRiderContext';
import { useSession } from '@/hooks/useStores';
import { useTripCountdown } from '@/hooks/useTripCountdown';
import {
  formatRemainder,
  formatSpokenRemainder,
  formatTripHeadline,
  hasArrivalEstimate,
} from '@/utils/format-progress';
import { joinLabelParts } from '@/utils/format-text';
import { formatDayAndTime } from '@/utils/format-time';
import { TrackingStatusPill } from './TrackingStatusPill';
import { TripProgressBar } from './TripProgressBar';

const HEADLINE_COLORS: Partial<Record<SessionState, ColorToken>> = {
  arrived: 'statusPositive',
  cancelled: 'statusCritical',
  lost: 'statusWarning',
};

interface ActiveTripCardProps {
  onPress: () => void;
}

/** The tracked trip on Home. Reanimated skips the animations under Reduce Motion. */
export function ActiveTripCard({ onPress }: ActiveTripCardProps): ReactElement | null {
  const { session } = useSession();
  if (!session) return null;
  return (
    <Animated.View entering={FadeInUp.duration(FADE_DURATION_MS)} exiting={FadeOut.duration(FADE_DURATION_MS)}>
      <SessionCard session={session} onPress={onPress} />
    </Animated.View>
  );
}

function SessionCard({ session, onPress }: ActiveTripCardProps & { session: TrackingSession }): ReactElement {
  const context = useRiderContext();
  const { network, currentTime } = context;
  const progress = getTripProgress(session, context);
  const { arrivalTime, legs, remainingStopCount } = progress;
  const minutes = useTripCountdown(arrivalTime);
  const headline = formatTripHeadline(network, progress);
  const destinationName = getStationName(network, session.trip.destinationId);
  const arrivalText = formatDayAndTime(arrivalTime, currentTime);
  const hasEstimate = isSessionActive(session) && hasArrivalEstimate(progress);

  return (
    <AppPressable
      accessibilityLabel={joinLabelParts([
        `Tracked trip to ${destinationName}`,
        headline,
        hasEstimate && formatSpokenRemainder(minutes, remainingStopCount),
        hasEstimate && `arrival ${arrivalText}`,
      ])}
      onPress={onPress}
    >
      <Card>
        <View style={styles.header}>
          <LineBadge lineId={getElement(legs, progress.currentLegIndex).lineId} />
          <View style={styles.headline}>
            <RollingText text={headline} variant="rowTitle" color={HEADLINE_COLORS[session.state]} />
          </View>
          <Icon name="chevron-forward" color="textSubtle" />
        </View>
        <View style={styles.route}>
          <TripProgressBar session={session} legs={legs} />
          <View style={styles.row}>
            <AppText variant="metadata" color="textMuted">
              {getStationName(network, getElement(legs, 0).fromStationId)}
            </AppText>
            <AppText variant="metadata" color="textMuted" style={styles.destination}>
              {destinationName}
            </AppText>
          </View>
        </View>
        {hasEstimate && (
          <View style={[styles.row, styles.estimate]}>
            <AppText variant="stopName">{formatRemainder(minutes, remainingStopCount)}</AppText>
            <AppText variant="sectionTitle">{arrivalText}</AppText>
          </View>
        )}
        {progress.isStale && <TrackingStatusPill progress={progress} />}
      </Card>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  headline: { flex: 1 },
  route: { gap: SPACING.sm },
  row: { flexDirection: 'row', justifyContent: 'space-between', columnGap: SPACING.md },
  estimate: { flexWrap: 'wrap', alignItems: 'baseline' },
  destination: { textAlign: 'right' },
});
