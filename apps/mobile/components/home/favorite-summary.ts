import {
  findFirstTripTrain,
  findNextTrain,
  formatClockTime,
  type Arrival,
  type ArrivalsResponse,
  type Leg,
  type RiderContext,
  type ServiceChange,
  type Trip,
} from '@pylon/core';
import { isServicePaused } from '@/components/arrivals/board-state';
import { describeLastTrain } from '@/components/arrivals/last-train-note';
import type { RowNote } from '@/components/ui/row-note';
import { formatFirstTrain } from '@/utils/format-time';

export interface FavoriteSummary {
  /** The legs that run today. */
  legs: Leg[];
  nextTrain: Arrival | undefined;
  /** The most important thing to know besides the countdown. */
  note: RowNote | undefined;
}

function describeNextTrain(legs: Leg[], nextTrain: Arrival | undefined, context: RiderContext): RowNote | undefined {
  if (nextTrain?.kind === 'scheduled') {
    return { text: `Scheduled ${formatClockTime(nextTrain.arrivalTime)}`, tone: 'neutral' };
  }
  const firstTrain = nextTrain ? undefined : findFirstTripTrain(legs, context);
  if (!isServicePaused(firstTrain, context.currentTime)) return undefined;
  const firstTrainText = formatFirstTrain(firstTrain.arrivalTime, context.currentTime);
  return { text: `No service at this hour\n${firstTrainText}`, tone: 'neutral' };
}

export function summarizeFavorite(
  favorite: Trip,
  serviceChange: ServiceChange | undefined,
  response: ArrivalsResponse | undefined,
  context: RiderContext
): FavoriteSummary {
  if (serviceChange?.replannedTrip === null) {
    return { legs: favorite.legs, nextTrain: undefined, note: { text: 'No rail route today', tone: 'critical' } };
  }
  const { legs } = serviceChange?.replannedTrip ?? favorite;
  const nextTrain = findNextTrain(legs, response, context);
  const lastTrainNote = nextTrain && describeLastTrain(legs, nextTrain, context);
  const changeNote: RowNote | undefined = serviceChange && { text: 'Different route today', tone: 'warning' };
  return { legs, nextTrain, note: lastTrainNote ?? changeNote ?? describeNextTrain(legs, nextTrain, context) };
}
