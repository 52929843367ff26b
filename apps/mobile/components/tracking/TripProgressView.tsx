import type { SessionCorrection, TripProgress } from '@pylon/core';
import type { ReactElement } from 'react';
import { DelayAheadBanner } from '@/components/trip/DelayAheadBanner';
import { TripAlertBanner } from '@/components/trip/TripAlertBanner';
import { NoticeBanner } from '@/components/ui/NoticeBanner';
import { useNetwork } from '@/hooks/useStaticData';
import { formatTripHeadline } from '@/utils/format-progress';
import { ArrivalEstimate } from './ArrivalEstimate';
import { LegList } from './LegList';
import { NextStopSummary } from './NextStopSummary';
import { PermissionBanner } from './PermissionBanner';
import { TrainNotice } from './TrainNotice';

interface TripProgressViewProps {
  progress: TripProgress;
  /** Whether the departure is too distant for live data to apply to it. */
  isLaterTrip: boolean;
  onCorrect: (correction: SessionCorrection) => void;
  onOpenSettings: () => void;
}

/** Trip Tracker's content while the session is active. */
export function TripProgressView({
  progress,
  isLaterTrip,
  onCorrect,
  onOpenSettings,
}: TripProgressViewProps): ReactElement {
  const network = useNetwork();

  return (
    <>
      {progress.state === 'lost' ? (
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
      {isLaterTrip ? (
        // Neither platform lets a closed app begin live tracking at a set time.
        <NoticeBanner
          tone="neutral"
          icon="time"
          title="Open Pylon before you leave"
          message="Until then, times and reminders follow the timetable."
        />
      ) : (
        <DelayAheadBanner legs={progress.remainingLegs} />
      )}
      <TripAlertBanner legs={progress.remainingLegs} collapsedLineCount={1} />
      <PermissionBanner onOpenSettings={onOpenSettings} />
      <LegList progress={progress} onCorrect={onCorrect} />
    </>
  );
}
