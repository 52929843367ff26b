import type { Arrival, ArrivalBoard } from '@pylon/core';
import type { ListRenderItemInfo } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { AppList } from '@/components/ui/AppList';
import { screenStyles } from '@/components/ui/ScreenScrollView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { ArrivalRow, type ArrivalRowProps } from './ArrivalRow';

export interface ArrivalSection {
  key: string;
  header: ReactElement;
  board: ArrivalBoard;
  /** Replaces the rows of an empty `board`. */
  emptyState?: ReactElement;
  footer?: ReactElement;
  getRowProps?: (arrival: Arrival) => Omit<ArrivalRowProps, 'arrival'>;
}

interface ArrivalListProps {
  header?: ReactElement;
  sections: ArrivalSection[];
  onRefresh: () => Promise<unknown>;
}

interface ListItem {
  key: string;
  type: 'arrival' | 'other';
  element: ReactElement;
}

function getArrivalKey({ trainId, scheduledTripId, lineId, endStationId, arrivalTime }: Arrival): string {
  return `${lineId}/${endStationId}/${trainId ?? scheduledTripId ?? arrivalTime}`;
}

function listSectionItems({ key, header, board, emptyState, footer, getRowProps }: ArrivalSection): ListItem[] {
  function buildArrivalItem(arrival: Arrival): ListItem {
    const element = <ArrivalRow arrival={arrival} {...getRowProps?.(arrival)} />;
    return { key: `${key}/${getArrivalKey(arrival)}`, type: 'arrival', element };
  }

  const items: ListItem[] = [{ key, type: 'other', element: header }, ...board.live.map(buildArrivalItem)];
  if (board.scheduled.length > 0) {
    items.push({ key: `${key}/divider`, type: 'other', element: <SectionLabel label="Scheduled" hasRule /> });
    items.push(...board.scheduled.map(buildArrivalItem));
  } else if (board.live.length === 0 && emptyState) {
    items.push({ key: `${key}/empty`, type: 'other', element: emptyState });
  }
  if (footer) items.push({ key: `${key}/footer`, type: 'other', element: footer });
  return items;
}

function renderItem({ item }: ListRenderItemInfo<ListItem>): ReactElement {
  return item.element;
}

/** Lists each section's live trains, then the "Scheduled" divider and its scheduled trains. */
export function ArrivalList({ header, sections, onRefresh }: ArrivalListProps): ReactElement {
  return (
    <AppList
      testID="arrival-list"
      data={sections.flatMap(listSectionItems)}
      renderItem={renderItem}
      keyExtractor={item => item.key}
      getItemType={item => item.type}
      ListHeaderComponent={header}
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={screenStyles.content}
    />
  );
}
