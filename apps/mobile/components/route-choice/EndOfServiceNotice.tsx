import { formatClockTime, getStationName, type EndOfService } from '@pylon/core';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useNetwork } from '@/hooks/useStaticData';

interface EndOfServiceNoticeProps {
  endOfService: EndOfService;
  /** The departure that the route's card shows. */
  departureTime: number | undefined;
}

function formatTitle(lastDepartureTime: number | null, departureTime: number | undefined): string {
  if (lastDepartureTime === null) return 'Too late to connect tonight';
  if (lastDepartureTime === departureTime) return 'This is the last train for this route';
  return `Last train for this route: ${formatClockTime(lastDepartureTime)}`;
}

export function EndOfServiceNotice({
  endOfService: { lastDepartureTime, missedConnection },
  departureTime,
}: EndOfServiceNoticeProps): ReactElement {
  const network = useNetwork();
  const message = missedConnection
    ? `The ${formatClockTime(missedConnection.departureTime)} train misses the last connection at ` +
      `${getStationName(network, missedConnection.missedLeg.fromStationId)}.`
    : undefined;
  return (
    <NoticeBanner
      tone={lastDepartureTime === null ? 'critical' : 'warning'}
      icon="moon"
      title={formatTitle(lastDepartureTime, departureTime)}
      message={message}
    />
  );
}
