import { isStepFreeOutage, type Outage } from '@pylon/core';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { StatusPill } from '@/components/ui/StatusPill';
import { useCurrentTime } from '@/hooks/useClock';
import type { DataStatus } from '@/services/api/data-status';
import { formatCount } from '@/utils/format-text';
import { formatDay, formatDayAndTime } from '@/utils/format-time';
import { OutageStatusNotice } from './OutageStatusNotice';

const OUTAGE_TITLES: Record<Outage['unitType'], string> = {
  elevator: 'Elevator out of service',
  escalator: 'Escalator out of service',
};

interface StationOutagesProps {
  /** The outages of one station. */
  outages: Outage[];
  status: DataStatus;
}

/** An estimate that has passed says nothing about when the unit will return. */
function formatReturnDay({ estimatedReturn }: Outage, currentTime: number): string {
  const returnTime = estimatedReturn === null ? null : Date.parse(estimatedReturn);
  return returnTime !== null && returnTime > currentTime ? formatDay(returnTime, currentTime) : 'Unknown';
}

function formatOutageDetails(outage: Outage, currentTime: number): string {
  return [
    outage.location,
    `Out since: ${formatDayAndTime(Date.parse(outage.since), currentTime)}`,
    `Expected back: ${formatReturnDay(outage, currentTime)}`,
  ].join('\n');
}

/** Shows one outage, a station elevator if any is out, and the others on request, so that the trains stay in view. */
export function StationOutages({ outages, status }: StationOutagesProps): ReactElement {
  const currentTime = useCurrentTime();
  const [isExpanded, setIsExpanded] = useState(false);
  const sortedOutages = [...outages.filter(isStepFreeOutage), ...outages.filter(outage => !isStepFreeOutage(outage))];
  return (
    <>
      <OutageStatusNotice status={status} />
      {status.kind === 'live' && outages.length === 0 && <StatusPill label="No outages reported" icon="elevator" />}
      {sortedOutages.slice(0, isExpanded ? undefined : 1).map(outage => (
        <NoticeBanner
          key={outage.id}
          tone="warning"
          icon={outage.unitType}
          title={OUTAGE_TITLES[outage.unitType]}
          message={formatOutageDetails(outage, currentTime)}
        />
      ))}
      {outages.length > 1 && (
        <Button
          variant="text"
          label={isExpanded ? 'Show fewer' : `Show ${formatCount(outages.length - 1, 'more outage')}`}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </>
  );
}
