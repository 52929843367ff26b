import { segmentPerformanceSchema } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { BAND_DISPLAY } from './band-display';
import { BandBar } from './BandBar';

const BANDS = segmentPerformanceSchema.shape.band.options;

/** Hidden from screen readers, which hear the band in each segment's label. */
export function BandLegend(): ReactElement {
  return (
    <View aria-hidden style={styles.legend}>
      {BANDS.map(band => (
        <View key={band} style={styles.entry}>
          <View style={styles.swatch}>
            <BandBar band={band} dashCount={3} />
          </View>
          <AppText variant="caption" color="textMuted">
            {BAND_DISPLAY[band].label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: SPACING.xs },
  entry: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  swatch: { height: 16 },
});
