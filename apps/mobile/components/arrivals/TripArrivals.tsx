import { buildTripBoard, findFirstTripTrain, listTransferBoards, type Arrival, type Leg } from '@pylon/core';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/useDependencies';
import { useArrivals } from '@/hooks/useLiveData';
import { useRiderContext } from '@/hooks/useRiderContext';
import { formatCount } from '@/utils/format-text';
import { ArrivalList, type ArrivalSection } from './ArrivalList';
import { limitBoard, listBoardArrivals } from './board-state';
import { BoardStatus } from './BoardStatus';
import { EmptyBoard } from './EmptyBoard';
import { LastTrainNotice } from './LastTrainNotice';
import { describeLastTrain } from './last-train-note';
import { listTransferSections } from './transfer-sections';

/** Few enough to leave the first transfer section on screen. */
const COLLAPSED_ROW_COUNT = 4;

interface TripArrivalsProps {
  legs: Leg[];
  notices: ReactNode;
  onSelectTrain: (departure: Arrival) => void;
}

/** Lists the trains that take the rider from the start of `legs`, then those at each transfer station. */
export function TripArrivals({ legs, notices, onSelectTrain }: TripArrivalsProps): ReactElement {
  const context = useRiderContext();
  const { refreshQueries } = useDependencies();
  const { responses, status } = useArrivals(legs.map(leg => leg.fromStationId));
  const [isExpanded, setIsExpanded] = useState(false);

  const fullBoard = buildTripBoard(legs, responses[0], context);
  const departures = listBoardArrivals(fullBoard);
  const firstTrain = departures.length === 0 ? findFirstTripTrain(legs, context) : undefined;
  const transferDeparture = departures.find(departure => !departure.isDirect);
  const transfers = listTransferBoards(legs, transferDeparture, responses.slice(1), context);

  const board = isExpanded || transfers.length === 0 ? fullBoard : limitBoard(fullBoard, COLLAPSED_ROW_COUNT);
  const listedDepartures = listBoardArrivals(board);
  const hiddenCount = departures.length - listedDepartures.length;
  const expandButton = (
    <Button
      variant="text"
      icon="chevron-down"
      label={`Show ${formatCount(hiddenCount, 'later train')}`}
      onPress={() => setIsExpanded(true)}
    />
  );

  const originSection: ArrivalSection = {
    key: 'origin',
    board,
    header: <BoardStatus board={board} status={status} firstTrain={firstTrain} />,
    emptyState: <EmptyBoard status={status} firstTrain={firstTrain} onRetry={refreshQueries} />,
    footer: hiddenCount > 0 ? expandButton : undefined,
    getRowProps: departure => ({
      hasTransferPill: true,
      note: describeLastTrain(legs, departure, context),
      accessibilityHint: 'Starts tracking this train',
      onPress: onSelectTrain,
    }),
  };

  return (
    <ArrivalList
      header={
        <View style={styles.notices}>
          {notices}
          <LastTrainNotice legs={legs} listedDepartures={listedDepartures} />
        </View>
      }
      sections={[originSection, ...listTransferSections(transfers, context)]}
      onRefresh={refreshQueries}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm },
});
