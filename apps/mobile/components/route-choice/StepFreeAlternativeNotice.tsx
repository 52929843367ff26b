import { getStationName, type Network, type StepFreeAlternative, type TripQuery } from '@pylon/core';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { formatCount } from '@/utils/format-text';

interface StepFreeAlternativeNoticeProps {
  network: Network;
  alternative: StepFreeAlternative;
  onChangeQuery: (changes: Partial<TripQuery>) => void;
}

export function StepFreeAlternativeNotice({
  network,
  alternative: { replacedRole, stationId, stopCount },
  onChangeQuery,
}: StepFreeAlternativeNoticeProps): ReactElement {
  const isOrigin = replacedRole === 'origin';
  const name = getStationName(network, stationId);
  return (
    <NoticeBanner
      tone="neutral"
      icon="accessibility"
      title="Step-free alternative"
      message={`${name}, ${formatCount(stopCount, 'stop')} ${isOrigin ? 'later' : 'earlier'}, has no elevator outage.`}
      action={{
        label: `${isOrigin ? 'Start' : 'Get off'} at ${name}`,
        onPress: () => onChangeQuery(isOrigin ? { originId: stationId } : { destinationId: stationId }),
      }}
    />
  );
}
