import { getStationName, type ServiceChange } from '@pylon/core';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useNetwork } from '@/hooks/useStaticData';
import { formatList } from '@/utils/format-text';

interface ServiceChangeNoticeProps {
  serviceChange: ServiceChange;
}

export function ServiceChangeNotice({ serviceChange }: ServiceChangeNoticeProps): ReactElement {
  const network = useNetwork();
  const { suspendedLeg, replannedTrip } = serviceChange;
  const fromName = getStationName(network, suspendedLeg.fromStationId);
  const toName = getStationName(network, suspendedLeg.toStationId);
  const reasonText = `No train runs all the way from ${fromName} to ${toName} for the rest of the day.`;
  if (!replannedTrip) return <NoticeBanner tone="critical" title="No rail route today" message={reasonText} />;

  const transferNames = replannedTrip.legs.slice(1).map(leg => getStationName(network, leg.fromStationId));
  const routeText =
    transferNames.length === 0 ? 'Take a direct train instead.' : `Change at ${formatList(transferNames)}.`;
  return (
    <NoticeBanner tone="warning" icon="shuffle" title="Different route today" message={`${reasonText} ${routeText}`} />
  );
}
