import { isSlowerThanNormal, type HeatMapSegment } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { RADII, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { BAND_DISPLAY, formatExtraTime, formatRunTimes } from './band-display';
import { TRACK_INSET } from './StopTrack';

interface SegmentDetailsProps {
  segment: HeatMapSegment;
  isExpanded: boolean;
}

/** The space between two stations. A normal segment has no text until it is expanded. */
export function SegmentDetails({ segment, isExpanded }: SegmentDetailsProps): ReactElement {
  const { bandTints } = useTheme();
  const { band } = segment;
  const isSlower = isSlowerThanNormal(segment);
  return (
    <View style={[styles.details, { backgroundColor: bandTints[band] }]}>
      {isSlower && (
        <View style={styles.delay}>
          <AppText variant="bodyStrong">{BAND_DISPLAY[band].label}</AppText>
          <AppText variant="sectionTitle">{formatExtraTime(segment)}</AppText>
        </View>
      )}
      {band === 'nodata' && (
        <AppText variant="caption" color="textMuted">
          {BAND_DISPLAY[band].label}
        </AppText>
      )}
      {isExpanded && (
        <AppText variant="metadata" color="textMuted">
          {formatRunTimes(segment)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  details: {
    marginVertical: 6,
    paddingVertical: SPACING.sm,
    paddingLeft: TRACK_INSET,
    paddingRight: SPACING.md,
    borderRadius: RADII.control,
  },
  delay: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
});
