import { getElement, getStationName, type TripProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useNetwork } from '@/hooks/useStaticData';
import { formatLineNames } from '@/utils/format-lines';

interface TrainNoticeProps {
  progress: TripProgress;
}

/** Warns that the rider's train is the last one, that a leg has no train left, or that none has been found yet. */
export function TrainNotice({ progress }: TrainNoticeProps): ReactElement | null {
  const network = useNetwork();
  const { lastTrainWarning } = progress;

  if (lastTrainWarning?.kind === 'noConnection') {
    const { lineId, fromStationId } = lastTrainWarning.missedLeg;
    return (
      <NoticeBanner
        tone="critical"
        icon="moon"
        title={`No connection at ${getStationName(network, fromStationId)}`}
        message={`It will be too late for the last ${formatLineNames(network, [lineId])} train. Plan another way from there.`}
      />
    );
  }
  if (lastTrainWarning) {
    return (
      <NoticeBanner
        tone="warning"
        icon="moon"
        title="Last train for this trip"
        message="No later train gets you there tonight."
      />
    );
  }
  if (getElement(progress.legs, progress.currentLegIndex).departure) return null;
  return (
    <NoticeBanner
      tone="neutral"
      icon="search"
      title="Looking for your train"
      message="Pylon will follow the next one as soon as it appears."
    />
  );
}
