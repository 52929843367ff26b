import { getElement, groupBy } from '@pylon/core';
import type { GtfsTrip } from './gtfs-dataset';
import { getIsoWeekday } from './service-day';
import type { ServicePlan } from './trip-patterns';

const HOUR_SECONDS = 3600;
const FRIDAY = 5;

/** The hours of WMATA's Rush+ service: 06:30–09:00 and 15:30–18:00, each end exclusive. */
const PEAK_PERIODS = [
  { startSeconds: 6.5 * HOUR_SECONDS, endSeconds: 9 * HOUR_SECONDS },
  { startSeconds: 15.5 * HOUR_SECONDS, endSeconds: 18 * HOUR_SECONDS },
];

/** A single peak trip between two stations is a train entering or leaving service. */
const MIN_DAILY_TRIP_COUNT = 2;

/**
 * Marks the trips of each route (line, first stop, last stop) that a weekday runs repeatedly and only in the peaks.
 * WMATA ended the Rush+ brand in 2017, and no feed flags the peak-only trains that replaced it.
 */
export function markRushHourPlusTrips({ patterns, trips, serviceIdsByDate }: ServicePlan): GtfsTrip[] {
  const routeKeys = patterns.map(({ lineId, stationIds }) => [lineId, stationIds[0], stationIds.at(-1)].join());
  const peakOnlyTrips = new Set(
    listWeekdayServiceSets(serviceIdsByDate).flatMap(serviceIds => {
      const dayTrips = trips.filter(trip => serviceIds.includes(trip.serviceId));
      const tripsByRoute = groupBy(dayTrips, trip => getElement(routeKeys, trip.patternIndex));
      return [...tripsByRoute.values()].filter(isPeakOnlyRoute).flat();
    })
  );
  return trips.map(trip => ({ isRushHourPlus: peakOnlyTrips.has(trip), ...trip }));
}

/** Lists each distinct combination of services that runs on a weekday. */
function listWeekdayServiceSets(serviceIdsByDate: ServicePlan['serviceIdsByDate']): string[][] {
  const weekdayEntries = Object.entries(serviceIdsByDate).filter(([date]) => getIsoWeekday(date) <= FRIDAY);
  return [...new Map(weekdayEntries.map(([, serviceIds]) => [serviceIds.join(), serviceIds])).values()];
}

function isPeakOnlyRoute(routeTrips: ServicePlan['trips']): boolean {
  return routeTrips.length >= MIN_DAILY_TRIP_COUNT && routeTrips.every(trip => isInPeak(trip.startSeconds));
}

function isInPeak(seconds: number): boolean {
  return PEAK_PERIODS.some(period => period.startSeconds <= seconds && seconds < period.endSeconds);
}
