import type { Trip } from '@pylon/core';
import type { ViewToken } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { AppList } from '@/components/ui/AppList';
import { Button } from '@/components/ui/Button';
import { screenStyles } from '@/components/ui/ScreenScrollView';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useArrivals } from '@/hooks/useLiveData';
import { usePlanner } from '@/hooks/usePlanner';
import { useRefreshControl } from '@/hooks/useRefreshControl';
import { FavoriteItem } from './FavoriteItem';
import { FavoritesStatus } from './FavoritesStatus';

/** The rows assumed to be on screen until the list has been laid out. */
const INITIAL_VISIBLE_INDEXES = [0, 1, 2, 3, 4];

interface FavoriteListProps {
  header: ReactNode;
  favorites: Trip[];
  onOpenFavorite: (favorite: Trip) => void;
  onEdit: () => void;
}

/** Polls only the origins of the rows on screen. */
export function FavoriteList({ header, favorites, onOpenFavorite, onEdit }: FavoriteListProps): ReactElement {
  const planner = usePlanner();
  const [visibleIndexes, setVisibleIndexes] = useState(INITIAL_VISIBLE_INDEXES);
  const originIds = visibleIndexes.flatMap(index => favorites[index]?.originId ?? []);
  const { status, refresh } = useArrivals(originIds);

  function handleViewableItemsChanged({ viewableItems }: { viewableItems: ViewToken<Trip>[] }): void {
    setVisibleIndexes(viewableItems.flatMap(({ index }) => index ?? []));
  }

  return (
    <AppList
      testID="favorite-list"
      data={favorites}
      keyExtractor={favorite => favorite.id}
      renderItem={({ item }) => <FavoriteItem favorite={item} planner={planner} onPress={onOpenFavorite} />}
      ListHeaderComponent={
        <>
          {header}
          <SectionLabel
            label="Favorites"
            accessory={<Button variant="text" label="Edit" accessibilityLabel="Edit favorites" onPress={onEdit} />}
          />
          <FavoritesStatus status={status} originIds={originIds} />
        </>
      }
      onViewableItemsChanged={handleViewableItemsChanged}
      refreshControl={useRefreshControl(refresh)}
      contentContainerStyle={screenStyles.content}
    />
  );
}
