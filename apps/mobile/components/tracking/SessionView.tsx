import { getTripProgress, needsLiveData, type SessionCorrection, type TrackingSession } from '@pylon/core';
import type { ReactElement } from 'react';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useRiderContext } from '@/hooks/useRiderContext';
import { formatTripHeadline } from '@/utils/format-progress';
import { ArrivalSummary } from './ArrivalSummary';
import { RebookingOffer } from './RebookingOffer';
import { TripProgressView } from './TripProgressView';

interface SessionViewProps {
  session: TrackingSession;
  onCorrect: (correction: SessionCorrection) => void;
  onChooseTrain: () => void;
  onOpenSettings: () => void;
}

/** Shows the view for the session's state, and announces each new stop and state to screen readers. */
export function SessionView({ session, onCorrect, onChooseTrain, onOpenSettings }: SessionViewProps): ReactElement {
  const context = useRiderContext();
  const progress = getTripProgress(session, context);
  const headline = formatTripHeadline(context.network, progress);
  useAnnouncement(headline);

  if (session.state === 'arrived') return <ArrivalSummary progress={progress} />;
  if (!session.interruption) {
    return (
      <TripProgressView
        progress={progress}
        isLaterTrip={!needsLiveData(session, context.currentTime)}
        onCorrect={onCorrect}
        onOpenSettings={onOpenSettings}
      />
    );
  }
  return (
    <RebookingOffer
      session={session}
      headline={headline}
      stationId={session.interruption.stationId}
      onRebook={() => onCorrect({ kind: 'rebook' })}
      onChooseTrain={onChooseTrain}
    />
  );
}
