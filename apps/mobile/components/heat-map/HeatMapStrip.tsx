import { getStationName, listStationOutages, type HeatMapStop, type Network } from '@pylon/core';
import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { OutageStatusNotice } from '@/components/stations/OutageStatusNotice';
import { ScreenScrollView } from '@/components/ui/ScreenScrollView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { SPACING } from '@/constants/theme';
import type { HeatMap } from '@/hooks/useHeatMap';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { useRelevantOutages } from '@/hooks/useRelevantOutages';
import { useNetwork } from '@/hooks/useStaticData';
import { BandLegend } from './BandLegend';
import { HeatMapRow } from './HeatMapRow';
import { HeatMapSummary } from './HeatMapSummary';
import { LineOverview } from './LineOverview';

/** Keeps two segments in view above a stop that is scrolled to, since trains queue behind a delay. */
const SCROLL_MARGIN = 160;

interface HeatMapStripProps {
  heatMap: HeatMap;
  /** Scrolls with the strip. */
  header: ReactNode;
}

/** Labels the first stop of a branch, and of the shared track that follows the branches. */
function findSectionLabel(network: Network, { section }: HeatMapStop, previousStop?: HeatMapStop): string | undefined {
  if (section === previousStop?.section) return undefined;
  if (section.branchTerminalId !== undefined) return `${getStationName(network, section.branchTerminalId)} branch`;
  return previousStop ? 'Both branches' : undefined;
}

/** Scrolls to the rider's leg once, when that is first laid out. Give each line and direction its own `key`. */
export function HeatMapStrip({ heatMap, header }: HeatMapStripProps): ReactElement {
  const { stops, trains, isLoading, refresh } = heatMap;
  const network = useNetwork();
  const outages = useRelevantOutages();
  const refreshControl = useRefreshControl(() => Promise.all([refresh(), outages.refresh()]));
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const stopOffsetsRef = useRef(new Map<string, number>());
  const [expandedKey, setExpandedKey] = useState<string>();
  const legStartKey = stops.find(stop => stop.segment?.isOnLeg)?.key;

  function scrollToStop(stopKey: string, isAnimated: boolean): void {
    const offset = stopOffsetsRef.current.get(stopKey) ?? 0;
    scrollViewRef.current?.scrollTo({ y: offset - SCROLL_MARGIN, animated: isAnimated });
  }

  function handleStopLayout(stopKey: string, offset: number): void {
    const isFirstLayout = !stopOffsetsRef.current.has(stopKey);
    stopOffsetsRef.current.set(stopKey, offset);
    if (isFirstLayout && stopKey === legStartKey) scrollToStop(stopKey, false);
  }

  function showStop(stopKey: string): void {
    setExpandedKey(stopKey);
    scrollToStop(stopKey, !isMotionReduced);
  }

  return (
    <ScreenScrollView testID="heat-map" ref={scrollViewRef} refreshControl={refreshControl}>
      {header}
      {isLoading ? (
        <SkeletonRows />
      ) : (
        <>
          <HeatMapSummary heatMap={heatMap} onShowStop={showStop} />
          <View style={styles.legend}>
            <LineOverview stops={stops} />
            <BandLegend />
            <OutageStatusNotice status={outages.status} />
          </View>
          {stops.map((stop, index) => {
            const previousStop = stops[index - 1];
            const sectionLabel = findSectionLabel(network, stop, previousStop);
            return (
              <View key={stop.key} onLayout={event => handleStopLayout(stop.key, event.nativeEvent.layout.y)}>
                {sectionLabel !== undefined && (
                  <View style={styles.sectionLabel}>
                    <SectionLabel label={sectionLabel} hasRule />
                  </View>
                )}
                <HeatMapRow
                  stop={stop}
                  trains={trains.filter(train => train.stopKey === stop.key)}
                  outages={listStationOutages(network, outages.data ?? [], stop.stationId)}
                  isPreviousSegmentOnLeg={previousStop?.segment?.isOnLeg ?? false}
                  isExpanded={stop.key === expandedKey}
                  onPress={() => setExpandedKey(stop.key === expandedKey ? undefined : stop.key)}
                />
              </View>
            );
          })}
        </>
      )}
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  legend: { gap: SPACING.md, marginBottom: SPACING.xxl },
  sectionLabel: { marginBottom: SPACING.lg },
});
