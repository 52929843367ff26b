import { getStationName, type StepFreeAlternative, type TripQuery } from '@pylon/core';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useNetwork } from '@/hooks/useStaticData';
import { formatCount } from '@/utils/format-text';

interface StepFreeAlternativeNoticeProps {
  alternative: StepFreeAlternative;
  onChangeQuery: (changes: Partial<TripQuery>) => void;
}

export function StepFreeAlternativeNotice({
  alternative: { replacedRole, stationId, stopCount },
  onChangeQuery,
}: StepFreeAlternativeNoticeProps): ReactElement {
  const network = useNetwork();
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
