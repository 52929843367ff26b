import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { ICON_SIZES, RADII } from '@/constants/theme';
import { useLineColor } from '@/hooks/useLineColor';
import { createThemedStyles, useThemedStyles } from '@/hooks/useThemedStyles';

/** The diameter of a line badge, under which the track is centered. */
const COLUMN_WIDTH = 24;

interface StopMarkerProps {
  lineId: string;
  isFirst: boolean;
  isLast: boolean;
  hasTrain: boolean;
}

/** One row's piece of the track, with the station's ring or the rider's train on it. */
export function StopMarker({ lineId, isFirst, isLast, hasTrain }: StopMarkerProps): ReactElement {
  const styles = useThemedStyles(themedStyles);
  const lineColor = useLineColor(lineId);
  return (
    <View style={styles.column}>
      <View style={[StyleSheet.absoluteFill, styles.track]}>
        <View style={[styles.trackHalf, !isFirst && { backgroundColor: lineColor }]} />
        <View style={[styles.trackHalf, !isLast && { backgroundColor: lineColor }]} />
      </View>
      {hasTrain ? (
        <View style={styles.train}>
          <Icon name="subway" size={ICON_SIZES.inline} color="textInverted" />
        </View>
      ) : (
        <View style={[styles.ring, isFirst || isLast ? styles.endRing : { borderColor: lineColor }]} />
      )}
    </View>
  );
}

const themedStyles = createThemedStyles(({ colors }) => ({
  column: { alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center', width: COLUMN_WIDTH },
  track: { alignItems: 'center' },
  trackHalf: { flex: 1, width: 4 },
  ring: { width: 12, height: 12, borderRadius: RADII.full, borderWidth: 3, backgroundColor: colors.surfaceBase },
  endRing: { width: 18, height: 18, borderWidth: 4, borderColor: colors.surfaceInverted },
  train: {
    alignItems: 'center',
    justifyContent: 'center',
    width: COLUMN_WIDTH,
    height: COLUMN_WIDTH,
    borderRadius: RADII.full,
    backgroundColor: colors.surfaceInverted,
  },
}));
