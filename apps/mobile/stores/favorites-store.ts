import { findTripNameError, formatIsoTime, getElement, MAX_FAVORITE_COUNT, tripSchema, type Trip } from '@pylon/core';
import { v4 as createUuid } from 'uuid';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ServerClock } from '@/services/api/server-clock';
import { openCollection } from '@/services/storage/collection';
import type { KeyValueStorage } from '@/services/storage/key-value-storage';

/** `reason` is shown to the rider. */
type AddFavoriteResult = { isAdded: true; favorite: Trip } | { isAdded: false; reason: string };

export interface FavoritesState {
  /** In the rider's order. */
  favorites: Trip[];
  loadFavorites: () => Promise<void>;
  /** Saves a copy of `trip`, with a new id, at the end of the list. */
  addFavorite: (
    trip: Pick<Trip, 'originId' | 'destinationId' | 'legs' | 'avoidOutages'>,
    name: string
  ) => AddFavoriteResult;
  /** Throws if `changes` are invalid. */
  updateFavorite: (id: string, changes: Partial<Pick<Trip, 'name' | 'alertWindow'>>) => void;
  moveFavorite: (fromIndex: number, toIndex: number) => void;
  deleteFavorite: (id: string) => void;
}

const LIMIT_REASON = `You can save up to ${MAX_FAVORITE_COUNT} favorites. Delete one to save this trip.`;

export function createFavoritesStore(storage: KeyValueStorage, clock: ServerClock): StoreApi<FavoritesState> {
  const collection = openCollection(storage, { name: 'favorites', version: 1, schema: tripSchema });

  function saveFavorite(fields: Omit<Trip, 'updatedAt'>): Trip {
    // A record that failed validation would be skipped at the next launch.
    const favorite = tripSchema.parse({ ...fields, updatedAt: formatIsoTime(clock.getTime()) });
    void collection.getRecord(favorite.id).save(favorite);
    return favorite;
  }

  return createStore<FavoritesState>((set, get) => ({
    favorites: [],

    loadFavorites: async () => {
      const records = await collection.loadRecords();
      set({ favorites: [...records.values()].sort((first, second) => first.sortIndex - second.sortIndex) });
    },

    addFavorite: (trip, name) => {
      const { favorites } = get();
      if (favorites.length >= MAX_FAVORITE_COUNT) return { isAdded: false, reason: LIMIT_REASON };
      const nameError = findTripNameError(name);
      if (nameError !== undefined) return { isAdded: false, reason: nameError };

      const favorite = saveFavorite({
        ...trip,
        id: createUuid(),
        name,
        isFavorite: true,
        sortIndex: (favorites.at(-1)?.sortIndex ?? -1) + 1,
        alertWindow: null,
        createdAt: formatIsoTime(clock.getTime()),
      });
      set({ favorites: [...favorites, favorite] });
      return { isAdded: true, favorite };
    },

    updateFavorite: (id, changes) => {
      set({ favorites: get().favorites.map(trip => (trip.id === id ? saveFavorite({ ...trip, ...changes }) : trip)) });
    },

    moveFavorite: (fromIndex, toIndex) => {
      const { favorites } = get();
      const reordered = favorites.filter((_, index) => index !== fromIndex);
      reordered.splice(toIndex, 0, getElement(favorites, fromIndex));
      set({
        favorites: reordered.map((trip, sortIndex) =>
          trip.sortIndex === sortIndex ? trip : saveFavorite({ ...trip, sortIndex })
        ),
      });
    },

    deleteFavorite: id => {
      set({ favorites: get().favorites.filter(trip => trip.id !== id) });
      void collection.getRecord(id).remove();
    },
  }));
}
