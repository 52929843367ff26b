import type { DelayBand, HeatMapTrain } from '@pylon/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { RADII, SPACING, TYPE_SCALE } from '@/constants/theme';
import { useFontScale } from '@/hooks/useFontScale';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';
import { BandBar } from './BandBar';
import { TRAIN_MARKER_SIZE, TrainMarker } from './TrainMarker';

const RING_DIAMETER = 18;
const TRAIN_LANE_WIDTH = TRAIN_MARKER_SIZE + SPACING.sm;

/** The space that a row leaves to the left of its text. */
export const TRACK_INSET = SPACING.sm + TRAIN_LANE_WIDTH + RING_DIAMETER + SPACING.md;

interface StopTrackProps {
  /** `undefined` at the last station, which has no segment. */
  band: DelayBand | undefined;
  trains: HeatMapTrain[];
}

/** A row's station ring, segment and trains. It runs from the first line of this row's name to that of the next row. */
export function StopTrack({ band, trains }: StopTrackProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const ringCenterY = (TYPE_SCALE.stopName.lineHeight * useFontScale()) / 2;
  return (
    <View style={[styles.track, { top: ringCenterY, bottom: -ringCenterY }]}>
      {band && <BandBar band={band} dashCount={8} />}
      <View style={styles.ring} />
      {trains.map(({ train, progress }) => (
        <TrainMarker key={train.trainId} train={train} progress={progress} />
      ))}
    </View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  track: {
    position: 'absolute',
    left: SPACING.sm,
    alignItems: 'center',
    width: TRAIN_LANE_WIDTH + RING_DIAMETER,
    paddingLeft: TRAIN_LANE_WIDTH,
    pointerEvents: 'none',
  },
  ring: {
    position: 'absolute',
    top: -RING_DIAMETER / 2,
    right: 0,
    width: RING_DIAMETER,
    height: RING_DIAMETER,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: colors.surfaceInverted,
    backgroundColor: colors.surfaceBase,
  },
}));
