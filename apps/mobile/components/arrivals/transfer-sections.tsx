import {
  formatConnectionWait,
  getElement,
  getStationName,
  type Arrival,
  type RiderContext,
  type TransferBoard,
} from '@pylon/core';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import type { RowNote } from '@/components/ui/row-note';
import { CONNECTION_TONES, SPACING } from '@/constants/theme';
import type { ArrivalSection } from './ArrivalList';
import { isBoardEmpty } from './board-state';
import { describeLastTrain } from './last-train-note';
import { TransferHeader } from './TransferHeader';

function describeDeparture(
  departure: Arrival,
  { legs, connection }: TransferBoard,
  context: RiderContext
): RowNote | undefined {
  if (departure === connection?.departure) {
    return { text: formatConnectionWait(connection), tone: CONNECTION_TONES[connection.label] };
  }
  if (connection && departure.arrivalTime < connection.departure.arrivalTime) {
    return { text: 'Leaves while you change platforms', tone: 'neutral' };
  }
  return describeLastTrain(legs, departure, context);
}

function buildTransferSection(transfer: TransferBoard, context: RiderContext): ArrivalSection {
  const { legs, arrivalTime, board } = transfer;
  const stationId = getElement(legs, 0).fromStationId;
  return {
    key: stationId,
    board,
    header: <TransferHeader stationName={getStationName(context.network, stationId)} arrivalTime={arrivalTime} />,
    emptyState: (
      <AppText color="textMuted" style={styles.emptyState}>
        No connecting train is listed after that.
      </AppText>
    ),
    getRowProps: departure => ({ note: describeDeparture(departure, transfer, context) }),
  };
}

/** Leaves out a station about which nothing is known, as after closing. */
export function listTransferSections(transfers: TransferBoard[], context: RiderContext): ArrivalSection[] {
  return transfers
    .filter(transfer => transfer.arrivalTime !== undefined || !isBoardEmpty(transfer.board))
    .map(transfer => buildTransferSection(transfer, context));
}

const styles = StyleSheet.create({
  emptyState: { paddingVertical: SPACING.lg },
});
