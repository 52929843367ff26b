import { getServiceStatus } from '@pylon/core';
import type { ReactElement } from 'react';
import { DataStatusPill } from '@/components/data/DataStatusPill';
import { useRiderContext } from '@/hooks/useRiderContext';
import type { DataStatus } from '@/services/api/data-status';

interface FavoritesStatusProps {
  status: DataStatus;
  originIds: string[];
}

/** Appears only while trains are running and the countdowns are not live. */
export function FavoritesStatus({ status, originIds }: FavoritesStatusProps): ReactElement | null {
  const { schedule, currentTime } = useRiderContext();
  if (status.kind === 'live' || status.kind === 'loading') return null;
  if (getServiceStatus(schedule, originIds, currentTime).kind === 'noService') return null;
  return <DataStatusPill status={status} />;
}
