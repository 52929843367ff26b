import type { DelayBand } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/hooks/useTheme';
import { BAND_DISPLAY } from './band-display';

interface BandBarProps {
  band: DelayBand;
  /** The number of dashes for `nodata`. They are views, because iOS cannot dash a single border. */
  dashCount: number;
}

/** A vertical bar in the color and width of `band`. It fills the height of its parent. */
export function BandBar({ band, dashCount }: BandBarProps): ReactElement {
  const { bandColors } = useTheme();
  const barStyle = [styles.bar, { width: BAND_DISPLAY[band].barWidth, backgroundColor: bandColors[band] }];
  if (band !== 'nodata') return <View testID="band-bar" style={barStyle} />;
  return (
    <View style={styles.dashes}>
      {Array.from({ length: dashCount }, (_, index) => (
        <View key={index} style={barStyle} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, borderRadius: 2 },
  dashes: { flex: 1, gap: 3 },
});
