import { getStationName, type HeatMapStop } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { useNetwork } from '@/hooks/useStaticData';
import { useTheme } from '@/hooks/useTheme';
import { BAND_DISPLAY } from './band-display';

const COLUMN_HEIGHT_PER_BAR_WIDTH = 2;

interface LineOverviewProps {
  stops: HeatMapStop[];
}

/** The whole line at a glance: a column per segment and a gap between branches. Screen readers use the strip. */
export function LineOverview({ stops }: LineOverviewProps): ReactElement {
  const network = useNetwork();
  const { bandColors } = useTheme();
  const endStops = [...stops.slice(0, 1), ...stops.slice(-1)];
  return (
    <View aria-hidden style={styles.overview}>
      <View style={styles.columns}>
        {stops.slice(0, -1).map(({ key, segment }) => {
          const bandStyle = segment && {
            height: BAND_DISPLAY[segment.band].barWidth * COLUMN_HEIGHT_PER_BAR_WIDTH,
            backgroundColor: bandColors[segment.band],
          };
          return <View key={key} style={[styles.column, bandStyle]} />;
        })}
      </View>
      <View style={styles.terminals}>
        {endStops.map(({ key, stationId }) => (
          <AppText key={key} variant="captionStrong">
            {getStationName(network, stationId)}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: SPACING.xs },
  columns: { flexDirection: 'row', alignItems: 'flex-end', gap: 2 },
  column: { flex: 1, borderRadius: 3 },
  terminals: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.md },
});
