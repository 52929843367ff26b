import { getElement, SECOND_MS } from '@pylon/core';
import type { FeedResponse, TrainReport } from '../feeds/operator-feed';
import { locateTrain, type RailNetwork } from './locate-train';
import { findRangesBetween } from './movement';
import type { TrackedTrain } from './tracking-state';

export function trackTrains(
  network: RailNetwork,
  trains: TrackedTrain[],
  response: FeedResponse<TrainReport>
): TrackedTrain[] {
  const trainsByOperatorId = new Map(trains.map(train => [train.operatorTrainId, train]));
  return response.rows.flatMap(report => {
    const previous = trainsByOperatorId.get(report.operatorTrainId);
    const location = locateTrain(network, report, report.direction, previous);
    if (!location) return previous ? { ...previous, observationTime: response.fetchTime } : [];
    const run = previous?.direction === location.direction ? previous : undefined;
    const ranges = run && findRangesBetween(network.layout, run, location);
    const lastRange = ranges?.find(range => range.segment.toStationId === getElement(location.stationIds, 0));
    const isInService = report.serviceType === 'normal' || report.serviceType === 'special';
    return {
      ...location,
      trainId: run?.trainId ?? `${report.operatorTrainId}-${Math.floor(response.fetchTime / SECOND_MS).toString(36)}`,
      operatorTrainId: report.operatorTrainId,
      trainNumber: report.trainNumber,
      carCount: report.carCount,
      isRushHourPlus: report.isRushHourPlus,
      isInService,
      hasBeenInService: isInService,
      previousStationId: lastRange?.segment.fromStationId ?? run?.previousStationId ?? null,
      stationArrivalTime: null,
      circuitEntryTime: response.fetchTime - report.secondsAtLocation * SECOND_MS,
      observationTime: response.fetchTime,
    };
  });
}
