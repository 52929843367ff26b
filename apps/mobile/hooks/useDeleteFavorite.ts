import type { Trip } from '@pylon/core';
import { getFavoriteName } from '@/utils/format-trips';
import { triggerHaptic } from '@/utils/haptics';
import { useDependencies } from './useDependencies';
import { useFavorites } from './useStores';

/** Returns a function that deletes a favorite once the rider has confirmed, and resolves to whether it did. */
export function useDeleteFavorite(): (favorite: Trip) => Promise<boolean> {
  const { confirmAction } = useDependencies();
  const { deleteFavorite } = useFavorites();
  return async favorite => {
    const isConfirmed = await confirmAction({
      title: `Delete “${getFavoriteName(favorite)}”?`,
      message: 'It will be removed from your favorites.',
      confirmLabel: 'Delete',
    });
    if (!isConfirmed) return false;
    triggerHaptic('destructive');
    deleteFavorite(favorite.id);
    return true;
  };
}
