import type { Trip } from '@pylon/core';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';
import { AppText } from '@/components/ui/AppText';
import { SCREEN_GUTTER } from '@/constants/theme';
import { useDeleteFavorite } from '@/hooks/useDeleteFavorite';
import { useFavorites } from '@/hooks/useStores';
import { triggerHaptic } from '@/utils/haptics';
import { EditableFavoriteRow } from './EditableFavoriteRow';

interface SortableFavoriteListProps {
  onOpenFavorite: (favorite: Trip) => void;
}

export function SortableFavoriteList({ onOpenFavorite }: SortableFavoriteListProps): ReactElement {
  const { favorites, moveFavorite } = useFavorites();
  const deleteFavorite = useDeleteFavorite();
  const scrollViewRef = useAnimatedRef<Animated.ScrollView>();

  function handleMoveAction(fromIndex: number, toIndex: number): void {
    moveFavorite(fromIndex, toIndex);
    AccessibilityInfo.announceForAccessibility(`Position ${toIndex + 1} of ${favorites.length}`);
  }

  return (
    <Animated.ScrollView ref={scrollViewRef}>
      <Sortable.Grid
        data={favorites}
        customHandle
        overDrag="vertical"
        enableActiveItemSnap={false}
        activeItemScale={1.02}
        dragActivationDelay={0}
        scrollableRef={scrollViewRef}
        onDragStart={() => triggerHaptic('dragStart')}
        onDragEnd={({ fromIndex, toIndex }) => moveFavorite(fromIndex, toIndex)}
        renderItem={({ item, index }) => (
          <EditableFavoriteRow
            favorite={item}
            onPress={() => onOpenFavorite(item)}
            onDelete={() => deleteFavorite(item)}
            onMoveUp={index > 0 ? () => handleMoveAction(index, index - 1) : undefined}
            onMoveDown={index < favorites.length - 1 ? () => handleMoveAction(index, index + 1) : undefined}
          />
        )}
      />
      <AppText variant="metadata" color="textMuted" style={styles.hint}>
        Tap a trip to rename it or set its alerts. Drag to reorder, or swipe left to delete.
      </AppText>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  hint: { padding: SCREEN_GUTTER },
});
