import { getElement, getStationName, type TripProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Countdown } from '@/components/ui/Countdown';
import { RADII, SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useClock';
import { useFontScale, useHasLargeText } from '@/hooks/useFontScale';
import { useNetwork } from '@/hooks/useStaticData';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { useTripCountdown } from '@/hooks/useTripCountdown';
import { DUE_STOP_TEXT, formatStopHeadline, formatStopRole, isAlightingNext } from '@/utils/format-progress';
import { joinLabelParts } from '@/utils/format-text';
import { formatDayAndTime, formatSpokenMinutes } from '@/utils/format-time';
import { NextStep } from './NextStep';

/** Two lines of the larger type on a small phone, at the default font scale. */
const MAX_LARGE_NAME_LENGTH = 20;

interface NextStopSummaryProps {
  progress: TripProgress;
}

/** The main card of Trip Tracker: where to board, the next stop, or where to get off. */
export function NextStopSummary({ progress }: NextStopSummaryProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const network = useNetwork();
  const currentTime = useCurrentTime();
  const fontScale = useFontScale();
  const hasLargeText = useHasLargeText();
  const { departure } = getElement(progress.legs, progress.currentLegIndex);
  const isDwelling = progress.phase === 'onboard' && progress.isAtStop;
  const stopTime = departure && !isDwelling ? progress.stop.arrivalTime : null;
  const minutes = useTripCountdown(stopTime);
  const clockText = stopTime !== null && minutes === null && formatDayAndTime(stopTime, currentTime);
  const name = getStationName(network, progress.stop.stationId);
  const isAlighting = isAlightingNext(progress);

  return (
    <View style={[styles.card, isAlighting && styles.alightingCard]}>
      <View
        accessible
        accessibilityLabel={joinLabelParts([
          formatStopHeadline(network, progress),
          minutes === null ? clockText : formatSpokenMinutes(minutes),
        ])}
        style={hasLargeText ? styles.column : styles.row}
      >
        <View style={styles.stop}>
          <AppText variant="sectionLabel" color={isAlighting ? 'statusPositive' : 'textMuted'}>
            {formatStopRole(progress)}
          </AppText>
          <AppText variant={name.length * fontScale > MAX_LARGE_NAME_LENGTH ? 'screenTitle' : 'tabTitle'}>
            {name}
          </AppText>
          {clockText && <AppText variant="sectionTitle">{clockText}</AppText>}
        </View>
        {minutes !== null && (
          <Countdown minutes={minutes} isMuted={progress.isStale} isInline={hasLargeText} dueText={DUE_STOP_TEXT} />
        )}
      </View>
      <NextStep progress={progress} />
    </View>
  );
}

const themedStyles = createThemedStyles(({ colors, isDark }) => ({
  card: {
    gap: SPACING.md,
    padding: SPACING.xl,
    borderRadius: RADII.card,
    backgroundColor: isDark ? colors.surfaceControl : colors.surfaceRaised,
  },
  alightingCard: { backgroundColor: colors.tintPositive },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: SPACING.sm },
  column: { alignItems: 'flex-start', gap: SPACING.sm },
  stop: { flexShrink: 1, gap: 2 },
}));
