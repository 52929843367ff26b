import { countClockMinutes, formatClockTime, getStationName, type Leg, type Ride, type Route } from '@pylon/core';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { LineBadge } from '@/components/ui/LineBadge';
import { RADII, SPACING } from '@/constants/theme';
import { useLineColor } from '@/hooks/useLineColor';
import { useNetwork } from '@/hooks/useStaticData';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { formatLineNames } from '@/utils/format-lines';
import { formatCount } from '@/utils/format-text';
import { formatMinutes } from '@/utils/format-time';
import { describeLegTrains } from './format-route';

const MARKER_DIAMETER = 12;
const TRACK_WIDTH = 4;

interface StopLineProps {
  name: string;
  time: number | undefined;
}

function StopLine({ name, time }: StopLineProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  return (
    <View style={styles.stop}>
      <View style={styles.marker} />
      <View style={styles.stopText}>
        <AppText variant="option">{name}</AppText>
        {time !== undefined && (
          <AppText variant="metadata" color="textMuted">
            {formatClockTime(time)}
          </AppText>
        )}
      </View>
    </View>
  );
}

interface LegDetailsProps {
  leg: Leg;
  ride: Ride | undefined;
  /** Undefined on the first leg. */
  transferText: string | undefined;
}

function LegDetails({ leg, ride, transferText }: LegDetailsProps): ReactElement {
  const network = useNetwork();
  const styles = useThemedStyles(themedStyles);
  const { lineId, headsign, otherLineIds } = describeLegTrains(network, leg, ride);
  const lineColor = useLineColor(lineId);
  const minutes = ride ? countClockMinutes(ride.departureTime, ride.arrivalTime) : leg.scheduledMinutes;
  const details = [formatCount(leg.stopCount, 'stop'), formatMinutes(minutes)];
  if (otherLineIds.length > 0) details.push(`also ${formatLineNames(network, otherLineIds)}`);
  return (
    <View style={styles.leg}>
      <View style={[styles.track, { backgroundColor: lineColor }]} />
      <View style={styles.legContent}>
        {transferText !== undefined && (
          <AppText variant="metadata" color="textMuted" style={styles.transfer}>
            {transferText}
          </AppText>
        )}
        <View style={styles.train}>
          <LineBadge lineId={lineId} />
          <AppText variant="metadata">{headsign}</AppText>
        </View>
        <AppText variant="metadata" color="textMuted">
          {details.join(' · ')}
        </AppText>
      </View>
    </View>
  );
}

function formatTransfer(previousRide: Ride | undefined, ride: Ride | undefined): string {
  if (!previousRide || !ride) return 'Transfer here';
  return `${formatMinutes(countClockMinutes(previousRide.arrivalTime, ride.departureTime))} to transfer`;
}

interface RouteTimelineProps {
  route: Route;
}

/** The stations where the rider boards and alights, joined by the train to take between them. */
export function RouteTimeline({ route: { legs, journey } }: RouteTimelineProps): ReactElement {
  const network = useNetwork();

  return (
    <View>
      {legs.map((leg, index) => {
        const ride = journey?.rides[index];
        const transferText = index > 0 ? formatTransfer(journey?.rides[index - 1], ride) : undefined;
        return (
          <Fragment key={leg.fromStationId}>
            <StopLine name={getStationName(network, leg.fromStationId)} time={ride?.departureTime} />
            <LegDetails leg={leg} ride={ride} transferText={transferText} />
            {index === legs.length - 1 && (
              <StopLine name={getStationName(network, leg.toStationId)} time={ride?.arrivalTime} />
            )}
          </Fragment>
        );
      })}
    </View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  stop: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  marker: {
    width: MARKER_DIAMETER,
    height: MARKER_DIAMETER,
    borderRadius: RADII.full,
    borderWidth: 2,
    borderColor: colors.textDefault,
  },
  stopText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  leg: { flexDirection: 'row', gap: SPACING.md },
  track: { width: TRACK_WIDTH, marginHorizontal: (MARKER_DIAMETER - TRACK_WIDTH) / 2, borderRadius: RADII.full },
  legContent: { flex: 1, gap: SPACING.xs, paddingVertical: SPACING.sm },
  // Belongs to the station name above it.
  transfer: { marginTop: -SPACING.sm, marginBottom: SPACING.xs },
  train: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
}));
