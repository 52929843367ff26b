import { getElement } from '../collections';
import type { Trip } from '../schemas/trip';
import { formatIsoTime } from '../time/instants';

/** Builds the trip of a planned route, which can be tracked without being saved. */
export function buildUnsavedTrip(fields: Pick<Trip, 'id' | 'legs' | 'avoidOutages'>, currentTime: number): Trip {
  const createdAt = formatIsoTime(currentTime);
  return {
    ...fields,
    name: null,
    originId: getElement(fields.legs, 0).fromStationId,
    destinationId: getElement(fields.legs, -1).toStationId,
    isFavorite: false,
    sortIndex: 0,
    alertWindow: null,
    createdAt,
    updatedAt: createdAt,
  };
}
