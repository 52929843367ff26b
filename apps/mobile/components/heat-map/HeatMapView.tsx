import { findLine, getElement, type Leg } from '@pylon/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SCREEN_GUTTER } from '@/constants/theme';
import { useHasLargeText } from '@/hooks/useFontScale';
import { useHeatMap } from '@/hooks/useHeatMap';
import { useNetwork } from '@/hooks/useStaticData';
import { useFavorites } from '@/hooks/useStores';
import { HeatMapHeader, type LineDirection } from './HeatMapHeader';
import { HeatMapStrip } from './HeatMapStrip';

interface HeatMapViewProps {
  /** Selects the initial line and direction, and is marked on their strip. */
  leg?: Leg;
}

/** Without a `leg`, it opens on the first leg of the first favorite, or else on the first line. */
export function HeatMapView({ leg }: HeatMapViewProps): ReactElement {
  const network = useNetwork();
  const { favorites } = useFavorites();
  const [riderSelection, setRiderSelection] = useState<LineDirection>();

  const selection = riderSelection ?? leg ?? favorites[0]?.legs[0];
  const line = (selection && findLine(network, selection.lineId)) ?? getElement(network.lines, 0);
  const direction = selection?.direction ?? 1;
  const isLegSelected = leg?.lineId === line.id && leg.direction === direction;
  const heatMap = useHeatMap(line, direction, isLegSelected ? leg : undefined);
  // With large text, a fixed header would leave a small phone no room for the strip.
  const isHeaderFixed = !useHasLargeText();
  const header = <HeatMapHeader line={line} direction={direction} heatMap={heatMap} onChange={setRiderSelection} />;
  return (
    <>
      {isHeaderFixed && <View style={styles.fixedHeader}>{header}</View>}
      <HeatMapStrip key={`${line.id} ${direction}`} heatMap={heatMap} header={!isHeaderFixed && header} />
    </>
  );
}

const styles = StyleSheet.create({
  fixedHeader: { paddingHorizontal: SCREEN_GUTTER },
});
