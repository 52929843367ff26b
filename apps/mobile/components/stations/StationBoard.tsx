import {
  buildStationBoards,
  findFirstStationTrain,
  findStationGroup,
  getMinutesUntil,
  getStationName,
  listStationOutages,
  type Arrival,
  type LiveTrain,
  type RiderContext,
  type StationBoards,
} from '@pylon/core';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ArrivalList, type ArrivalSection } from '@/components/arrivals/ArrivalList';
import { filterBoardByLine, isBoardEmpty } from '@/components/arrivals/board-state';
import { BoardStatus } from '@/components/arrivals/BoardStatus';
import { EmptyBoard } from '@/components/arrivals/EmptyBoard';
import type { RowNote } from '@/components/ui/row-note';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { useArrivals, useOutages, useTrains } from '@/hooks/useLiveData';
import { useRiderContext } from '@/hooks/useRiderContext';
import { formatMinutes } from '@/utils/format-time';
import { StationLines } from './StationLines';
import { StationOutages } from './StationOutages';

const BOARD_OPTIONS: { value: keyof StationBoards; label: string }[] = [
  { value: 'departures', label: 'Departures' },
  { value: 'terminating', label: 'Ending here' },
];

const TERMINATING_NOTE: RowNote = { text: 'Ends here', tone: 'neutral' };

interface StationBoardProps {
  stationId: string;
}

function describeEndStation(
  arrival: Arrival,
  trains: LiveTrain[],
  { network, currentTime }: RiderContext
): RowNote | undefined {
  const train = trains.find(({ trainId }) => trainId === arrival.trainId);
  const endStop = train?.stopTimes.find(({ stationId }) => stationId === arrival.endStationId);
  if (!endStop) return undefined;
  const minutes = getMinutesUntil(endStop.arrivalTime, currentTime);
  return {
    text: `Reaches ${getStationName(network, endStop.stationId)} in ${formatMinutes(minutes)}`,
    tone: 'neutral',
  };
}

/** A station's lines, outages and trains. Trains that end their run at the station are on a board of their own. */
export function StationBoard({ stationId }: StationBoardProps): ReactElement {
  const context = useRiderContext();
  const { network } = context;
  const lineIds = findStationGroup(network, stationId)?.lineIds ?? [];
  const { responses, status, refresh: refreshArrivals } = useArrivals([stationId]);
  const trains = useTrains(lineIds);
  const outages = useOutages();
  const [selectedBoardName, setSelectedBoardName] = useState<keyof StationBoards>('departures');
  const [selectedLineId, setSelectedLineId] = useState<string>();

  const boards = buildStationBoards(stationId, responses[0], context);
  const hasTerminatingTrains = !isBoardEmpty(boards.terminating);
  const boardName = hasTerminatingTrains ? selectedBoardName : 'departures';
  const board = selectedLineId === undefined ? boards[boardName] : filterBoardByLine(boards[boardName], selectedLineId);
  const firstTrain = isBoardEmpty(boards[boardName]) ? findFirstStationTrain(stationId, context) : undefined;

  function refreshStation(): Promise<unknown> {
    return Promise.all([refreshArrivals(), trains.refresh(), outages.refresh()]);
  }

  const section: ArrivalSection = {
    key: boardName,
    board,
    header: <BoardStatus board={board} status={status} firstTrain={firstTrain} />,
    emptyState: <EmptyBoard status={status} firstTrain={firstTrain} onRetry={refreshStation} />,
    getRowProps: arrival => ({
      note: boardName === 'departures' ? describeEndStation(arrival, trains.data ?? [], context) : TERMINATING_NOTE,
    }),
  };

  const header = (
    <View style={styles.header}>
      <StationLines lineIds={lineIds} selectedLineId={selectedLineId} onChange={setSelectedLineId} />
      <StationOutages outages={listStationOutages(network, outages.data ?? [], stationId)} status={outages.status} />
      {hasTerminatingTrains && (
        <SegmentedControl
          accessibilityLabel="Trains"
          options={BOARD_OPTIONS}
          value={boardName}
          onChange={setSelectedBoardName}
        />
      )}
    </View>
  );
  return <ArrivalList header={header} sections={[section]} onRefresh={refreshStation} />;
}

const styles = StyleSheet.create({
  header: { gap: SPACING.md, paddingBottom: SPACING.sm },
});
