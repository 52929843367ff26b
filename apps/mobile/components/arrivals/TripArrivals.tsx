import {
  buildTripBoard,
  findEndOfService,
  findFirstTripTrain,
  listTransferBoards,
  type Arrival,
  type Leg,
} from '@pylon/core';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EndOfServiceNotice } from '@/components/route-choice/EndOfServiceNotice';
import { SPACING } from '@/constants/theme';
import { useDependencies } from '@/hooks/useDependencies';
import { useArrivals } from '@/hooks/useLiveData';
import { useRiderContext } from '@/hooks/useRiderContext';
import { ArrivalList, type ArrivalSection } from './ArrivalList';
import { isBoardEmpty } from './board-state';
import { BoardStatus } from './BoardStatus';
import { EmptyBoard } from './EmptyBoard';
import { describeLastTrain } from './train-notes';
import { buildTransferSection } from './transfer-section';

interface TripArrivalsProps {
  legs: Leg[];
  notices: ReactNode;
  onSelectTrain: (departure: Arrival) => void;
}

/** Lists the trains that take the rider from the start of `legs`, then those at each transfer station. */
export function TripArrivals({ legs, notices, onSelectTrain }: TripArrivalsProps): ReactElement {
  const context = useRiderContext();
  const { network, schedule, settings, currentTime } = context;
  const { refreshQueries } = useDependencies();
  const { responses, status } = useArrivals(legs.map(leg => leg.fromStationId));
  const board = buildTripBoard(legs, responses[0], context);
  const departures = [...board.live, ...board.scheduled];
  const firstTrain = isBoardEmpty(board) ? findFirstTripTrain(legs, context) : undefined;

  const originSection: ArrivalSection = {
    key: 'origin',
    board,
    header: <BoardStatus status={status} firstTrain={firstTrain} />,
    emptyState: <EmptyBoard status={status} firstTrain={firstTrain} onRetry={refreshQueries} />,
    getRowProps: departure => {
      const note = describeLastTrain(legs, departure, context);
      return {
        hasTransferPill: true,
        footer: note?.text,
        footerTone: note?.tone,
        accessibilityHint: 'Starts tracking this train',
        onPress: onSelectTrain,
      };
    },
  };

  const transferDeparture = departures.find(departure => !departure.isDirect);
  const transferSections = listTransferBoards(legs, transferDeparture, responses.slice(1), context)
    .filter(transfer => transfer.arrivalTime !== undefined || !isBoardEmpty(transfer.board))
    .map(transfer => buildTransferSection(transfer, context));

  // The notice stands in for the rows' marks while the last train is beyond the end of the list.
  const endOfService = findEndOfService({ schedule, legs, isStepFree: settings.stepFreeOn }, currentTime);
  const isEndOfServiceListed = departures.some(departure => describeLastTrain(legs, departure, context));

  return (
    <ArrivalList
      header={
        <View style={styles.notices}>
          {notices}
          {endOfService && !isEndOfServiceListed && (
            <EndOfServiceNotice network={network} endOfService={endOfService} departureTime={undefined} />
          )}
        </View>
      }
      sections={[originSection, ...transferSections]}
      onRefresh={refreshQueries}
    />
  );
}

const styles = StyleSheet.create({
  notices: { gap: SPACING.sm },
});
