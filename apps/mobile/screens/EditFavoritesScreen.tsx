import type { ReactElement } from 'react';
import { NetworkGate } from '@/components/data/NetworkGate';
import { NoFavorites } from '@/components/favorites/NoFavorites';
import { SortableFavoriteList } from '@/components/favorites/SortableFavoriteList';
import { StackScreen } from '@/components/ui/StackScreen';
import { useFavorites } from '@/hooks/useStores';
import type { StackScreenProps } from '@/navigation/routes';

export function EditFavoritesScreen({ navigation }: StackScreenProps<'EditFavorites'>): ReactElement {
  const { favorites } = useFavorites();
  return (
    <StackScreen title="Edit favorites">
      {favorites.length === 0 ? (
        <NoFavorites />
      ) : (
        <NetworkGate>
          <SortableFavoriteList onOpenFavorite={favorite => navigation.navigate('EditFavorite', { favorite })} />
        </NetworkGate>
      )}
    </StackScreen>
  );
}
