import { buildStationSearchIndex, listStationOutages, searchStations, type StationGroup } from '@pylon/core';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutageStatusNotice } from '@/components/stations/OutageStatusNotice';
import { StationRow } from '@/components/stations/StationRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinePicker } from '@/components/ui/LinePicker';
import { SearchField } from '@/components/ui/SearchField';
import { SCREEN_GUTTER, SPACING } from '@/constants/theme';
import { useRelevantOutages } from '@/hooks/useRelevantOutages';
import { useNetwork } from '@/hooks/useStaticData';
import { LineHeader } from './LineHeader';
import { listItemsByLine, listMatchItems, type StationListItem } from './station-list-items';

interface StationSearchProps {
  /** Lists the stations by line, instead of by name, until the rider types. */
  isGroupedByLine?: boolean;
  autoFocus?: boolean;
  onSelect: (station: StationGroup) => void;
}

/** A search field above the stations that match it, with their lines and outages. */
export function StationSearch({ isGroupedByLine = false, autoFocus, onSelect }: StationSearchProps): ReactElement {
  const network = useNetwork();
  const { data: outages = [], status: outageStatus } = useRelevantOutages();
  const [queryText, setQueryText] = useState('');
  const [lineId, setLineId] = useState<string>();
  const listRef = useRef<FlashListRef<StationListItem>>(null);
  const searchIndex = useMemo(() => buildStationSearchIndex(network), [network]);

  const hasLineHeaders = isGroupedByLine && queryText.trim() === '';
  const items = hasLineHeaders
    ? listItemsByLine(network, lineId)
    : listMatchItems(searchStations(searchIndex, queryText));

  function handleChangeText(text: string): void {
    setQueryText(text);
    listRef.current?.scrollToTop();
  }

  function toggleLine(pressedLineId: string): void {
    setLineId(pressedLineId === lineId ? undefined : pressedLineId);
    listRef.current?.scrollToTop();
  }

  function renderItem({ item }: { item: StationListItem }): ReactElement {
    if (item.kind === 'line') return <LineHeader network={network} lineId={item.lineId} />;
    return (
      <View style={styles.station}>
        <StationRow
          network={network}
          station={item.group}
          matchedText={item.matchedText}
          outages={listStationOutages(network, outages, item.group.id)}
          onPress={onSelect}
        />
      </View>
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField label="Search stations" value={queryText} onChangeText={handleChangeText} autoFocus={autoFocus} />
        <OutageStatusNotice status={outageStatus} />
        {hasLineHeaders && <LinePicker network={network} lineId={lineId} onChange={toggleLine} />}
      </View>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={renderItem}
        stickyHeaderIndices={items.flatMap((item, index) => (item.kind === 'line' ? index : []))}
        // By default the list follows its first visible row, which would scroll better matches out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <EmptyState icon="search" title="No stations found" message="Try a station name, an airport or a landmark." />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: { gap: SPACING.sm, paddingHorizontal: SCREEN_GUTTER, paddingBottom: SPACING.sm },
  list: { paddingBottom: SPACING.xxl },
  station: { paddingHorizontal: SCREEN_GUTTER },
});
