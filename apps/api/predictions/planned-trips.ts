import { getElement, HOUR_MS, MINUTE_MS, SECOND_MS, type TripPattern } from '@pylon/core';
import type { GtfsDataset } from '../gtfs/gtfs-dataset';
import { addDays, getServiceDate, getServiceDayStartTime } from '../gtfs/service-day';

/** After a longer break, a block continues with a train from a yard. */
const MAX_LAYOVER_MS = 45 * MINUTE_MS;

/** A timetable trip on one date. */
export interface PlannedTrip extends TripPattern {
  scheduledTripId: string;
  isRushHourPlus: boolean;
  startTime: number;
  endTime: number;
  /** When the trip's train is due in from its previous trip, or null if it comes from a yard. */
  inboundArrivalTime: number | null;
}

/** The returned function lists the trips that run within an hour of a time, in order of departure. */
export function createTripLister(gtfs: GtfsDataset): (time: number) => PlannedTrip[] {
  let cachedDate: string | undefined;
  let trips: PlannedTrip[] = [];
  return time => {
    const date = getServiceDate(time);
    if (date !== cachedDate) {
      cachedDate = date;
      trips = [addDays(date, -1), date, addDays(date, 1)]
        .flatMap(serviceDate => listDayTrips(gtfs, serviceDate))
        .sort((first, second) => first.startTime - second.startTime);
    }
    return trips.filter(trip => trip.startTime < time + HOUR_MS && trip.endTime > time - HOUR_MS);
  };
}

function listDayTrips(gtfs: GtfsDataset, date: string): PlannedTrip[] {
  const serviceIds = new Set(gtfs.serviceIdsByDate[date]);
  const dayStartTime = getServiceDayStartTime(date);
  const lastTripsByBlockId = new Map<string | null, PlannedTrip>();
  return gtfs.trips
    .filter(trip => serviceIds.has(trip.serviceId))
    .sort((first, second) => first.startSeconds - second.startSeconds)
    .map(({ scheduledTripId, blockId, isRushHourPlus, patternIndex, startSeconds }) => {
      const { lineId, direction, stationIds, arrivalOffsets, departureOffsets } = getElement(
        gtfs.patterns,
        patternIndex
      );
      const startTime = dayStartTime + startSeconds * SECOND_MS;
      const endTime = startTime + getElement(departureOffsets, -1) * SECOND_MS;
      const inboundArrivalTime = findInboundArrivalTime(
        lastTripsByBlockId.get(blockId),
        getElement(stationIds, 0),
        startTime
      );
      const trip = {
        scheduledTripId,
        lineId,
        direction,
        isRushHourPlus,
        stationIds,
        arrivalOffsets,
        departureOffsets,
        startTime,
        endTime,
        inboundArrivalTime,
      };
      if (blockId !== null) lastTripsByBlockId.set(blockId, trip);
      return trip;
    });
}

function findInboundArrivalTime(
  previousTrip: PlannedTrip | undefined,
  stationId: string,
  startTime: number
): number | null {
  if (previousTrip?.stationIds.at(-1) !== stationId) return null;
  return startTime - previousTrip.endTime <= MAX_LAYOVER_MS ? previousTrip.endTime : null;
}
