import type { Arrival } from '@pylon/core';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/ui/EmptyState';
import { SkeletonRows } from '@/components/ui/SkeletonRows';
import { useCurrentTime } from '@/hooks/useClock';
import type { DataStatus } from '@/services/api/data-status';
import { formatFirstTrain } from '@/utils/format-time';
import { isServicePaused } from './board-state';

interface EmptyBoardProps {
  status: DataStatus;
  /** The timetable's next train, if it has one. */
  firstTrain: Arrival | undefined;
  onRetry: () => Promise<unknown>;
}

/** Explains a board without trains: service has stopped, the data is missing, or no train is on its way. */
export function EmptyBoard({ status, firstTrain, onRetry }: EmptyBoardProps): ReactElement {
  const currentTime = useCurrentTime();
  if (isServicePaused(firstTrain, currentTime)) {
    const message = formatFirstTrain(firstTrain.arrivalTime, currentTime);
    return <EmptyState icon="moon-outline" title="No service at this hour" message={message} />;
  }
  if (status.kind === 'loading' || status.kind === 'stale') return <SkeletonRows rowCount={3} />;
  if (status.kind === 'live') {
    return (
      <EmptyState
        icon="subway-outline"
        title="No trains on the way"
        message="A train appears here as soon as it sets out."
      />
    );
  }
  return (
    <EmptyState
      icon="cloud-offline-outline"
      title="Couldn’t load trains"
      message={status.kind === 'offline' ? 'Trains appear as soon as you’re back online.' : 'Try again in a moment.'}
      action={{ label: 'Retry', onPress: () => void onRetry() }}
    />
  );
}
