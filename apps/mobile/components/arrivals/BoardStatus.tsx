import type { Arrival, ArrivalBoard } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DataStatusPill } from '@/components/data/DataStatusPill';
import { SPACING } from '@/constants/theme';
import { useCurrentTime } from '@/hooks/useClock';
import type { DataStatus } from '@/services/api/data-status';
import { isServicePaused } from './board-state';

interface BoardStatusProps {
  board: ArrivalBoard;
  status: DataStatus;
  /** The timetable's next train if the board is empty. */
  firstTrain: Arrival | undefined;
}

/** The data status above a board. It is hidden outside service hours, when an empty feed is not a failure. */
export function BoardStatus({ board, status, firstTrain }: BoardStatusProps): ReactElement | null {
  const currentTime = useCurrentTime();
  if (isServicePaused(firstTrain, currentTime)) return null;
  // "Live" would seem to describe the scheduled rows.
  if (status.kind === 'live' && board.live.length === 0) return null;
  return (
    <View style={styles.container}>
      <DataStatusPill status={status} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingTop: SPACING.md },
});
