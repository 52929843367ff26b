import type { ReactElement } from 'react';
import { StatusPill } from '@/components/ui/StatusPill';
import { useClockValue } from '@/hooks/useClock';
import type { DataStatus } from '@/services/api/data-status';
import { formatAge } from '@/utils/format-time';

interface OutageStatusNoticeProps {
  status: DataStatus;
}

/** Appears while the outage list is missing or outdated, so that a station without a badge never reads as clear. */
export function OutageStatusNotice({ status }: OutageStatusNoticeProps): ReactElement | null {
  const { kind, observationTime } = status;
  const label = useClockValue(currentTime =>
    observationTime === null
      ? 'Elevator and escalator status unknown'
      : `Outages last checked ${formatAge(currentTime - observationTime)}`
  );
  if (kind === 'live') return null;
  if (kind === 'loading') return <StatusPill label="Checking for outages" icon="elevator" />;
  return <StatusPill label={label} tone="warning" icon="elevator" />;
}
