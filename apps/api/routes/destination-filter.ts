import {
  filterTowardDestination,
  getElement,
  mergeArrivals,
  planTrip,
  type Arrival,
  type Planner,
  type RouteRequest,
} from '@pylon/core';

/** Keeps the trains that reach the destination, which are `isDirect`, or the first transfer of a planned route. */
export function filterByPlannedRoutes(
  planner: Planner,
  arrivals: Arrival[],
  request: RouteRequest,
  currentTime: number
): Arrival[] {
  const { destinationId } = request;
  const legEndIds = planTrip(planner, request, currentTime).routes.map(route => getElement(route.legs, 0).toStationId);
  const targets = [destinationId, ...legEndIds].map(toStationId => ({ toStationId, destinationId }));

  // A train that serves several routes is listed once.
  const qualifyingArrivals = arrivals.flatMap(arrival =>
    targets.flatMap(target => filterTowardDestination(planner.network, [arrival], target)).slice(0, 1)
  );
  return mergeArrivals(
    qualifyingArrivals.filter(arrival => arrival.kind === 'live'),
    qualifyingArrivals.filter(arrival => arrival.kind === 'scheduled')
  );
}
