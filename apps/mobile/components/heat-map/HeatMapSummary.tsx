import { getStationName, listDelayedStops, type HeatMapStop, type Network, type RiderContext } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { SPACING, type ColorToken } from '@/constants/theme';
import type { HeatMap } from '@/hooks/useHeatMap';
import { useRiderContext } from '@/hooks/useRiderContext';
import { formatCount, joinLabelParts } from '@/utils/format-text';
import { formatFirstTrain } from '@/utils/format-time';

interface Summary {
  title: string;
  message: string;
  color?: ColorToken;
  /** The stop that `message` names. */
  stopKey?: string;
}

interface HeatMapSummaryProps {
  heatMap: HeatMap;
  onShowStop: (stopKey: string) => void;
}

function findDelaySummary(network: Network, stops: HeatMapStop[]): Summary | undefined {
  const [worstStop, ...otherStops] = listDelayedStops(stops);
  if (!worstStop) return undefined;
  const { key, stationId, segment } = worstStop;
  const location = `${getStationName(network, stationId)} to ${getStationName(network, segment.toStationId)}`;
  const message =
    otherStops.length > 0 ? `${location}\nand ${formatCount(otherStops.length, 'more segment')}` : location;
  if (segment.band === 'severe') return { title: 'Severe delay', color: 'statusCritical', message, stopKey: key };
  const title = segment.band === 'delayed' ? 'Trains delayed' : 'Running slowly';
  return { title, color: 'statusWarning', message, stopKey: key };
}

function buildSummary(heatMap: HeatMap, { network, currentTime }: RiderContext): Summary {
  const { stops, servicePause, hasLiveSegments, updateTime } = heatMap;
  if (servicePause) {
    return { title: 'No service at this hour', message: formatFirstTrain(servicePause.firstTrainTime, currentTime) };
  }
  if (!hasLiveSegments) {
    const message = updateTime === null ? 'Pull down to try again.' : 'These are the last known run times.';
    return { title: 'Current delays unknown', message };
  }
  const delaySummary = findDelaySummary(network, stops);
  if (delaySummary) return delaySummary;
  if (!stops.some(stop => stop.segment?.band === 'normal')) {
    return { title: 'No run times yet', message: 'They appear as trains pass between stations.' };
  }
  const unknownCount = stops.filter(stop => stop.segment?.band === 'nodata').length;
  return unknownCount > 0
    ? { title: 'No delays seen', message: `No recent train on ${formatCount(unknownCount, 'segment')}.` }
    : { title: 'Running normally', color: 'statusPositive', message: 'Tap a segment for its run time.' };
}

/** The state of the whole line in a few words. A tap shows its worst segment. */
export function HeatMapSummary({ heatMap, onShowStop }: HeatMapSummaryProps): ReactElement {
  const { title, message, color, stopKey } = buildSummary(heatMap, useRiderContext());
  return (
    <ListRow
      accessibilityLabel={joinLabelParts([title, message])}
      onPress={stopKey === undefined ? undefined : () => onShowStop(stopKey)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="figure" color={color}>
          {title}
        </AppText>
        <AppText variant="metadata">{message}</AppText>
      </View>
      {stopKey !== undefined && <Icon name="arrow-down" color="textSubtle" />}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md, borderBottomWidth: 0 },
  text: { flex: 1 },
});
