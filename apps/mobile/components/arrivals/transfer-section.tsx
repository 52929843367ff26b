import {
  formatConnectionWait,
  getElement,
  getStationName,
  type Arrival,
  type RiderContext,
  type TransferBoard,
} from '@pylon/core';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { SPACING } from '@/constants/theme';
import { formatClockTime } from '@/utils/format-time';
import type { ArrivalSection } from './ArrivalList';
import { CONNECTION_TONES, describeLastTrain, type TrainNote } from './train-notes';

function describeDeparture(
  departure: Arrival,
  { legs, connection }: TransferBoard,
  context: RiderContext
): TrainNote | undefined {
  if (departure === connection?.departure) {
    return { text: formatConnectionWait(connection), tone: CONNECTION_TONES[connection.label] };
  }
  if (connection && departure.arrivalTime < connection.departure.arrivalTime) {
    return { text: 'Leaves while you change platforms', tone: 'neutral' };
  }
  return describeLastTrain(legs, departure, context);
}

export function buildTransferSection(transfer: TransferBoard, context: RiderContext): ArrivalSection {
  const { legs, arrivalTime, board } = transfer;
  const stationId = getElement(legs, 0).fromStationId;
  return {
    key: stationId,
    board,
    header: (
      <View accessible accessibilityRole="header" style={styles.header}>
        <AppText variant="sectionTitle">{`At ${getStationName(context.network, stationId)}`}</AppText>
        {arrivalTime !== undefined && (
          <AppText variant="metadata" color="textMuted">
            {`The next train gets you there at ${formatClockTime(arrivalTime)}`}
          </AppText>
        )}
      </View>
    ),
    emptyState: (
      <AppText color="textMuted" style={styles.emptyState}>
        No connecting train is listed after that.
      </AppText>
    ),
    getRowProps: departure => {
      const note = describeDeparture(departure, transfer, context);
      return { footer: note?.text, footerTone: note?.tone };
    },
  };
}

const styles = StyleSheet.create({
  header: { gap: 2, marginTop: SPACING.xxl },
  emptyState: { paddingVertical: SPACING.lg },
});
