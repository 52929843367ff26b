import { getStationName, type Network, type ServiceChange } from '@pylon/core';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { formatList } from '@/utils/format-text';

interface ServiceChangeNoticeProps {
  network: Network;
  serviceChange: ServiceChange;
}

export function ServiceChangeNotice({ network, serviceChange }: ServiceChangeNoticeProps): ReactElement {
  const { suspendedLeg, replannedTrip } = serviceChange;
  const fromName = getStationName(network, suspendedLeg.fromStationId);
  const toName = getStationName(network, suspendedLeg.toStationId);
  const reason = `No train runs all the way from ${fromName} to ${toName} for the rest of the day.`;
  if (!replannedTrip) return <NoticeBanner tone="critical" title="No rail route today" message={reason} />;

  const transferNames = replannedTrip.legs.slice(1).map(leg => getStationName(network, leg.fromStationId));
  const advice =
    transferNames.length === 0 ? 'Take a direct train instead.' : `Change at ${formatList(transferNames)}.`;
  return <NoticeBanner tone="warning" icon="shuffle" title="Different route today" message={`${reason} ${advice}`} />;
}
