import { getElement, MINUTE_MS, type SessionCorrection, type TripProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { DelayAheadBanner } from '@/components/trip/DelayAheadBanner';
import { TripAlertBanner } from '@/components/trip/TripAlertBanner';
import { Divider } from '@/components/ui/Divider';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useCurrentTime } from '@/hooks/useClock';
import { useNetwork } from '@/hooks/useStaticData';
import { formatTripHeadline } from '@/utils/format-progress';
import { ArrivalEstimate } from './ArrivalEstimate';
import { CorrectionButtons } from './CorrectionButtons';
import { LaterTripNotice } from './LaterTripNotice';
import { LegList } from './LegList';
import { NextStopSummary } from './NextStopSummary';
import { PermissionBanner } from './PermissionBanner';
import { TrainNotice } from './TrainNotice';

/** A rider notices a wrong train soon after its departure. Later, the corrections move below the stops. */
const CORRECTION_PERIOD_MS = 5 * MINUTE_MS;

interface TripProgressViewProps {
  progress: TripProgress;
  onCorrect: (correction: SessionCorrection) => void;
  onChooseTrain: () => void;
  onOpenSettings: () => void;
}

/** Trip Tracker's content while the session is active. */
export function TripProgressView(props: TripProgressViewProps): ReactElement {
  const { progress, onCorrect, onChooseTrain, onOpenSettings } = props;
  const network = useNetwork();
  const currentTime = useCurrentTime();
  const leg = getElement(progress.legs, progress.currentLegIndex);
  const isLost = progress.state === 'lost';
  const isCorrectionLikely =
    isLost || progress.phase !== 'onboard' || currentTime < leg.departureTime + CORRECTION_PERIOD_MS;
  const corrections = (
    <CorrectionButtons
      onMissTrain={leg.departure ? () => onCorrect({ kind: 'missedTrain' }) : undefined}
      onChooseTrain={onChooseTrain}
    />
  );

  return (
    <>
      {isLost ? (
        <NoticeBanner
          tone="warning"
          icon="help-circle"
          title={formatTripHeadline(network, progress)}
          message="The stops and times below are estimates, so check the station names. Tracking resumes as soon as your train is seen again."
        />
      ) : (
        <NextStopSummary progress={progress} />
      )}
      <ArrivalEstimate progress={progress} />
      <TrainNotice progress={progress} />
      <LaterTripNotice />
      <DelayAheadBanner legs={progress.remainingLegs} />
      <TripAlertBanner legs={progress.remainingLegs} />
      <PermissionBanner onOpenSettings={onOpenSettings} />
      {isCorrectionLikely ? corrections : <Divider />}
      <LegList progress={progress} onCorrect={onCorrect} />
      {!isCorrectionLikely && corrections}
    </>
  );
}
