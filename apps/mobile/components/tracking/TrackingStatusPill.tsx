import { getElement, type TripProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { DataStatusPill } from '@/components/data/DataStatusPill';
import { StatusPill } from '@/components/ui/StatusPill';
import { useDeviceStatus, useSession } from '@/hooks/useStores';
import { getRequestFailure } from '@/services/api/data-status';

interface TrackingStatusPillProps {
  progress: TripProgress;
}

/** Says whether the trip's times are live, from the timetable or outdated. */
export function TrackingStatusPill({ progress }: TrackingStatusPillProps): ReactElement | null {
  const { pendingAction, requestError } = useSession();
  const { isOnline } = useDeviceStatus();
  const { departure } = getElement(progress.legs, progress.currentLegIndex);
  const observationTime = departure?.kind === 'live' ? progress.updateTime : null;

  if (pendingAction) return <DataStatusPill status={{ kind: 'loading', observationTime }} />;
  if (requestError)
    return <DataStatusPill status={{ ...getRequestFailure(requestError, isOnline), observationTime }} />;
  if (!departure) return null;
  if (departure.kind === 'scheduled') return <StatusPill label="Scheduled" icon="calendar-outline" />;
  return <DataStatusPill status={{ kind: progress.isStale ? 'stale' : 'live', observationTime }} />;
}
