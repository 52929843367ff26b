import { formatClockTime, getElement, getMinutesUntil, getStationName, type TripProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { FADE_DURATION_MS, RADII, SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { formatTripHeadline } from '@/utils/format-progress';
import { formatCount } from '@/utils/format-text';

interface ArrivalSummaryProps {
  progress: TripProgress;
}

export function ArrivalSummary({ progress }: ArrivalSummaryProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const network = useNetwork();
  const { legs, arrivalTime, totalStopCount } = progress;
  const countsByNoun = {
    minute: getMinutesUntil(arrivalTime, getElement(legs, 0).departureTime),
    stop: totalStopCount,
    transfer: legs.length - 1,
  };

  return (
    <Animated.View entering={FadeIn.duration(FADE_DURATION_MS)} style={styles.card}>
      <Icon name="checkmark-circle" size={56} color="statusPositive" />
      <AppText variant="tabTitle" accessibilityRole="header" style={styles.text}>
        {formatTripHeadline(network, progress)}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {`${getStationName(network, getElement(legs, -1).toStationId)} at ${formatClockTime(arrivalTime)}`}
      </AppText>
      <View style={styles.figures}>
        {Object.entries(countsByNoun).map(([noun, count]) => (
          <View key={noun} accessible accessibilityLabel={formatCount(count, noun)} style={styles.figure}>
            <AppText variant="figure">{count}</AppText>
            <AppText variant="metadata" color="textMuted">
              {count === 1 ? noun : `${noun}s`}
            </AppText>
          </View>
        ))}
      </View>
    </Animated.View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.xxl,
    borderRadius: RADII.summary,
    backgroundColor: colors.tintPositive,
  },
  text: { textAlign: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignSelf: 'stretch', gap: SPACING.md, marginTop: SPACING.xl },
  figure: { flexGrow: 1, alignItems: 'center', minWidth: 64 },
}));
