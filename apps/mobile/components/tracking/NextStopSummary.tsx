import { getElement, getStationName, type TripProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Countdown } from '@/components/ui/Countdown';
import { LineBadge } from '@/components/ui/LineBadge';
import { RADII, SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { useTheme } from '@/hooks/useTheme';
import { useTripCountdown } from '@/hooks/useTripCountdown';
import { formatStopHeadline, formatStopRole, isAlightingNext } from '@/utils/format-progress';
import { joinLabelParts } from '@/utils/format-text';
import { formatSpokenMinutes } from '@/utils/format-time';
import { formatLegTrainName } from './train-text';

interface NextStopSummaryProps {
  progress: TripProgress;
}

/** The one thing that a rider needs at a glance: where to board, the next stop, or where to get off. */
export function NextStopSummary({ progress }: NextStopSummaryProps): ReactElement {
  const { colors, isDark } = useTheme();
  const network = useNetwork();
  const leg = getElement(progress.legs, progress.currentLegIndex);
  const isStanding = progress.phase === 'onboard' && progress.isAtStop;
  const minutes = useTripCountdown(leg.departure && !isStanding ? progress.stop.arrivalTime : null);
  const trainName = formatLegTrainName(network, leg);
  const isAlighting = isAlightingNext(progress);
  const surfaceColor = isDark ? colors.surfaceControl : colors.surfaceRaised;

  return (
    <View
      accessible
      accessibilityLabel={joinLabelParts([
        formatStopHeadline(network, progress),
        minutes !== null && formatSpokenMinutes(minutes),
        trainName,
      ])}
      style={[styles.card, { backgroundColor: isAlighting ? colors.tintPositive : surfaceColor }]}
    >
      <View style={styles.row}>
        <View style={styles.stop}>
          <AppText variant="sectionLabel" color={isAlighting ? 'statusPositive' : 'textMuted'}>
            {formatStopRole(progress)}
          </AppText>
          <AppText variant="tabTitle">{getStationName(network, progress.stop.stationId)}</AppText>
        </View>
        {minutes !== null && <Countdown minutes={minutes} isMuted={progress.isStale} />}
      </View>
      <View style={styles.row}>
        <LineBadge network={network} lineId={leg.lineId} />
        <AppText variant="stopName" color="textMuted">
          {trainName}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.xl, borderRadius: RADII.card },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  stop: { flex: 1, gap: 2 },
});
