import { getStationName, listDelaysAhead, MINUTE_MS, type Leg } from '@pylon/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { NoticeButton } from '@/components/ui/NoticeButton';
import { SPACING } from '@/constants/theme';
import { useClockValue } from '@/hooks/useClock';
import { useSegments } from '@/hooks/useLiveData';
import { useNetwork } from '@/hooks/useStaticData';
import { formatMinutes } from '@/utils/format-time';

/** Longer than a loss of signal in a tunnel. Older segment times no longer describe the track. */
const MAX_SEGMENT_AGE_MS = 15 * MINUTE_MS;

interface DelayAheadBannerProps {
  /** The rest of the trip. */
  legs: Leg[];
}

/** Shows where trains are running slowly on `legs`, whether or not the operator has posted an alert. */
export function DelayAheadBanner({ legs }: DelayAheadBannerProps): ReactElement | null {
  const network = useNetwork();
  const navigation = useNavigation();
  const { data: segments = [], status } = useSegments(legs);
  const isOutdated = useClockValue(currentTime => currentTime - (status.observationTime ?? 0) > MAX_SEGMENT_AGE_MS);
  const delays = listDelaysAhead(network, legs, segments);
  if (delays.length === 0 || isOutdated) return null;

  return (
    <View style={styles.list}>
      {delays.map(({ leg, fromStationId, toStationId, extraMinutes, band }) => (
        <NoticeButton
          key={leg.toStationId}
          tone={band === 'severe' ? 'critical' : 'warning'}
          icon="speedometer"
          title={`Delay ahead: about ${formatMinutes(extraMinutes)}`}
          message={`Trains are slow from ${getStationName(network, fromStationId)} to ${getStationName(network, toStationId)}.`}
          accessibilityHint="Opens the heat map"
          onPress={() => navigation.navigate('TripHeatMap', { leg })}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
});
