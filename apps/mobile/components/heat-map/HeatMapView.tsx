import { findLine, getElement, type Leg } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useFontScale';
import { useHeatMap } from '@/hooks/useHeatMap';
import { useNetwork } from '@/hooks/useStaticData';
import { HeatMapHeader, type LineDirection } from './HeatMapHeader';
import { HeatMapStrip } from './HeatMapStrip';

interface HeatMapViewProps {
  /** Defaults to the first line. */
  selection: LineDirection | undefined;
  leg: Leg | undefined;
  onChange: (selection: LineDirection) => void;
}

export function HeatMapView({ selection, leg, onChange }: HeatMapViewProps): ReactElement {
  const network = useNetwork();
  const line = (selection && findLine(network, selection.lineId)) ?? getElement(network.lines, 0);
  const direction = selection?.direction ?? 1;
  const heatMap = useHeatMap(line, direction, leg);
  // With large text, a fixed header would leave a small phone no room for the strip.
  const isHeaderFixed = !useHasLargeText();
  const header = <HeatMapHeader line={line} direction={direction} heatMap={heatMap} onChange={onChange} />;
  return (
    <>
      {isHeaderFixed && <View style={styles.fixedHeader}>{header}</View>}
      <HeatMapStrip
        key={[line.id, direction, leg?.fromStationId].join()}
        heatMap={heatMap}
        header={!isHeaderFixed && header}
      />
    </>
  );
}

const styles = StyleSheet.create({
  fixedHeader: { paddingHorizontal: SCREEN_GUTTER },
});
