import { formatClockTime, type TripProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RollingText } from '@/components/ui/RollingText';
import { SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useClock';
import { useTripCountdown } from '@/hooks/useTripCountdown';
import { formatRemainder, formatSpokenRemainder, hasArrivalEstimate } from '@/utils/format-progress';
import { joinLabelParts } from '@/utils/format-text';
import { formatDay } from '@/utils/format-time';
import { TrackingStatusPill } from './TrackingStatusPill';

interface ArrivalEstimateProps {
  progress: TripProgress;
}

export function ArrivalEstimate({ progress }: ArrivalEstimateProps): ReactElement {
  const { arrivalTime, remainingStopCount } = progress;
  const currentTime = useCurrentTime();
  const minutes = useTripCountdown(arrivalTime);
  const caption = minutes === null ? `Estimated arrival · ${formatDay(arrivalTime, currentTime)}` : 'Estimated arrival';
  const clockTime = formatClockTime(arrivalTime);
  if (!hasArrivalEstimate(progress)) return <TrackingStatusPill progress={progress} />;

  return (
    <View style={styles.row}>
      <View
        accessible
        accessibilityLabel={joinLabelParts([caption, clockTime, formatSpokenRemainder(minutes, remainingStopCount)])}
        style={styles.estimate}
      >
        <AppText variant="metadata" color="textMuted">
          {caption}
        </AppText>
        <RollingText text={clockTime} variant="clock" />
        <AppText variant="bodyStrong">{formatRemainder(minutes, remainingStopCount)}</AppText>
      </View>
      <TrackingStatusPill progress={progress} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  estimate: { flexShrink: 1 },
});
