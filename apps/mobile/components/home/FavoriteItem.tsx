import type { Planner, Trip } from '@pylon/core';
import type { ReactElement } from 'react';
import { useCachedArrivals } from '@/hooks/useLiveData';
import { useRiderContext } from '@/hooks/useRiderContext';
import { useServiceChange } from '@/hooks/useServiceChange';
import { summarizeFavorite } from './favorite-summary';
import { FavoriteRow } from './FavoriteRow';

interface FavoriteItemProps {
  favorite: Trip;
  planner: Planner;
  onPress: (favorite: Trip) => void;
}

/** Finds the next train of one favorite, so that the work is done only for the rows that the list has mounted. */
export function FavoriteItem({ favorite, planner, onPress }: FavoriteItemProps): ReactElement {
  const context = useRiderContext();
  const response = useCachedArrivals(favorite.originId);
  const serviceChange = useServiceChange(planner, favorite);
  const summary = summarizeFavorite(favorite, serviceChange, response, context);
  return <FavoriteRow favorite={favorite} summary={summary} onPress={onPress} />;
}
