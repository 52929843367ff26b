import { formatIsoTime, getElement, groupBy, type Timetable, type TripGroup } from '@pylon/core';
import type { GtfsDataset, GtfsTrip } from './gtfs-dataset';
import { addDays, getServiceDate, getServiceDayStartTime, listDates } from './service-day';

/** A phone that has been offline for a week still has that day's trains. */
const FUTURE_DAY_COUNT = 7;

/** Builds the timetable of the valid dates from yesterday, whose trips run past midnight, to a week ahead. */
export function buildTimetable(gtfs: GtfsDataset, currentTime: number): Timetable {
  const today = getServiceDate(currentTime);
  const serviceDays = listDates(addDays(today, -1), addDays(today, FUTURE_DAY_COUNT)).flatMap(date => {
    const serviceIds = gtfs.serviceIdsByDate[date];
    return serviceIds ? [{ date, startsAt: formatIsoTime(getServiceDayStartTime(date)), serviceIds }] : [];
  });

  const usedServiceIds = new Set(serviceDays.flatMap(day => day.serviceIds));
  const trips = gtfs.trips.filter(trip => usedServiceIds.has(trip.serviceId));
  const usedPatternIndexes = [...new Set(trips.map(trip => trip.patternIndex))];
  return {
    patterns: usedPatternIndexes.map(index => getElement(gtfs.patterns, index)),
    services: [...groupBy(trips, trip => trip.serviceId)].map(([id, serviceTrips]) => ({
      id,
      tripGroups: buildTripGroups(serviceTrips, usedPatternIndexes),
    })),
    serviceDays,
    transfers: gtfs.transfers,
  };
}

function buildTripGroups(trips: GtfsTrip[], usedPatternIndexes: number[]): TripGroup[] {
  const groups = groupBy(trips, trip => `${trip.patternIndex} ${trip.isRushHourPlus}`);
  return [...groups.values()].map(groupTrips => {
    const sortedTrips = groupTrips.toSorted((first, second) => first.startSeconds - second.startSeconds);
    const { patternIndex, isRushHourPlus } = getElement(sortedTrips, 0);
    return {
      patternIndex: usedPatternIndexes.indexOf(patternIndex),
      isRushHourPlus,
      startSeconds: sortedTrips.map(trip => trip.startSeconds),
      tripIds: sortedTrips.map(trip => trip.scheduledTripId),
    };
  });
}
