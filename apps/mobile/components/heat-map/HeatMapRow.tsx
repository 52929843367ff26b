import {
  getStationName,
  isSlowerThanNormal,
  type HeatMapStop,
  type HeatMapTrain,
  type Network,
  type Outage,
} from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { RUSH_HOUR_PLUS_LABEL } from '@/components/arrivals/RushHourPlusIcon';
import { OutageIcons } from '@/components/stations/OutageIcons';
import { AppPressable } from '@/components/ui/AppPressable';
import { AppText } from '@/components/ui/AppText';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { formatOutageSummary } from '@/utils/format-outages';
import { formatCount, joinLabelParts } from '@/utils/format-text';
import { BAND_DISPLAY, formatExtraTime, formatRunTimes } from './band-display';
import { LegOutline } from './LegOutline';
import { SegmentDetails } from './SegmentDetails';
import { StopTrack, TRACK_INSET } from './StopTrack';

interface HeatMapRowProps {
  stop: HeatMapStop;
  /** The trains at the station or in its segment. */
  trains: HeatMapTrain[];
  outages: Outage[];
  isPreviousSegmentOnLeg: boolean;
  isExpanded: boolean;
  onPress: () => void;
}

function formatAccessibilityLabel(network: Network, { stop, trains, outages, isExpanded }: HeatMapRowProps): string {
  const { stationId, segment } = stop;
  const stationName = getStationName(network, stationId);
  const segmentParts = segment && [
    `${stationName} to ${getStationName(network, segment.toStationId)}`,
    BAND_DISPLAY[segment.band].label.toLowerCase(),
    isSlowerThanNormal(segment) && formatExtraTime(segment),
    isExpanded && formatRunTimes(segment),
    segment.isOnLeg && 'on your trip',
  ];
  return joinLabelParts([
    ...(segmentParts ?? [stationName]),
    trains.length > 0 && formatCount(trains.length, 'train'),
    trains.some(({ train }) => train.isRushHourPlus) && RUSH_HOUR_PLUS_LABEL,
    outages.length > 0 && `${formatOutageSummary(outages)} at ${stationName}`,
  ]);
}

/** A station and the segment that leaves it, as one touch target. */
export function HeatMapRow(props: HeatMapRowProps): ReactElement {
  const { stop, trains, outages, isPreviousSegmentOnLeg, isExpanded, onPress } = props;
  const network = useNetwork();
  const { stationId, segment } = stop;
  const isLegStart = segment?.isOnLeg && !isPreviousSegmentOnLeg;
  const isLegEnd = !segment?.isOnLeg && isPreviousSegmentOnLeg;
  const label = formatAccessibilityLabel(network, props);
  const content = (
    <>
      <View style={[styles.station, isLegEnd && styles.legEnd]}>
        <AppText variant="stopName">{getStationName(network, stationId)}</AppText>
        <OutageIcons outages={outages} />
        {isLegStart && (
          <View style={styles.legLabel}>
            <StatusPill label="Your trip" />
          </View>
        )}
        {isLegEnd && <LegOutline part="bottom" />}
      </View>
      {segment && <SegmentDetails segment={segment} isExpanded={isExpanded} />}
      {segment?.isOnLeg && <LegOutline part={isLegStart ? 'top' : 'middle'} />}
      <StopTrack band={segment?.band} trains={trains} />
    </>
  );

  return segment ? (
    <AppPressable
      accessibilityLabel={label}
      accessibilityHint="Shows the typical and current minutes"
      aria-expanded={isExpanded}
      onPress={onPress}
    >
      {content}
    </AppPressable>
  ) : (
    <View accessible accessibilityLabel={label}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  station: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: TRACK_INSET,
    paddingRight: SPACING.xs,
  },
  legEnd: { marginBottom: SPACING.md },
  legLabel: { marginLeft: 'auto', marginVertical: -2 },
});
