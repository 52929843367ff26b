import { getStationName, type Network, type Trip } from '@pylon/core';

type TripEndpoints = Pick<Trip, 'originId' | 'destinationId'>;

/** The data model allows a trip without a name, although the app saves none. */
export function getFavoriteName(favorite: Trip): string {
  return favorite.name ?? 'Saved trip';
}

/** Formats the endpoints of `trip` as "Vienna → Union Station". */
export function formatTripEndpoints(network: Network, trip: TripEndpoints): string {
  return `${getStationName(network, trip.originId)} → ${getStationName(network, trip.destinationId)}`;
}

/** Formats the endpoints of `trip` for screen readers, which would name the arrow. */
export function formatSpokenTripEndpoints(network: Network, trip: TripEndpoints): string {
  return `${getStationName(network, trip.originId)} to ${getStationName(network, trip.destinationId)}`;
}
