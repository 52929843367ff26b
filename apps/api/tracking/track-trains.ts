import { groupBy, MINUTE_MS, SECOND_MS } from '@pylon/core';
import type { FeedResponse, TrainReport } from '../feeds/operator-feed';
import { locateTrain, type TrackingContext } from './locate-train';
import { countCircuitsMoved } from './movement';
import type { TrackedTrain } from './tracking-state';
import { hasFinishedRun } from './train-status';
import { isPlausibleMove, startRun, updateTrain, type Sighting } from './update-train';

/** The feed loses trains for a poll or two on some stretches of track. */
export const MAX_SIGHTING_GAP_MS = 150 * SECOND_MS;

/** After a longer outage of the feed, a known `TrainId` may belong to another run. */
const MAX_OUTAGE_MS = 15 * MINUTE_MS;

const MAX_DUPLICATE_CIRCUIT_COUNT = 4;

/** Applies one positions response to the trains known before it. */
export function trackTrains(
  context: TrackingContext,
  previousTrains: TrackedTrain[],
  response: FeedResponse<TrainReport>
): TrackedTrain[] {
  const { rows, fetchTime } = response;
  const knownTrains = previousTrains.filter(train => fetchTime - train.observationTime <= MAX_OUTAGE_MS);
  const knownIds = new Set(knownTrains.map(train => train.operatorTrainId));
  const sightingsById = new Map(rows.map(report => [report.operatorTrainId, { ...report, time: fetchTime }]));
  const newSightings = new Set([...sightingsById.values()].filter(sighting => !knownIds.has(sighting.operatorTrainId)));

  const trains = knownTrains.flatMap(train => {
    const sighting = sightingsById.get(train.operatorTrainId) ?? findRenamedSighting(context, train, newSightings);
    if (!sighting) return isBrieflyMissing(train, fetchTime) ? train : [];
    newSightings.delete(sighting);
    return updateTrain(context, train, sighting) ?? [];
  });
  const newTrains = [...newSightings].flatMap(sighting => {
    const train = startRun(context, sighting);
    return train && !isSpurious(train, sighting) ? train : [];
  });
  return [...trains, ...removeDuplicates(context, trains, newTrains)];
}

function isBrieflyMissing(train: TrackedTrain, time: number): boolean {
  return !hasFinishedRun(train) && time - train.observationTime <= MAX_SIGHTING_GAP_MS;
}

/** A new train on the opposite track that heads away from its destination has the wrong direction, if it exists. */
function isSpurious(train: TrackedTrain, { destinationStationId }: Sighting): boolean {
  const isHeadingAway = destinationStationId !== null && !train.stationIds.includes(destinationStationId, 1);
  return train.isOnOppositeTrack && train.circuitIndex > 0 && isHeadingAway;
}

/** Finds `train` under a new `TrainId`. Its number alone is not enough, since distinct trains share numbers. */
function findRenamedSighting(
  context: TrackingContext,
  train: TrackedTrain,
  sightings: Set<Sighting>
): Sighting | undefined {
  return [...sightings].find(sighting => {
    const location = sighting.trainNumber === train.trainNumber && locateTrain(context, sighting, train);
    return location && isPlausibleMove(context, train, location, sighting.time);
  });
}

/** Removes each of `newTrains` that is a second `TrainId` of a train listed before it. */
function removeDuplicates(
  { layout }: TrackingContext,
  trains: TrackedTrain[],
  newTrains: TrackedTrain[]
): TrackedTrain[] {
  const trainsByNumber = groupBy([...trains, ...newTrains], train => train.trainNumber);
  return newTrains.filter(newTrain => {
    const firstNearbyTrain = trainsByNumber
      .get(newTrain.trainNumber)
      ?.find(train => Math.abs(countCircuitsMoved(layout, train, newTrain)) <= MAX_DUPLICATE_CIRCUIT_COUNT);
    return firstNearbyTrain === newTrain;
  });
}
