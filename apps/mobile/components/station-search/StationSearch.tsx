import { buildStationSearchIndex, listStationOutages, searchStations, type StationGroup } from '@pylon/core';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutageStatusNotice } from '@/components/stations/OutageStatusNotice';
import { StationRow } from '@/components/stations/StationRow';
import { AppList } from '@/components/ui/AppList';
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

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [lineId, queryText]);

  function renderItem({ item }: { item: StationListItem }): ReactElement {
    if (item.kind === 'line') return <LineHeader lineId={item.lineId} />;
    return (
      <View style={styles.station}>
        <StationRow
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
        <SearchField label="Search stations" value={queryText} onChangeText={setQueryText} autoFocus={autoFocus} />
        <OutageStatusNotice status={outageStatus} />
        {hasLineHeaders && (
          <LinePicker selectedLineId={lineId} onSelect={setLineId} onDeselect={() => setLineId(undefined)} />
        )}
      </View>
      <AppList
        ref={listRef}
        data={items}
        keyExtractor={item => item.key}
        getItemType={item => item.kind}
        renderItem={renderItem}
        stickyHeaderIndices={items.flatMap((item, index) => (item.kind === 'line' ? index : []))}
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
