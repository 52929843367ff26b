import { formatClockTime, getStationName, getTripProgress, type RiderContext, type TrackingSession } from '@pylon/core';
import { formatStopHeadline, hasArrivalEstimate } from '@/utils/format-progress';
import type { OngoingNotification } from './foreground-service';

export const STARTING_NOTIFICATION: OngoingNotification = {
  title: 'Finding your train',
  body: 'Your trip is starting',
};

export function buildOngoingNotification(session: TrackingSession, context: RiderContext): OngoingNotification {
  const progress = getTripProgress(session, context);
  const destinationName = getStationName(context.network, session.trip.destinationId);
  const arrivalText = `${progress.isStale ? 'around' : 'at'} ${formatClockTime(progress.arrivalTime)}`;
  return {
    title: formatStopHeadline(context.network, progress),
    body: hasArrivalEstimate(progress) ? `${destinationName} ${arrivalText}` : `No train to ${destinationName} found`,
  };
}
