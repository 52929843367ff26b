import type { TimeConstraint, TripQuery } from '@pylon/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { OutageStatusNotice } from '@/components/stations/OutageStatusNotice';
import { StatusPill } from '@/components/ui/StatusPill';
import { SPACING } from '@/constants/theme';
import type { DataStatus } from '@/services/api/data-status';
import { formatDayAndTime } from '@/utils/format-time';

interface QuerySummaryProps {
  query: TripQuery;
  isStepFree: boolean;
  outageStatus: DataStatus;
  currentTime: number;
}

function formatTimeConstraint(constraint: TimeConstraint | undefined, currentTime: number): string {
  if (!constraint) return 'Leave now';
  return `${constraint.kind === 'departAt' ? 'Depart' : 'Arrive by'} ${formatDayAndTime(constraint.time, currentTime)}`;
}

export function QuerySummary({ query, isStepFree, outageStatus, currentTime }: QuerySummaryProps): ReactElement {
  return (
    <View style={styles.row}>
      <StatusPill icon="time-outline" label={formatTimeConstraint(query.timeConstraint, currentTime)} />
      {isStepFree && <StatusPill icon="accessibility" label="Step-free" />}
      {query.avoidOutages && <StatusPill icon="elevator" label="Avoiding outages" />}
      <OutageStatusNotice status={outageStatus} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
